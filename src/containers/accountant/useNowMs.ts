import {useState} from 'react';
import {MINUTE_MS} from '../../../domain/dates/romeTime';
import {usePolling} from '../../hooks/usePolling';

/** Advances every minute, so that a link is shown as expired while its screen stays open. */
export function useNowMs(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  usePolling(async () => setNowMs(Date.now()), MINUTE_MS, true);
  return nowMs;
}
