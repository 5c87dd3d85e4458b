import {useTranslation} from 'react-i18next';
import {buildOverride, listOverridableRows} from '../../../domain/calendar/overrides';
import {showToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
import {useUndoableDelete} from '../../hooks/useUndoableDelete';
import type {RootScreenProps} from '../../navigation/types';
import {MissingDeadlineScreen} from '../../screens/calendar/MissingDeadlineScreen';
import {OverrideFormScreen} from '../../screens/calendar/OverrideFormScreen';
import {useEntrySnapshot} from './useEntrySnapshot';

export function OverrideFormContainer({navigation, route}: RootScreenProps<'DeadlineOverride'>) {
  const {t} = useTranslation();
  const repository = useRepository();
  const {position, entry} = useEntrySnapshot(route.params.entryId);
  const deleteOverride = useUndoableDelete('deadlines', t('calendar.override.restored'));

  async function restoreEstimates() {
    if (entry?.override) {
      await deleteOverride(entry.override);
    }
    navigation.goBack();
  }

  if (!entry) {
    return <MissingDeadlineScreen onBack={navigation.goBack} />;
  }
  return (
    <OverrideFormScreen
      rows={listOverridableRows(position, entry)}
      savedCentsByRowId={position.context.deadlines.overrideCentsByRowId}
      onBack={navigation.goBack}
      onRestore={entry.override ? restoreEstimates : null}
      onSubmit={async amounts => {
        const override = buildOverride(position, entry, amounts);
        if (override.rows.length === 0) {
          await restoreEstimates();
          return;
        }
        await repository.saveRecord('deadlines', override);
        showToast(t('calendar.override.saved'));
        navigation.goBack();
      }}
    />
  );
}
