import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {useLayoutEffect, useRef, type Ref} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SIZE} from '../../styles/metrics';

const POSITION_ANCHORING = {disabled: true};

function RowGap() {
  return <View style={styles.gap} />;
}

/**
 * Layout events are asynchronous, and FlashList's `onLayout` throws if `data` has shrunk below its
 * row's index meanwhile. So an event goes to the cell's current handler, or nowhere after unmount.
 * See https://github.com/Shopify/flash-list/issues/2291.
 */
function ListCell({ref, style, children, onLayout}: ViewProps & {ref?: Ref<View>}) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={event => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
}

/**
 * A list that mounts only its visible rows, and ends clear of the floating add button.
 *
 * `data` must not come from `useDeferredValue` or a transition: FlashList updates its layouts during
 * render, so an interrupted render leaves them out of step with the rows.
 */
export function RecordList<Item>(props: FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>}) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // With anchoring, a row inserted at the top would be scrolled out of view.
      maintainVisibleContentPosition={POSITION_ANCHORING}
      contentContainerStyle={styles.content}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={RowGap}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SIZE.gutter, paddingTop: 12, paddingBottom: SIZE.addButton + 32},
  gap: {height: 8},
});
