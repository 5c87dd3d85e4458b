import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {IconButton} from '../common/IconButton';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that the enlarged view still covers `viewport`. */
function clampOffset(
  offset: {x: number; y: number},
  viewport: {width: number; height: number},
  scale: number,
) {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {x: clamp(offset.x, -maxX, maxX), y: clamp(offset.y, -maxY, maxY)};
}

/** Fills its parent. A pinch, a double tap or its button zooms, and a drag pans. */
export function ZoomableImage({uri}: {uri: string}) {
  const {t} = useTranslation();
  const viewport = useSharedValue({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offset = useSharedValue({x: 0, y: 0});
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => scale.get() > 1,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );

  const toggleZoom = () => {
    'worklet';
    offset.set(clampOffset(offset.get(), viewport.get(), scale.get()));
    scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  };

  const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const ratio = nextScale / scale.get();
    // The point between the fingers, measured from the centre, stays in position.
    const anchorX = focalX - viewport.get().width / 2;
    const anchorY = focalY - viewport.get().height / 2;
    const {x, y} = clampOffset(offset.get(), viewport.get(), scale.get());
    offset.set({x: anchorX + (x - anchorX) * ratio, y: anchorY + (y - anchorY) * ratio});
    scale.set(nextScale);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      const {x, y} = clampOffset(offset.get(), viewport.get(), scale.get());
      offset.set({x: x + changeX, y: y + changeY});
    });
  const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(20).onStart(toggleZoom);

  const transformStyle = useAnimatedStyle(() => {
    const {x, y} = clampOffset(offset.get(), viewport.get(), scale.get());
    return {transform: [{translateX: x}, {translateY: y}, {scale: scale.get()}]};
  });

  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View
          collapsable={false}
          style={styles.viewport}
          onLayout={({nativeEvent: {layout}}) =>
            viewport.set({width: layout.width, height: layout.height})
          }>
          <Animated.Image
            accessible
            accessibilityLabel={t('receipts.attachment.photo')}
            source={{uri}}
            resizeMode="contain"
            // Android would otherwise downsample the image to its unzoomed size.
            resizeMethod="scale"
            style={[StyleSheet.absoluteFill, transformStyle]}
          />
        </View>
      </GestureDetector>
      <IconButton
        variant="floating"
        icon={isZoomed ? 'zoom-out' : 'zoom-in'}
        label={t(isZoomed ? 'receipts.attachment.zoomOut' : 'receipts.attachment.zoomIn')}
        onPress={toggleZoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
});
