import {StyleSheet} from 'react-native';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Column} from '../common/Stack';

/** The amount that the rows of a list add up to, as its header. */
export function ListTotal({amountCents, caption}: {amountCents: number; caption: string}) {
  return (
    <Column align="center" style={styles.total}>
      <AmountText amountCents={amountCents} />
      <AppText variant="detail" color="secondary">
        {caption}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  total: {paddingBottom: 20},
});
