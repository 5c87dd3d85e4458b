import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
import {useRecord} from '../../hooks/useRecords';
import type {RootScreenProps} from '../../navigation/types';
import {CustomDeadlineScreen} from '../../screens/calendar/CustomDeadlineScreen';
import {createId} from '../../utils/createId';

export function CustomDeadlineContainer({navigation, route}: RootScreenProps<'CustomDeadline'>) {
  const {t} = useTranslation();
  const repository = useRepository();
  const deadline = useRecord('deadlines', route.params.deadlineId);
  return (
    <CustomDeadlineScreen
      deadline={deadline}
      initialDate={route.params.date}
      onBack={navigation.goBack}
      onSubmit={async fields => {
        const id = deadline?.id ?? createId();
        await repository.saveRecord('deadlines', {...fields, id});
        showToast(t('calendar.custom.saved'));
        // For a new deadline, `popTo` replaces the form with the deadline's screen.
        navigation.popTo('Deadline', {entryId: id});
      }}
    />
  );
}
