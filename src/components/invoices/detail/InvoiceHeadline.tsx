import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DisplayStatus} from '../../../../domain/invoices/displayStatus';
import type {InvoiceListItem} from '../../../../domain/invoices/invoiceList';
import {useFormatters} from '../../../hooks/useFormatters';
import {AmountText} from '../../common/AmountText';
import {AppText} from '../../common/AppText';
import {Column} from '../../common/Stack';
import {InvoiceStatusChip} from '../InvoiceStatusChip';

export function InvoiceHeadline({item, status}: {item: InvoiceListItem; status: DisplayStatus}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const nonBreakingDate = formatDate(item.invoice.date).replace(/ /g, '\u00a0');
  return (
    <Column align="center" style={styles.headline}>
      <AmountText amountCents={item.payableCents} />
      <AppText variant="detail" color="secondary" align="center" style={styles.caption}>
        {item.clientName || t('invoices.noClient')} · {nonBreakingDate}
      </AppText>
      <Column aria-live="polite">
        <InvoiceStatusChip status={status} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: {marginBottom: 6},
  caption: {marginBottom: 10},
});
