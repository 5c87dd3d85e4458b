import {ListTabScreen} from '../../components/layout/TabScreen';

export function HomeContainer() {
  return <ListTabScreen header={null} />;
}
