import {PortalProvider} from '@gorhom/portal';
import {useMemo, useState, type PropsWithChildren} from 'react';
import {OverlayContext, type Confirmation, type Overlays} from '../../contexts/OverlayContext';
import type {ErrorText} from '../../i18n/errors/ErrorTable';
import type {TermId} from '../../i18n/glossary/terms';
import {ToastHost} from '../feedback/ToastHost';
import {ConfirmationSheet} from './ConfirmationSheet';
import {ErrorGlossSheet} from './ErrorGlossSheet';
import {TermSheet} from './TermSheet';

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts every sheet and toast above `children`. Sheet content sees only the contexts above it. */
export function OverlayProvider({children}: PropsWithChildren) {
  const [termId, setTermId] = useState<TermId | null>(null);
  const [errorText, setErrorText] = useState<ErrorText | null>(null);
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);

  const overlays = useMemo<Overlays>(
    () => ({
      showTerm: setTermId,
      showErrorGloss: setErrorText,
      requestConfirmation: request =>
        new Promise(resolve => setConfirmation({...request, resolve})),
    }),
    [],
  );

  function answerConfirmation(isConfirmed: boolean) {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <OverlayContext value={overlays}>
      <PortalProvider>
        {children}
        <TermSheet termId={termId} onClose={() => setTermId(null)} />
        <ErrorGlossSheet errorText={errorText} onClose={() => setErrorText(null)} />
        <ConfirmationSheet confirmation={confirmation} onAnswer={answerConfirmation} />
      </PortalProvider>
      <ToastHost />
    </OverlayContext>
  );
}
