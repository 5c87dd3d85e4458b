import {PortalHost, PortalProvider} from '@gorhom/portal';
import {useMemo, useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUIDE_PORTAL_HOST, useReportGuideAction} from '../../contexts/GuideContext';
import {OverlayContext, type Confirmation, type Overlays} from '../../contexts/OverlayContext';
import type {ErrorText} from '../../i18n/errors/ErrorTable';
import type {TermId} from '../../i18n/glossary/terms';
import {ToastHost} from '../feedback/ToastHost';
import {ConfirmationSheet} from './ConfirmationSheet';
import {ErrorGlossSheet} from './ErrorGlossSheet';
import {useTopSheetId} from './sheetStack';
import {TermSheet} from './TermSheet';

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

/** Android has no modal views, so TalkBack would read the screen behind an open sheet. */
function ScreenLayer({children}: PropsWithChildren) {
  const isCovered = useTopSheetId() !== null;
  return (
    <View importantForAccessibility={isCovered ? 'no-hide-descendants' : 'no'} style={styles.layer}>
      {children}
    </View>
  );
}

/** Hosts sheets, the guide and toasts above `children`. They see only the contexts above it. */
export function OverlayProvider({children}: PropsWithChildren) {
  const reportGuideAction = useReportGuideAction();
  const [termId, setTermId] = useState<TermId | null>(null);
  const [errorText, setErrorText] = useState<ErrorText | null>(null);
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);

  const overlays = useMemo<Overlays>(
    () => ({
      showTerm: id => {
        setTermId(id);
        reportGuideAction('openTerm');
      },
      showErrorGloss: setErrorText,
      requestConfirmation: request =>
        new Promise(resolve => setConfirmation({...request, resolve})),
    }),
    [reportGuideAction],
  );

  function answerConfirmation(isConfirmed: boolean) {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <OverlayContext value={overlays}>
      <PortalProvider shouldAddRootHost={false}>
        <ScreenLayer>{children}</ScreenLayer>
        <TermSheet termId={termId} onClose={() => setTermId(null)} />
        <ErrorGlossSheet errorText={errorText} onClose={() => setErrorText(null)} />
        <ConfirmationSheet confirmation={confirmation} onAnswer={answerConfirmation} />
        <PortalHost name="root" />
        <PortalHost name={GUIDE_PORTAL_HOST} />
      </PortalProvider>
      <ToastHost />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  layer: {flex: 1},
});
