import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listTotalRows} from '../../../domain/invoices/document/totalRows';
import type {ResolvedInvoice} from '../../../domain/invoices/resolveInvoice';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountRow} from '../common/AmountRow';
import {Divider} from '../common/Card';

interface Props {
  invoice: Pick<ResolvedInvoice, 'totals' | 'withholdingRate' | 'importId'>;
  /** False below the invoice's lines, which take the subtotal's place. */
  hasSubtotal?: boolean;
}

/** The rows that lead from an invoice's lines to its amount due. */
export function TotalRows({invoice, hasSubtotal}: Props) {
  const {t} = useTranslation();
  const {locale, formatAmount} = useFormatters();
  const {payableCents, withholdingCents} = invoice.totals;
  const rows = listTotalRows(invoice, locale);
  const hasAdjustments = rows.some(({kind}) => kind !== 'subtotal');
  return (
    <>
      {rows
        .filter(({kind}) => kind !== 'subtotal' || (hasSubtotal && hasAdjustments))
        .map(({label, amountCents}) => (
          <AmountRow key={label} label={label} value={formatAmount(amountCents)} />
        ))}
      {(hasAdjustments || !hasSubtotal) && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      <AmountRow
        isTotal
        label={t(withholdingCents === 0 ? 'invoices.totals.total' : 'invoices.totals.payable')}
        value={formatAmount(payableCents)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  divider: {paddingVertical: 4},
});
