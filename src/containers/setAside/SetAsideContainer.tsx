import {ListTabScreen} from '../../components/layout/TabScreen';
import type {SectionProps} from '../../navigation/types';

export function SetAsideContainer({sectionTabs}: SectionProps) {
  return <ListTabScreen header={sectionTabs} />;
}
