import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {expandRect} from '../../../domain/guide/guideGeometry';
import type {GuidePosition} from '../../../domain/guide/guideState';
import {Button} from '../common/Button';
import {ExitButton, GuideActions, type StepActions} from './GuideActions';
import {GuideBar} from './GuideBar';
import {GuideCard} from './GuideCard';
import {Spotlight} from './Spotlight';
import {TARGET_STYLES} from './targetStyles';
import type {TargetReading} from './trackTarget';
import {useAnnouncement} from './useAnnouncement';
import {useTargetReading} from './useTargetReading';

/** The window height, at a font scale of 1, in which the card fits beside any target. */
const MIN_HEIGHT_FOR_CARD = 560;

interface Props extends StepActions {
  position: GuidePosition;
  onReturnToStep: () => void;
}

/** Covers the window. Only its card or bar takes touches. */
export function GuideOverlay(props: Props) {
  const overlay = useRef<View>(null);
  const reading = useTargetReading(props.position.step, overlay);
  return (
    <View
      ref={overlay}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.overlay]}
      onAccessibilityEscape={props.onExit}>
      {reading && <StepContent {...props} {...reading} />}
    </View>
  );
}

function StepContent({
  position,
  targetId,
  rect,
  onReturnToStep,
  ...actions
}: Props & TargetReading) {
  const {t} = useTranslation();
  const {height, fontScale} = useWindowDimensions();
  const {step, stepNumber, stepCount} = position;
  const title = t(`guide.steps.${step.id}`);
  const instruction = t(targetId ? `guide.instructions.${targetId}` : 'guide.awayHint');
  useAnnouncement(`${t('guide.position', {stepNumber, stepCount})}. ${title}. ${instruction}`);

  const targetStyle = targetId && TARGET_STYLES[targetId];
  const isDocked = targetStyle?.isDocked || height / fontScale < MIN_HEIGHT_FOR_CARD;

  function renderPrompt() {
    if (rect && !isDocked) {
      return (
        <GuideCard {...actions} position={position} instruction={instruction} targetRect={rect} />
      );
    }
    // Scrolling through a form is part of its step, so the instruction stays.
    if (rect || targetStyle?.isDocked) {
      return (
        <GuideBar position={position} message={instruction}>
          <GuideActions {...actions} />
        </GuideBar>
      );
    }
    return (
      <GuideBar position={position} message={title}>
        <Button
          variant="compact"
          label={t('guide.returnToStep')}
          aria-label={t('guide.returnToStepLabel')}
          onPress={onReturnToStep}
        />
        <ExitButton variant="link" onPress={actions.onExit} />
      </GuideBar>
    );
  }

  return (
    <>
      {rect && targetStyle && (
        <Spotlight
          rect={expandRect(rect, targetStyle.paddingX, targetStyle.paddingY)}
          radius={targetStyle.radius}
          hasBackdrop={!isDocked}
          isOnHeader={targetStyle.isOnHeader}
        />
      )}
      {renderPrompt()}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {pointerEvents: 'box-none'},
});
