import {StyleSheet} from 'react-native';
import type {IsoDate} from '../../../../domain/dates/isoDate';
import {useFormatters} from '../../../hooks/useFormatters';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {ListRow} from '../../common/ListRow';
import {Row} from '../../common/Stack';

interface Props {
  title: string;
  date: IsoDate;
  amountCents: number;
  onPress: () => void;
}

/** A payment, credit note or invoice that relates to the open invoice. */
export function LinkedRecordRow({title, date, amountCents, onPress}: Props) {
  const {formatAmount, formatDate} = useFormatters();
  return (
    <ListRow
      title={title}
      subtitle={formatDate(date)}
      trailing={
        <Row gap={4}>
          <AppText variant="detailStrong" style={styles.amount}>
            {formatAmount(amountCents)}
          </AppText>
          <Icon name="chevron-right" size={16} color="controlBorder" />
        </Row>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  amount: {flexShrink: 0},
});
