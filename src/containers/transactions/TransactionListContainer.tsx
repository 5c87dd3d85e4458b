import {ListTabScreen} from '../../components/layout/TabScreen';

export function TransactionListContainer() {
  return <ListTabScreen header={null} />;
}
