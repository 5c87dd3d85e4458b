import {useTranslation} from 'react-i18next';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import type {RefusalActions} from '../../hooks/useRefusalActions';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {Column, Row} from '../common/Stack';
import {ErrorMessage} from './ErrorMessage';

/** The subtitle of a row whose sync state is `waiting`. */
export function WaitingLabel() {
  const {t} = useTranslation();
  return (
    <Row gap={5}>
      <Icon name="cloud-off" size={13} color="secondary" />
      <AppText variant="caption" color="secondary">
        {t('common.waitingForConnection')}
      </AppText>
    </Row>
  );
}

export interface RefusalProps {
  recordId: string;
  syncState: RecordSyncState | undefined;
  actions: RefusalActions;
}

/** Goes below a row. Renders only if the server refused the record's change. */
export function RefusalMessage({recordId, syncState, actions}: RefusalProps) {
  const {t} = useTranslation();
  if (syncState?.status !== 'refused') {
    return null;
  }
  return (
    <Column>
      <ErrorMessage error={syncState.error} />
      <Row gap={20} wrap>
        <Button
          variant="link"
          label={t('common.retry')}
          onPress={() => actions.onRetry(recordId)}
        />
        <Button
          variant="destructiveLink"
          label={t('common.discardChange')}
          onPress={() => actions.onDiscard(recordId)}
        />
      </Row>
    </Column>
  );
}
