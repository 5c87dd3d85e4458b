import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {expandRect, placeCard, type Rect} from '../../../domain/guide/guideGeometry';
import type {GuidePosition} from '../../../domain/guide/guideState';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Row} from '../common/Stack';
import {GuideActions, type StepActions} from './GuideActions';
import {animateTo} from './motion';

const MAX_WIDTH = 320;
const SCREEN_MARGIN = 16;
const ARROW_SIZE = 16;

interface Props extends StepActions {
  position: GuidePosition;
  instruction: string;
  targetRect: Rect;
}

function useCardBounds(): Rect {
  const {width, height} = useSafeAreaFrame();
  const {top, bottom} = useSafeAreaInsets();
  return expandRect({x: 0, y: top, width, height: height - top - bottom}, -SCREEN_MARGIN);
}

/** The current step, floating beside its target. */
export function GuideCard({position, instruction, targetRect, ...actions}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const bounds = useCardBounds();
  const [height, setHeight] = useState(0);
  const {step, stepNumber, stepCount} = position;
  const width = Math.min(MAX_WIDTH, bounds.width);
  const {x, y, side, arrowX} = placeCard({width, height}, targetRect, bounds);
  const cardPosition = useAnimatedStyle(() => ({left: animateTo(x), top: animateTo(y)}));
  const arrowPosition = useAnimatedStyle(() => ({left: animateTo(arrowX - ARROW_SIZE / 2)}));
  return (
    <Animated.View
      role="region"
      aria-label={t('guide.title')}
      style={[styles.card, {width}, cardPosition]}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
      <Animated.View style={[styles.arrow, styles[side], arrowPosition]} />
      <AppText variant="label" color="accent">
        {t('guide.position', {stepNumber, stepCount})}
      </AppText>
      <AppText role="heading" variant="heading">
        {t(`guide.steps.${step.id}`)}
      </AppText>
      <AppText color="secondary">{instruction}</AppText>
      <Row justify="space-between" style={styles.footer}>
        <Row aria-hidden gap={6}>
          {Array.from({length: stepCount}, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                index < stepNumber && styles.reachedDot,
                index === stepNumber - 1 && styles.currentDot,
              ]}
            />
          ))}
        </Row>
        <GuideActions {...actions} />
      </Row>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colors, isDark}) => {
  const backgroundColor = isDark ? colors.softTint : colors.card;
  return StyleSheet.create({
    card: {
      position: 'absolute',
      gap: 4,
      padding: 18,
      paddingBottom: 16,
      borderRadius: RADIUS.panel,
      backgroundColor,
      boxShadow: `0 12px 32px ${colors.backdrop}40`,
    },
    arrow: {
      position: 'absolute',
      width: ARROW_SIZE,
      height: ARROW_SIZE,
      borderRadius: 3,
      backgroundColor,
      transform: [{rotate: '45deg'}],
    },
    below: {top: 1 - ARROW_SIZE / 2},
    above: {bottom: 1 - ARROW_SIZE / 2},
    footer: {marginTop: 8},
    dot: {width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.fieldBorder},
    reachedDot: {backgroundColor: colors.progress},
    currentDot: {width: 18},
  });
});
