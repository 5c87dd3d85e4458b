import type {SetAside} from '../setAside/setAside';

const RECENT_TRANSFER_COUNT = 5;

export interface TransferGroups {
  /** The pending and failed transfers, on which the user must act. */
  open: SetAside[];
  /** The latest transfers that are done. */
  recent: SetAside[];
}

/** Groups the automatic transfers of `history`, which is sorted newest first. */
export function groupTransfers(history: readonly SetAside[]): TransferGroups {
  const transfers = history.filter(({source}) => source === 'auto');
  return {
    open: transfers.filter(({status}) => status !== 'done'),
    recent: transfers.filter(({status}) => status === 'done').slice(0, RECENT_TRANSFER_COUNT),
  };
}
