import {createRowKey, getRowId, type ReturnLevy} from '../calendar/rowKey';
import {getSecondAccontoDueDate} from '../calendar/dueDates';
import type {RowAmounts} from '../calendar/payments';
import {getMonth, type IsoDate} from '../dates/isoDate';
import {sumCents} from '../money/cents';
import type {Calculation} from './calculation/calculation';
import {CalculationBuilder} from './calculation/CalculationBuilder';
import type {TaxPosition} from './computeTaxPosition';
import type {Settlement} from './schedule/saldoRows';
import {projectYearRevenue, simulateYear} from './simulateYear';

export interface AccontoExcess {
  levy: ReturnLevy;
  accontiCents: number;
  /** The year's tax after ritenute, or its INPS, at the projected revenue. */
  likelyCents: number;
  /** The most by which the metodo previsionale could lower the second acconto. */
  reducible: Calculation;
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

function findSecondAcconto({context, schedule}: TaxPosition, levy: ReturnLevy) {
  const rowId = getRowId(createRowKey(context.currentYear, levy, 'acconto2'));
  return {rowId, unpaidCents: schedule.rows.find(row => row.id === rowId)?.openCents ?? 0};
}

function computeExcess(position: TaxPosition, settlement: Settlement): AccontoExcess {
  const {taxYear, levy, acconti, liability, withholding} = settlement;
  const likelyBuilder = new CalculationBuilder({year: taxYear}).startWith(liability);
  if (withholding) {
    likelyBuilder.subtractResult(withholding);
  }
  const likely = likelyBuilder.floorAtZero().build('likelyAmount');
  const reducible = new CalculationBuilder({year: taxYear})
    .startWith(acconti)
    .subtractResult(likely)
    .capAt(
      'unpaidSecondAcconto',
      findSecondAcconto(position, levy).unpaidCents,
      levy === 'inps' ? 'inpsAcconti' : 'taxAcconti',
    )
    .build('reducibleAcconto');
  return {
    levy,
    accontiCents: acconti.amountCents,
    likelyCents: likely.amountCents,
    reducible,
  };
}

/** A lower INPS acconto is also a lower deduction, so the likely tax assumes that reduction. */
function listExcesses(position: TaxPosition, revenueCents: number): AccontoExcess[] {
  const simulateExcesses = (amounts?: RowAmounts) =>
    simulateYear(position, revenueCents, amounts)
      .settlements.map(settlement => computeExcess(position, settlement))
      .filter(excess => excess.reducible.amountCents > 0);
  const excesses = simulateExcesses();
  const inpsExcess = excesses.find(({levy}) => levy === 'inps');
  if (!inpsExcess) {
    return excesses;
  }
  const {rowId, unpaidCents} = findSecondAcconto(position, 'inps');
  const loweredAmounts = {[rowId]: unpaidCents - inpsExcess.reducible.amountCents};
  return [...simulateExcesses(loweredAmounts).filter(({levy}) => levy !== 'inps'), inpsExcess];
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
  const excesses = listExcesses(position, projectedRevenueCents);
  const reducibleCents = sumCents(excesses, excess => excess.reducible.amountCents);
  const penaltyRate = position.schedule.currentEstimate.parameters.ravvedimento.fullPenaltyRate;
  return reducibleCents < MIN_REDUCIBLE_CENTS
    ? null
    : {dueDate, projectedRevenueCents, excesses, reducibleCents, penaltyRate};
}
