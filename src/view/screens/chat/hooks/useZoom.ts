import { useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '@/design-system';

const MAX_SCALE = 5;
const TOGGLE_SCALE = 2.5;
const TIMING = { duration: durations.transition };

interface Zoom {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
}

/** Pinch, drag and double tap for content that fills the window. */
export function useZoom(): Zoom {
  const { width, height } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Keeps the content covering the window. */
  function clampOffset(scale: number, x: number, y: number): typeof transform.value {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the point under (`focalX`, `focalY`) where it is. */
  function scaleAroundPoint(scale: number, focalX: number, focalY: number): typeof transform.value {
    'worklet';
    const { scale: previousScale, x, y } = transform.get();
    const growth = scale / previousScale - 1;
    return clampOffset(
      scale,
      x - (focalX - width / 2 - x) * growth,
      y - (focalY - height / 2 - y) * growth,
    );
  }

  function toggleZoomAt(focalX: number, focalY: number): void {
    'worklet';
    const scale = transform.get().scale > 1 ? 1 : TOGGLE_SCALE;
    transform.set(withTiming(scaleAroundPoint(scale, focalX, focalY), TIMING));
    scheduleOnRN(setIsZoomed, scale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(scaleAroundPoint(scale, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampOffset(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => toggleZoomAt(x, y));

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt(width / 2, height / 2),
  };
}
