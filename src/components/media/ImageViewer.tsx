import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MediaDialog } from './MediaDialog';

const DOUBLE_TAP_SCALE = 2.5;
const MAXIMUM_SCALE = 6;

type Props = { uri: string; title: string; onClose(): void };

/** Shows an image full screen. A pinch or a double tap zooms it, and a drag moves it. */
export function ImageViewer({ uri, title, onClose }: Props): ReactNode {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.value = Math.min(MAXIMUM_SCALE, Math.max(1, scale.value * scaleChange));
  });
  const drag = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.value += changeX;
      offsetY.value += changeY;
    })
    .onEnd(() => {
      if (scale.value === 1) {
        offsetX.value = withTiming(0);
        offsetY.value = withTiming(0);
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.value = withTiming(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE);
      offsetX.value = withTiming(0);
      offsetY.value = withTiming(0);
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: scale.value },
    ],
  }));

  return (
    <MediaDialog title={title} onClose={onClose}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View collapsable={false} style={styles.frame}>
          <Animated.Image
            source={{ uri }}
            alt={title}
            aria-label={title}
            resizeMode="contain"
            style={[styles.image, zoomStyle]}
          />
        </View>
      </GestureDetector>
    </MediaDialog>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, image: { flex: 1 } });
