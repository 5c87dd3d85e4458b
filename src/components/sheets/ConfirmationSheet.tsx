import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Confirmation} from '../../contexts/OverlayContext';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Sheet} from './Sheet';

interface Props {
  confirmation: Confirmation | null;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationSheet({confirmation, onAnswer}: Props) {
  const {t} = useTranslation();
  return (
    <Sheet
      isOpen={confirmation !== null}
      title={confirmation?.title ?? ''}
      onClose={() => onAnswer(false)}>
      {confirmation && (
        <>
          <AppText color="secondary" style={styles.message}>
            {confirmation.message}
          </AppText>
          <Button
            variant={confirmation.isDestructive ? 'destructive' : 'primary'}
            label={confirmation.confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            label={confirmation.cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: {marginBottom: 8},
});
