import {useTranslation} from 'react-i18next';
import type {Deadline} from '../../../domain/calendar/deadline';
import {showToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
import type {RootScreenProps} from '../../navigation/types';
import {InstalmentsScreen} from '../../screens/calendar/InstalmentsScreen';
import {MissingDeadlineScreen} from '../../screens/calendar/MissingDeadlineScreen';
import {useEntrySnapshot} from './useEntrySnapshot';

export function InstalmentsContainer({navigation, route}: RootScreenProps<'DeadlineInstalments'>) {
  const {t} = useTranslation();
  const repository = useRepository();
  const {position, entry} = useEntrySnapshot(route.params.entryId);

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

  return entry ? (
    <InstalmentsScreen
      position={position}
      entry={entry}
      onSubmit={savePlan}
      onBack={navigation.goBack}
    />
  ) : (
    <MissingDeadlineScreen onBack={navigation.goBack} />
  );
}
