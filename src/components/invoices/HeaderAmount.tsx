import {StyleSheet} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../common/AppText';

/** Keeps the amount due visible in a StackScreen's header while the content scrolls. */
export function HeaderAmount({amountCents}: {amountCents: number}) {
  const {formatAmount} = useFormatters();
  return (
    <AppText variant="section" style={styles.amount}>
      {formatAmount(amountCents)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: {flexShrink: 0, marginRight: 10},
});
