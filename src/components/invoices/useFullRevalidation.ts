import {useEffect} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

/**
 * After a submission, validates every field on each change. By default only the changed field is
 * validated, so entering a PEC would leave the error of the codice destinatario on screen.
 */
export function useFullRevalidation<Values extends FieldValues>({
  subscribe,
  trigger,
  formState: {isSubmitted},
}: Pick<UseFormReturn<Values>, 'subscribe' | 'trigger' | 'formState'>): void {
  useEffect(() => {
    let previousJson = '';
    return subscribe({
      formState: {values: true},
      callback: ({values}) => {
        // Validation notifies subscribers too, with unchanged values.
        const json = JSON.stringify(values);
        if (isSubmitted && json !== previousJson) {
          previousJson = json;
          void trigger();
        }
      },
    });
  }, [isSubmitted, subscribe, trigger]);
}
