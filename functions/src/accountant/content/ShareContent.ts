import type {DocumentKind} from '../../../../domain/accountant/accountantRequest';
import type {Period} from '../../../../domain/accountant/period';
import type {IsoDate} from '../../../../domain/dates/isoDate';
import type {ZipPart} from '../../packages/zipParts';

export interface Sender {
  /** The e-mail address, when the user has entered no name for invoices. */
  name: string;
  email: string;
  partitaIva: string;
}

export interface DocumentRow {
  date: IsoDate;
  title: string;
  detail: string;
  amountCents: number;
  filePaths: string[];
}

export interface DocumentGroup {
  kind: DocumentKind;
  rows: DocumentRow[];
  csvPath: string | null;
}

export interface SummaryRow {
  label: string;
  amountCents: number;
  /** A `detail` row qualifies the row above it. */
  emphasis?: 'total' | 'detail';
}

export interface SummarySection {
  heading: string;
  caption: string;
  rows: SummaryRow[];
}

export interface TaxSummary {
  sections: SummarySection[];
  disclaimer: string;
}

/** Everything that the recipient sees, as it was when the user sent it. */
export interface ShareContent {
  title: string;
  period: Period;
  sender: Sender;
  summary: TaxSummary;
  summaryPath: string;
  groups: DocumentGroup[];
  parts: ZipPart[];
}

export interface LinkDetails {
  url: string;
  expiresAt: string;
}
