import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {Column} from '../common/Stack';

interface Props {
  limitCents: number;
  pendingCents: number;
}

export function TransferLimitSummary({limitCents, pendingCents}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  return (
    <Column gap={4} align="center" style={styles.summary}>
      <AppText variant="label" color="secondary">
        {t('billing.automatic.limit')}
      </AppText>
      <AmountText amountCents={limitCents} align="center" />
      {limitCents === 0 && pendingCents === 0 ? (
        <Chip tone="success" label={t('billing.automatic.limitCaptions.covered')} />
      ) : (
        <AppText variant="detail" color="secondary" align="center">
          {pendingCents > 0
            ? t('billing.automatic.limitCaptions.pending', {amount: formatAmount(pendingCents)})
            : t('billing.automatic.limitCaptions.open')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: {paddingVertical: 10},
});
