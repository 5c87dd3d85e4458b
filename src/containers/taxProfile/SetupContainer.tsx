import {useNavigationState} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {createSetupQuestionnaire} from '../../../domain/taxProfile/questionnaire';
import {useSession} from '../../contexts/SessionContext';
import {useToday} from '../../contexts/TodayContext';
import {useSignOut} from '../../hooks/useSignOut';
import type {RootScreenProps} from '../../navigation/types';
import {QuestionnaireScreen} from '../../screens/taxProfile/QuestionnaireScreen';
import {buildProfileWrites} from './buildProfileWrites';

export function SetupContainer({navigation}: RootScreenProps<'Setup'>) {
  const {userId, repository} = useSession();
  const today = useToday();
  const signOut = useSignOut();
  const [questionnaire] = useState(() => createSetupQuestionnaire(userId, today));
  const opensImport = useRef(false);

  // The other routes appear once a profile exists, whether saved here or on another device.
  const hasMainRoutes = useNavigationState(state => state.routeNames.includes('Tabs'));
  useEffect(() => {
    if (hasMainRoutes) {
      const names = opensImport.current ? (['Tabs', 'Import'] as const) : (['Tabs'] as const);
      navigation.reset({index: names.length - 1, routes: names.map(name => ({name}))});
    }
  }, [hasMainRoutes, navigation]);

  return (
    <QuestionnaireScreen
      questionnaire={questionnaire}
      onSave={(change, options) => {
        opensImport.current = options.opensImport;
        return repository.commitRequests(buildProfileWrites(change));
      }}
      onExit={signOut}
    />
  );
}
