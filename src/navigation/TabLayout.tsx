import {useNavigationState} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {RecordsSubscriptionProvider} from '../contexts/RecordsSubscriptionContext';

export interface TabLayoutProps extends PropsWithChildren {
  route: {key: string};
}

/** Only the selected tab follows the records, also while a stack screen covers it. */
export function TabLayout({route, children}: TabLayoutProps) {
  const isSelected = useNavigationState(({routes, index}) => routes[index]?.key === route.key);
  return (
    <RecordsSubscriptionProvider isPaused={!isSelected}>{children}</RecordsSubscriptionProvider>
  );
}
