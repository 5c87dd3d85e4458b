import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {SIZE} from '../../styles/metrics';

const POSITION_ANCHORING = {disabled: true};

function RowGap() {
  return <View style={styles.gap} />;
}

/** A list that mounts only its visible rows, and ends clear of the floating add button. */
export function RecordList<Item>(props: FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>}) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // With anchoring, a row inserted at the top would be scrolled out of view.
      maintainVisibleContentPosition={POSITION_ANCHORING}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={RowGap}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SIZE.gutter, paddingTop: 12, paddingBottom: SIZE.addButton + 32},
  gap: {height: 8},
});
