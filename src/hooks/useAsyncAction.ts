import {useRef, useState} from 'react';
import {AppError, getErrorDetails, type ErrorDetails} from '../../domain/errors/AppError';
import {useServices} from '../contexts/ServicesContext';

/** Tracks the progress and failure of `action`. `run` never rejects, and ignores a double tap. */
export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const {crashReporter} = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<ErrorDetails | null>(null);
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (thrownError) {
      if (!(thrownError instanceof AppError)) {
        crashReporter.reportError(thrownError);
      }
      setError(getErrorDetails(thrownError));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {run, isRunning, error};
}
