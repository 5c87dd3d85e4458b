import {useNavigation} from '@react-navigation/native';

/** Returns the `onUpgrade` action of a PremiumGate. */
export function useOpenSubscription(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      {screen: 'Account', params: {section: 'subscription'}},
      {pop: true},
    );
}
