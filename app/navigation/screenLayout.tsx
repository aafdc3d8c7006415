import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { FocusReturn } from '../components/FocusReturn';
import { InFront } from '../contexts/inFront';

function Frame({ stacked, children }: PropsWithChildren<{ stacked?: boolean }>): ReactElement {
  const inFront = useIsFocused();
  return (
    <InFront value={inFront}>
      {children}
      {stacked && !inFront && <FocusReturn />}
    </InFront>
  );
}

export const tabLayout = ({ children }: PropsWithChildren): ReactElement => <Frame>{children}</Frame>;

/** After Back, the keyboard carries on from the control that opened the screen. */
export const stackLayout = ({ children }: PropsWithChildren): ReactElement => <Frame stacked>{children}</Frame>;
