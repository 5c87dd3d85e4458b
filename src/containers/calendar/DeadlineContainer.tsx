import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findEntry} from '../../../domain/calendar/calendarEntry';
import {getDeadlineDetails} from '../../../domain/calendar/deadlineDetails';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import {showErrorToast} from '../../components/feedback/toasts';
import {useReportGuideAction} from '../../contexts/GuideContext';
import {useServices} from '../../contexts/ServicesContext';
import {useReminderPermission} from '../../hooks/useReminderPermission';
import {useSingleton} from '../../hooks/useRecords';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import {useUndoableDelete} from '../../hooks/useUndoableDelete';
import type {RootScreenProps} from '../../navigation/types';
import {DeadlineScreen} from '../../screens/calendar/DeadlineScreen';
import {MissingDeadlineScreen} from '../../screens/calendar/MissingDeadlineScreen';
import {BreakdownContainer} from '../breakdown/BreakdownContainer';
import {useDeadlineSync} from './useDeadlineSync';
import {useUndoPayment} from './useUndoPayment';

export function DeadlineContainer({navigation, route}: RootScreenProps<'Deadline'>) {
  const {entryId} = route.params;
  const {t} = useTranslation();
  const {sharing} = useServices();
  const isFocused = useIsFocused();
  const position = useTaxPosition();
  const taxPractice = useSingleton('taxPractice');
  const sync = useDeadlineSync();
  const reminderPermission = useReminderPermission();
  const undoPayment = useUndoPayment();
  const deleteDeadline = useUndoableDelete('deadlines', t('calendar.custom.deleted'));
  const [calculation, setCalculation] = useState<Calculation | null>(null);
  const entry = findEntry(position.calendar, entryId);
  const details = useMemo(() => entry && getDeadlineDetails(position, entry), [position, entry]);

  const reportGuideAction = useReportGuideAction();
  useEffect(() => reportGuideAction('openDeadline'), [reportGuideAction]);

  if (!details) {
    // A screen without focus is sliding out after the user deleted its deadline.
    return isFocused && <MissingDeadlineScreen onBack={navigation.goBack} />;
  }
  return (
    <>
      <DeadlineScreen
        key={entryId}
        details={details}
        sync={sync}
        practiceName={taxPractice?.isEnabled ? taxPractice.name : null}
        reminderPermission={reminderPermission}
        onBack={navigation.goBack}
        onShare={text => sharing.shareText(text).catch(showErrorToast)}
        onShowBreakdown={setCalculation}
        onMarkPaid={() => navigation.navigate('DeadlinePayment', {entryId})}
        onUndoPayment={undoPayment}
        onOverride={() => navigation.navigate('DeadlineOverride', {entryId})}
        onSplit={firstEntryId =>
          navigation.navigate('DeadlineInstalments', {entryId: firstEntryId})
        }
        onEdit={() => navigation.navigate('CustomDeadline', {deadlineId: entryId})}
        onDelete={custom => {
          navigation.goBack();
          void deleteDeadline(custom);
        }}
      />
      <BreakdownContainer
        calculation={calculation}
        entryId={entryId}
        onClose={() => setCalculation(null)}
      />
    </>
  );
}
