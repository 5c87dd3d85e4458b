import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {Row} from '../common/Stack';

export function ExitButton(props: {variant: 'compact' | 'link'; onPress: () => void}) {
  const {t} = useTranslation();
  return <Button {...props} icon="x" label={t('guide.exit')} aria-label={t('guide.exitLabel')} />;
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
      <ExitButton variant="compact" onPress={onExit} />
    </Row>
  );
}
