import type {IsoDate} from '../dates/isoDate';
import {isItalianBusiness} from './clients';
import type {ResolvedInvoice} from './resolveInvoice';
import {isReverseCharge, NATURA} from './vatTreatment';

/** The day from which the consolidated codes replace DPR 633/1972 and L. 190/2014. */
const CONSOLIDATED_CODES_DATE = '2027-01-01';

const FORMER_CITATIONS = {
  forfettario: 'art. 1, commi 54-89, L. 190/2014',
  noWithholding: 'art. 1, comma 67, L. 190/2014',
  reverseCharge: 'artt. 7-ter e 21 c. 6-bis lett. a) DPR 633/72',
  suppliedAbroad: 'artt. da 7 a 7-septies DPR 633/72',
  exempt: 'art. 10 DPR 633/72',
  disbursement: 'art. 15 DPR 633/72',
};

const CONSOLIDATED_CITATIONS: typeof FORMER_CITATIONS = {
  forfettario: 'artt. 232-243 D.Lgs. 117/2026 (già art. 1, commi 54-89, L. 190/2014)',
  noWithholding: 'artt. 232-243 D.Lgs. 117/2026 (già art. 1, comma 67, L. 190/2014)',
  reverseCharge: 'art. 72 c. 7 lett. a) D.Lgs. 10/2026 (già art. 21 c. 6-bis DPR 633/72)',
  suppliedAbroad: 'artt. 15, 17-20 e 22 D.Lgs. 10/2026 (già artt. 7-7-septies DPR 633/72)',
  exempt: 'D.Lgs. 10/2026 (già art. 10 DPR 633/72)',
  disbursement: 'art. 29 D.Lgs. 10/2026 (già art. 15 DPR 633/72)',
};

function getCitations(date: IsoDate) {
  return date < CONSOLIDATED_CODES_DATE ? FORMER_CITATIONS : CONSOLIDATED_CITATIONS;
}

/** Returns the `RiferimentoNormativo` of a zero-rated summary, at most 100 characters. */
export function getLegalReference(invoice: ResolvedInvoice, natura: string | null): string | null {
  const citations = getCitations(invoice.date);
  switch (natura) {
    case NATURA.forfettario:
      return `Regime forfetario, ${citations.forfettario}`;
    case NATURA.suppliedAbroad:
      return isReverseCharge(natura, invoice.client)
        ? `Inversione contabile, ${citations.reverseCharge}`
        : `Operazione non soggetta, ${citations.suppliedAbroad}`;
    case NATURA.exempt:
      return `Operazione esente, ${citations.exempt}`;
    case NATURA.disbursement:
      return `Anticipazioni escluse da IVA, ${citations.disbursement}`;
    default:
      return null;
  }
}

/** Returns the statements that the issuer's regime requires, each at most 200 characters. */
export function listRegimeStatements(invoice: ResolvedInvoice): string[] {
  if (invoice.issuer.regime !== 'forfettario') {
    return [];
  }
  const citations = getCitations(invoice.date);
  const noVat = `Operazione senza addebito di IVA, effettuata in regime forfetario: ${citations.forfettario}.`;
  const noWithholding = `Compenso non soggetto a ritenuta d'acconto: ${citations.noWithholding}.`;
  return isItalianBusiness(invoice.client) ? [noVat, noWithholding] : [noVat];
}
