import {useFormState} from 'react-hook-form';
import {getInvoiceTotals} from '../../../../domain/invoices/invoiceTerms';
import {toErrorCode} from '../../../i18n/errors';
import {Card} from '../../common/Card';
import {ErrorMessage} from '../../feedback/ErrorMessage';
import {HeaderAmount} from '../HeaderAmount';
import {TotalRows} from '../TotalRows';
import {useEditedInvoice, type DraftProps} from './useEditedInvoice';

export function LiveTotalsCard(props: DraftProps) {
  const error = useFormState<{totals: string}>().errors.totals;
  const amounts = useEditedInvoice(props, (invoice, context) => ({
    totals: getInvoiceTotals(invoice, context),
    withholdingRate: invoice.withholdingRate,
    importId: invoice.importId,
  }));
  return (
    <>
      <Card gap={2}>
        <TotalRows invoice={amounts} hasSubtotal />
      </Card>
      <ErrorMessage error={error && {code: toErrorCode(error.message, 'invalidInput')}} />
    </>
  );
}

export function LivePayableAmount(props: DraftProps) {
  return <HeaderAmount amountCents={useEditedInvoice(props, getInvoiceTotals).payableCents} />;
}
