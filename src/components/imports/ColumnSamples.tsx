import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../common/AppText';
import {Divider, ListCard} from '../common/Card';
import {Column} from '../common/Stack';

interface Props {
  columns: readonly {label: string; examples: string[]}[];
}

/** The first cells of each column of a statement, as a table that scrolls sideways. */
export function ColumnSamples({columns}: Props) {
  return (
    <ListCard>
      <ScrollView horizontal contentContainerStyle={styles.table}>
        {columns.map(({label, examples}) => (
          <Column key={label} gap={6} style={styles.column}>
            <AppText variant="captionStrong" color="accent" numberOfLines={1} style={styles.cell}>
              {label}
            </AppText>
            <Divider />
            {examples.map((example, index) => (
              <AppText key={index} variant="caption" numberOfLines={1} style={styles.cell}>
                {example}
              </AppText>
            ))}
          </Column>
        ))}
      </ScrollView>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  table: {flexGrow: 1, paddingVertical: 14},
  column: {flexGrow: 1, maxWidth: 160},
  cell: {paddingRight: 16},
});
