import type {ErrorDetails} from '../../domain/errors/AppError';
import {useOverlays} from '../contexts/OverlayContext';
import {getErrorText} from '../i18n/errors';
import {useFormatters} from './useFormatters';

/** Returns a function that opens the English gloss of `error`, or null in the Italian interface. */
export function useErrorGloss(error: ErrorDetails | null | undefined): (() => void) | null {
  const {locale} = useFormatters();
  const {showErrorGloss} = useOverlays();
  return error && locale === 'en' ? () => showErrorGloss(getErrorText(error)) : null;
}
