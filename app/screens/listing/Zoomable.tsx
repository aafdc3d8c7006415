import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const TAP_SCALE = 2.5;
const MOST_SCALE = 4;
/** A pinch that ends under this goes back to the whole photo. */
const LEAST_SCALE = 1.1;

/** Keeps the content's edges from coming inside the frame. */
function withinSight(offset: number, length: number, scale: number): number {
  'worklet';
  const most = (length - length / scale) / 2;
  return clamp(offset, -most, most);
}

export interface Zoom {
  zoomed: boolean;
  onZoom: (zoomed: boolean) => void;
}

interface Frame {
  width: number;
  height: number;
}

/** Zooms its content by a pinch, a double tap or `zoomed`, and moves about in it by a drag. */
export function Zoomable({ zoomed, onZoom, width, height, children }: PropsWithChildren<Zoom & Frame>): ReactElement {
  const scale = useSharedValue(1);
  // The point at the frame's centre, measured from the content's own centre before scaling.
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    if (!zoomed) scale.set(withTiming(1));
    else if (scale.get() < LEAST_SCALE) scale.set(withTiming(TAP_SCALE));
  }, [zoomed, scale]);

  const lookAt = (across: number, down: number): void => {
    x.set(across - width / 2);
    y.set(down - height / 2);
  };
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(16)
    .onEnd((tap, completed) => {
      if (!completed) return;
      if (!zoomed) lookAt(tap.x, tap.y);
      onZoom(!zoomed);
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => zoomed || lookAt(focalX, focalY))
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MOST_SCALE)))
    .onEnd(() => {
      if (scale.get() < LEAST_SCALE) scale.set(withTiming(1));
      onZoom(scale.get() >= LEAST_SCALE);
    });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(zoomed)
    .onChange(({ changeX, changeY }) => {
      const by = scale.get();
      x.set(withinSight(x.get(), width, by) - changeX / by);
      y.set(withinSight(y.get(), height, by) - changeY / by);
    });

  const view = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: -withinSight(x.get(), width, scale.get()) },
      { translateY: -withinSight(y.get(), height, scale.get()) },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(doubleTap, pinch, drag)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={view}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
