import {useTranslation} from 'react-i18next';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import type {SetAside} from '../../../domain/setAside/setAside';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ErrorMessage} from '../feedback/ErrorMessage';

export type TransferAction = 'confirm' | 'retry' | 'cancel';

const PRIMARY_ACTIONS = {
  pending: {action: 'confirm', icon: 'check', labelKey: 'billing.transfer.confirm.action'},
  failed: {action: 'retry', icon: 'refresh-cw', labelKey: 'common.retry'},
} as const;

interface Props {
  status: SetAside['status'];
  isOnline: boolean;
  runningAction: TransferAction | null;
  error: ErrorDetails | null;
  onAction: (action: TransferAction) => void;
  onClose: () => void;
}

export function TransferFooter({status, isOnline, runningAction, error, onAction, onClose}: Props) {
  const {t} = useTranslation();
  if (status === 'done') {
    return <Button label={t('common.done')} onPress={onClose} />;
  }
  const {action, icon, labelKey} = PRIMARY_ACTIONS[status];
  return (
    <>
      <ErrorMessage error={error} />
      {!isOnline && !error && (
        <AppText variant="caption" color="secondary" align="center">
          {t('billing.transfer.offline')}
        </AppText>
      )}
      <Button
        icon={icon}
        label={t(labelKey)}
        isLoading={runningAction === action}
        disabled={!isOnline || runningAction !== null}
        onPress={() => onAction(action)}
      />
    </>
  );
}
