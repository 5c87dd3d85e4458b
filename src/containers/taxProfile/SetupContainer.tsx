import {useCallback, useEffect, useRef, useState} from 'react';
import {createSetupQuestionnaire} from '../../../domain/taxProfile/questionnaire';
import type {SetupDraft} from '../../../domain/taxProfile/setupDraft';
import {showErrorToast} from '../../components/feedback/toasts';
import {SetupAccountMenu} from '../../components/taxProfile/SetupAccountMenu';
import {useSession} from '../../contexts/SessionContext';
import {useToday} from '../../contexts/TodayContext';
import {useSingleton} from '../../hooks/useRecords';
import {useSignOut} from '../../hooks/useSignOut';
import type {RootScreenProps} from '../../navigation/types';
import {QuestionnaireScreen} from '../../screens/taxProfile/QuestionnaireScreen';
import {buildProfileWrites} from './buildProfileWrites';

export function SetupContainer({navigation}: RootScreenProps<'Setup'>) {
  const {userId, email, repository} = useSession();
  const today = useToday();
  const signOut = useSignOut();
  const [questionnaire] = useState(() => createSetupQuestionnaire(userId, today));
  const opensImport = useRef(false);

  // Users leave to look up their figures, and the system can end the app in the meantime.
  const saveDraft = useCallback(
    (draft: SetupDraft | null) => {
      repository.saveSetupDraft(draft).catch(showErrorToast);
    },
    [repository],
  );

  // The other routes appear once a profile exists, whether saved here or on another device.
  const hasProfile = useSingleton('taxProfile') !== null;
  useEffect(() => {
    if (hasProfile) {
      saveDraft(null);
      const names = opensImport.current ? (['Tabs', 'Import'] as const) : (['Tabs'] as const);
      navigation.reset({index: names.length - 1, routes: names.map(name => ({name}))});
    }
  }, [hasProfile, navigation, saveDraft]);

  return (
    <QuestionnaireScreen
      questionnaire={questionnaire}
      initialDraft={repository.store.getState().setupDraft}
      onChangeDraft={saveDraft}
      onSave={(change, options) => {
        opensImport.current = options.opensImport;
        return repository.commitRequests(buildProfileWrites(change));
      }}
      firstStepHeader={{
        actions: (
          <SetupAccountMenu
            email={email}
            onOpen={route => navigation.navigate(route)}
            onSignOut={signOut}
          />
        ),
      }}
    />
  );
}
