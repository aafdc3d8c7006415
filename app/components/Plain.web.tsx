import { useState, type CSSProperties, type KeyboardEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '../utils/theme';
import type { PlainTappableProps, PlainTextProps, PlainViewProps } from './Plain';

// react-native-web's View and Text each run a dozen hooks and make a stacking context, which every frame then pays for.
const resolve = StyleSheet as unknown as (styles: unknown[]) => [className: string, inline: CSSProperties | null];

export function PlainView({ style, children }: PlainViewProps): ReactElement {
  const [className, inline] = resolve([styles.view, style]);
  return (
    <div className={className} style={inline ?? undefined}>
      {children}
    </div>
  );
}

export function PlainText({ style, lines, children }: PlainTextProps): ReactElement {
  const [className, inline] = resolve([styles.text, lines && styles[lines], style]);
  return (
    <div dir="auto" className={className} style={inline ?? undefined}>
      {children}
    </div>
  );
}

export function PlainTappable({ style, onPress, ...control }: PlainTappableProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const [className, inline] = resolve([styles.view, styles.target, style, pressed && styles.pressed]);
  const release = (): void => setPressed(false);
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };

  return (
    <div
      tabIndex={0}
      className={className}
      style={inline ?? undefined}
      onClick={onPress}
      onKeyDown={onKeyDown}
      onPointerDown={({ button }) => setPressed(button === 0)}
      onPointerUp={release}
      onPointerLeave={release}
      {...control}
    />
  );
}

const css: Record<'view' | 'text' | 'target' | 'pressed' | 1 | 2, CSSProperties> = {
  view: { display: 'flex', flexDirection: 'column', flexShrink: 0, boxSizing: 'border-box', minWidth: 0, minHeight: 0 },
  text: { boxSizing: 'border-box', fontFamily: 'System', whiteSpace: 'pre-wrap', overflowWrap: 'break-word' },
  target: { minWidth: size.target, minHeight: size.target, cursor: 'pointer', touchAction: 'manipulation' },
  pressed: { opacity: 0.65 },
  1: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  2: { display: '-webkit-box', overflow: 'clip', WebkitBoxOrient: 'vertical', WebkitLineClamp: 2 },
};
const styles = StyleSheet.create(css as Record<keyof typeof css, object>);
