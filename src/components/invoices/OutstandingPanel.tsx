import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {summarizeOutstanding, type InvoiceListItem} from '../../../domain/invoices/invoiceList';
import {useFormatters} from '../../hooks/useFormatters';
import {joinCaption} from '../../utils/joinCaption';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {HeaderPanel} from '../layout/HeaderPanel';

export function OutstandingPanel({items}: {items: readonly InvoiceListItem[]}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {outstandingCents, overdueCents, unpaidCount} = useMemo(
    () => summarizeOutstanding(items),
    [items],
  );
  const captionParts = [
    unpaidCount > 0
      ? t('invoices.list.unpaidCount', {count: unpaidCount})
      : t('invoices.list.nothingUnpaid'),
    overdueCents > 0 && t('invoices.list.overdue', {amount: formatAmount(overdueCents)}),
  ];
  return (
    <HeaderPanel>
      <AppText variant="label" color="onHeaderSecondary">
        {t('invoices.list.outstanding')}
      </AppText>
      <AmountText color="onHeader" widthShare={0.72} amountCents={outstandingCents} />
      <AppText variant="caption" color="onHeaderSecondary">
        {joinCaption(captionParts)}
      </AppText>
    </HeaderPanel>
  );
}
