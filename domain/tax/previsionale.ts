import {createRowKey, getRowId, type ReturnLevy} from '../calendar/rowKey';
import {getSecondAccontoDueDate} from '../calendar/dueDates';
import {getMonth, type IsoDate} from '../dates/isoDate';
import {sumCents} from '../money/cents';
import type {TaxPosition} from './computeTaxPosition';
import {getLiabilityAfterWithholding, type Settlement} from './schedule/saldoRows';
import {projectYearRevenue, simulateYear} from './simulateYear';

export interface AccontoExcess {
  levy: ReturnLevy;
  accontiCents: number;
  /** The year's tax after ritenute, or its INPS, at the projected revenue. */
  likelyCents: number;
  /** The most by which the metodo previsionale could lower the second acconto. */
  reducibleCents: number;
}

export interface PrevisionaleWarning {
  dueDate: IsoDate;
  projectedRevenueCents: number;
  excesses: AccontoExcess[];
  reducibleCents: number;
  /** The penalty on a shortfall, if the forecast proves too low. */
  penaltyRate: number;
}

/** Before this month the pace says too little about the year. */
const FIRST_WARNING_MONTH = 6;

/** A smaller reduction is not worth the risk of a penalty. */
const MIN_REDUCIBLE_CENTS = 50_00;

function computeExcess({schedule}: TaxPosition, settlement: Settlement): AccontoExcess {
  const {taxYear, levy, acconti} = settlement;
  const rowId = getRowId(createRowKey(taxYear, levy, 'acconto2'));
  const unpaidCents = schedule.rows.find(row => row.id === rowId)?.openCents ?? 0;
  const likelyCents = getLiabilityAfterWithholding(settlement);
  const reducibleCents = Math.min(unpaidCents, acconti.amountCents - likelyCents);
  return {levy, accontiCents: acconti.amountCents, likelyCents, reducibleCents};
}

/** Returns a warning while an unpaid second acconto would prepay more than the year's likely tax. */
export function findPrevisionaleWarning(position: TaxPosition): PrevisionaleWarning | null {
  const {today, currentYear} = position.context;
  const dueDate = getSecondAccontoDueDate(currentYear);
  const isRevenueKnown = position.notices.missingRevenueYears.every(year => year !== currentYear);
  if (getMonth(today) < FIRST_WARNING_MONTH || today > dueDate || !isRevenueKnown) {
    return null;
  }
  const projectedRevenueCents = projectYearRevenue(position);
  const {settlements, estimate} = simulateYear(position, projectedRevenueCents);
  const excesses = settlements
    .map(settlement => computeExcess(position, settlement))
    .filter(excess => excess.reducibleCents > 0);
  const reducibleCents = sumCents(excesses, excess => excess.reducibleCents);
  const penaltyRate = estimate.parameters.ravvedimento.fullPenaltyRate;
  return reducibleCents < MIN_REDUCIBLE_CENTS
    ? null
    : {dueDate, projectedRevenueCents, excesses, reducibleCents, penaltyRate};
}
