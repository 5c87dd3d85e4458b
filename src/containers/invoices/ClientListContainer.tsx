import {ListTabScreen} from '../../components/layout/TabScreen';
import type {SectionProps} from '../../navigation/types';

export function ClientListContainer({sectionTabs}: SectionProps) {
  return <ListTabScreen header={sectionTabs} />;
}
