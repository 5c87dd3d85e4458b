import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Deadline} from '../../../domain/calendar/deadline';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import {showToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
import type {RootScreenProps} from '../../navigation/types';
import {InstalmentsScreen} from '../../screens/calendar/InstalmentsScreen';
import {MissingDeadlineScreen} from '../../screens/calendar/MissingDeadlineScreen';
import {BreakdownContainer} from '../breakdown/BreakdownContainer';
import {useEntrySnapshot} from './useEntrySnapshot';

export function InstalmentsContainer({navigation, route}: RootScreenProps<'DeadlineInstalments'>) {
  const {t} = useTranslation();
  const repository = useRepository();
  const {position, entry} = useEntrySnapshot(route.params.entryId);
  const [calculation, setCalculation] = useState<Calculation | null>(null);

  async function savePlan(plan: Deadline | null) {
    if (plan) {
      await repository.saveRecord('deadlines', plan);
    } else if (entry?.instalmentPlan) {
      await repository.deleteRecord('deadlines', entry.instalmentPlan);
    }
    showToast(t('calendar.instalments.saved'));
    // The user may have come from an instalment that the new plan no longer has.
    navigation.popTo('Deadline', route.params);
  }

  if (!entry) {
    return <MissingDeadlineScreen onBack={navigation.goBack} />;
  }
  return (
    <>
      <InstalmentsScreen
        position={position}
        entry={entry}
        onSubmit={savePlan}
        onShowBreakdown={setCalculation}
        onBack={navigation.goBack}
      />
      <BreakdownContainer calculation={calculation} onClose={() => setCalculation(null)} />
    </>
  );
}
