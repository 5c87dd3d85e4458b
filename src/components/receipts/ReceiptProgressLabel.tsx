import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {ReceiptProgress} from '../../../domain/receipts/receiptProgress';
import {useTheme} from '../../contexts/ThemeContext';
import {AppText} from '../common/AppText';
import {Row} from '../common/Stack';
import {WaitingLabel} from '../feedback/SyncStatus';

export function ReceiptProgressLabel({progress}: {progress: ReceiptProgress}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (progress === 'waiting') {
    return <WaitingLabel />;
  }
  const hasProblem = progress === 'failed' || progress === 'refused';
  return (
    <Row gap={6}>
      {(progress === 'uploading' || progress === 'parsing') && (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <AppText variant="captionStrong" color={hasProblem ? 'warning' : 'accent'}>
        {t(`receipts.progress.${progress}`)}
      </AppText>
    </Row>
  );
}
