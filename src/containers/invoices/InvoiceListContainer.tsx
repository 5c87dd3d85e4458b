import {ListTabScreen} from '../../components/layout/TabScreen';
import type {SectionProps} from '../../navigation/types';

export function InvoiceListContainer({sectionTabs}: SectionProps) {
  return <ListTabScreen header={sectionTabs} />;
}
