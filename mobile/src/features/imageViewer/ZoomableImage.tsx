import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RemoteImage } from '../../components/RemoteImage';

const MAX_SCALE = 4;

/** Magnifies around the fingers during a pinch, and returns to its size on release. */
export function ZoomableImage({
  imageId,
  label,
  width,
  height,
}: {
  imageId: string;
  label: string;
  width: number;
  height: number;
}): ReactNode {
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });
  const pinch = usePinchGesture({
    onActivate: (event) => focalOffset.set({ x: event.focalX - width / 2, y: event.focalY - height / 2 }),
    onUpdate: (event) => scale.set(Math.min(Math.max(event.scale, 1), MAX_SCALE)),
    onDeactivate: () => scale.set(withTiming(1)),
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch}>
      <Animated.View accessible role="img" aria-label={label} style={[{ width, height }, zoomStyle]}>
        <RemoteImage imageId={imageId} size="large" contentFit="contain" style={styles.image} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, backgroundColor: 'transparent' },
});
