import {useEffect, useRef, useState} from 'react';
import {createSetupQuestionnaire} from '../../../domain/taxProfile/questionnaire';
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

  // The other routes appear once a profile exists, whether saved here or on another device.
  const hasProfile = useSingleton('taxProfile') !== null;
  useEffect(() => {
    if (hasProfile) {
      const names = opensImport.current ? (['Tabs', 'Import'] as const) : (['Tabs'] as const);
      navigation.reset({index: names.length - 1, routes: names.map(name => ({name}))});
    }
  }, [hasProfile, navigation]);

  return (
    <QuestionnaireScreen
      questionnaire={questionnaire}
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
