import {createContext, useCallback, useEffect, useState, type PropsWithChildren} from 'react';
import {addDays, type IsoDate} from '../../domain/dates/isoDate';
import {getRomeDate, getRomeEpochMs} from '../../domain/dates/romeTime';
import {useOnForeground} from '../hooks/useOnForeground';
import {useRequiredContext} from './useRequiredContext';

const TodayContext = createContext<IsoDate | null>(null);

export function TodayProvider({children}: PropsWithChildren) {
  const [nowMs, setNowMs] = useState(Date.now);
  const readClock = useCallback(() => setNowMs(Date.now()), []);
  const today = getRomeDate(nowMs);

  useEffect(() => {
    const timer = setTimeout(readClock, getRomeEpochMs(addDays(today, 1), 0) - nowMs);
    return () => clearTimeout(timer);
  }, [nowMs, today, readClock]);
  // Timers are suspended in the background.
  useOnForeground(readClock);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The date in Rome. It changes at midnight there, whatever the device's time zone. */
export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
