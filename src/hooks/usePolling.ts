import {useEffect, useEffectEvent} from 'react';

/** Runs `poll` while `isEnabled`, with `intervalMs` between one run's end and the next's start. */
export function usePolling(
  poll: () => Promise<void>,
  intervalMs: number,
  isEnabled: boolean,
): void {
  const runPoll = useEffectEvent(poll);
  useEffect(() => {
    let isActive = isEnabled;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function schedulePoll() {
      if (isActive) {
        timer = setTimeout(() => runPoll().finally(schedulePoll), intervalMs);
      }
    }
    schedulePoll();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [intervalMs, isEnabled]);
}
