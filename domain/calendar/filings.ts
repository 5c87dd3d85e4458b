import type {IsoDate} from '../dates/isoDate';
import type {YearRules} from '../tax/estimate/yearRules';
import {getIncomeTaxReturnDate, getQuarterFilingDate, getVatReturnDate, QUARTERS} from './dueDates';

/** A return to file. It has no amount. */
export interface Filing {
  kind: 'incomeTaxReturn' | 'vatReturn' | 'lipe';
  taxYear: number;
  quarter: number | null;
  date: IsoDate;
}

export function listFilings({taxYear, regime}: YearRules): Filing[] {
  const filings: Filing[] = [
    {kind: 'incomeTaxReturn', taxYear, quarter: null, date: getIncomeTaxReturnDate(taxYear)},
  ];
  if (regime === 'ordinario') {
    filings.push({kind: 'vatReturn', taxYear, quarter: null, date: getVatReturnDate(taxYear)});
    for (const quarter of QUARTERS) {
      filings.push({kind: 'lipe', taxYear, quarter, date: getQuarterFilingDate(taxYear, quarter)});
    }
  }
  return filings;
}
