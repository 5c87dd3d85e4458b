import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {CheckoutProgress} from '../../../domain/billing/CheckoutProgress';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {Notice} from '../feedback/Notice';

const RESULT_STYLES = {
  activated: {tone: 'success', icon: 'check-circle'},
  cancelled: {tone: 'neutral', icon: 'x-circle'},
  pending: {tone: 'warning', icon: 'clock'},
  unverified: {tone: 'accent', icon: 'shield'},
  nothingToRestore: {tone: 'neutral', icon: 'search'},
} as const;

function ResultNotice({status}: {status: keyof typeof RESULT_STYLES}) {
  const {t} = useTranslation();
  const title = t(`billing.checkout.results.${status}.title`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Notice
      {...RESULT_STYLES[status]}
      title={title}
      message={t(`billing.checkout.results.${status}.message`)}
    />
  );
}

interface Props {
  progress: CheckoutProgress;
  onSwitchAccount: () => void;
}

/** The result of the latest purchase or restore, if it has one. */
export function CheckoutNotice({progress, onSwitchAccount}: Props) {
  const {t} = useTranslation();
  switch (progress.status) {
    case 'idle':
    case 'purchasing':
    case 'restoring':
    case 'verifying':
      return null;
    case 'failed':
      return (
        <Card gap={12}>
          <ErrorMessage error={progress.error} />
          {progress.error.code === 'purchaseAlreadyBound' && (
            <Button
              variant="secondary"
              icon="log-out"
              label={t('billing.checkout.switchAccount')}
              onPress={onSwitchAccount}
            />
          )}
        </Card>
      );
    default:
      return <ResultNotice status={progress.status} />;
  }
}
