import {useState, type ComponentProps} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {SIZE} from '../../styles/metrics';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {SearchBox} from '../form/SearchBox';
import {RecordList} from '../layout/RecordList';
import {StackScreen} from '../layout/StackScreen';
import {NoMatchState} from './NoMatchState';

interface Props<Item> {
  title: string;
  searchLabel: string;
  searchItems: (query: string) => Item[];
  describeItem: (item: Item) => ComponentProps<typeof ListRow>;
  onSelect: (item: Item) => void;
  onClose: () => void;
}

/** A full-screen choice from a list that is too long for a sheet. Selecting an item closes it. */
export function SearchPicker<Item>({isOpen, ...props}: Props<Item> & {isOpen: boolean}) {
  return (
    <Modal
      aria-label={props.title}
      visible={isOpen}
      animationType={useReducedMotion() ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}>
      <PickerContent {...props} />
    </Modal>
  );
}

function PickerContent<Item>({
  title,
  searchLabel,
  searchItems,
  describeItem,
  onSelect,
  onClose,
}: Props<Item>) {
  const [query, setQuery] = useState('');

  function selectItem(item: Item) {
    onClose();
    onSelect(item);
  }

  return (
    <StackScreen title={title} layout="fill" backIcon="x" onBack={onClose}>
      <View style={styles.search}>
        <SearchBox label={searchLabel} query={query} onChange={setQuery} />
      </View>
      <RecordList
        data={searchItems(query)}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={NoMatchState}
        renderItem={({item}) => (
          <ListCard>
            <ListRow trailing={null} {...describeItem(item)} onPress={() => selectItem(item)} />
          </ListCard>
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SIZE.gutter, paddingVertical: 4},
});
