import {useTranslation} from 'react-i18next';
import type {AccountantRequest} from '../../../domain/accountant/accountantRequest';
import {createShareContract} from '../../../domain/accountant/contracts';
import type {ShareLink} from '../../../domain/accountant/shareLink';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import type {Tone} from '../../styles/theme';
import {Chip} from '../common/Chip';
import {WaitingLabel} from '../feedback/SyncStatus';

const STATE_TONES = {
  open: 'warning',
  sending: 'accent',
  unopened: 'blue',
  opened: 'success',
  expired: 'neutral',
  revoked: 'neutral',
  closed: 'neutral',
} satisfies Record<string, Tone>;

export interface RequestStateProps {
  request: AccountantRequest;
  link: ShareLink | null;
  syncState: RecordSyncState | undefined;
}

function getDisplayState({request, link, syncState}: RequestStateProps): keyof typeof STATE_TONES {
  if (
    syncState?.status === 'sending' &&
    syncState.functionNames.includes(createShareContract.name)
  ) {
    return 'sending';
  }
  return request.closedAt === null ? (link?.state ?? 'open') : 'closed';
}

export function RequestState(props: RequestStateProps) {
  const {t} = useTranslation();
  const state = getDisplayState(props);
  return props.syncState?.status === 'waiting' ? (
    <WaitingLabel />
  ) : (
    <Chip label={t(`accountant.states.${state}`)} tone={STATE_TONES[state]} />
  );
}
