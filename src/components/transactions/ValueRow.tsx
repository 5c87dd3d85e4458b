import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {ListRow} from '../common/ListRow';
import {Row} from '../common/Stack';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  subtitle: ReactElement;
  value: ReactElement;
}

/** A list row that ends in `value`. On a narrow screen the value moves below the title. */
export function ValueRow({subtitle, value, ...rowProps}: Props) {
  const isNarrow = useIsNarrow();
  const alignedValue = <View style={styles.value}>{value}</View>;
  if (!isNarrow) {
    return <ListRow {...rowProps} subtitle={subtitle} trailing={alignedValue} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={
        <Row gap={2} wrap>
          {subtitle}
          {alignedValue}
        </Row>
      }
      trailing={null}
    />
  );
}

const styles = StyleSheet.create({
  value: {marginLeft: 'auto'},
});
