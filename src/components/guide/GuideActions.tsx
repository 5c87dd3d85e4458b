import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {Row} from '../common/Stack';

export function ExitButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <Button
      variant="compact"
      icon="x"
      label={t('guide.exit')}
      aria-label={t('guide.exitLabel')}
      onPress={onPress}
    />
  );
}

export interface StepActions {
  onSkip: () => void;
  onExit: () => void;
}

export function GuideActions({onSkip, onExit}: StepActions) {
  const {t} = useTranslation();
  return (
    <Row>
      <Button
        variant="link"
        label={t('common.skip')}
        aria-label={t('guide.skipLabel')}
        onPress={onSkip}
      />
      <ExitButton onPress={onExit} />
    </Row>
  );
}
