import {createContext} from 'react';
import type {ErrorText} from '../i18n/errors/ErrorTable';
import type {TermId} from '../i18n/glossary/terms';
import {useRequiredContext} from './useRequiredContext';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** The bottom sheets that any component can open. */
export interface Overlays {
  showTerm: (termId: TermId) => void;
  showErrorGloss: (errorText: ErrorText) => void;
  /** Resolves to true if the user confirms. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
