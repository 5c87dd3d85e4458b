import {isReturnLevy, type RowKey} from '../calendar/rowKey';
import {sumCents} from '../money/cents';
import type {Calculation} from '../tax/calculation/calculation';
import {CalculationBuilder, citeRule} from '../tax/calculation/CalculationBuilder';
import type {Schedule} from '../tax/schedule/computeSchedule';
import {sumOffsets} from '../tax/schedule/credits';
import {explainOpenAmount} from '../tax/schedule/resolveRow';
import {getLiabilityAfterWithholding} from '../tax/schedule/saldoRows';
import type {TaxRow} from '../tax/schedule/taxRow';
import type {TaxContext} from '../tax/taxContext';

const UNPAID_TERMS = [
  'unpaidAcconti',
  'unpaidEarlierYears',
  'unpaidVat',
  'unpaidReverseChargeVat',
  'unpaidBollo',
  'unpaidCustom',
] as const;

const LEVY_TERMS = {
  vat: 'unpaidVat',
  reverseChargeVat: 'unpaidReverseChargeVat',
  bollo: 'unpaidBollo',
  custom: 'unpaidCustom',
} as const;

/** Every unpaid row belongs to exactly one term, so that each euro counts once. */
type Term = (typeof UNPAID_TERMS)[number] | 'currentSaldo' | 'currentFixedInps' | 'nextYearAcconti';

function getTerm({taxYear, levy, paymentKind}: RowKey, currentYear: number): Term {
  if (!isReturnLevy(levy) && levy !== 'inpsFixed') {
    return LEVY_TERMS[levy];
  }
  if (taxYear !== currentYear) {
    return taxYear < currentYear ? 'unpaidEarlierYears' : 'nextYearAcconti';
  }
  if (levy === 'inpsFixed') {
    return 'currentFixedInps';
  }
  return paymentKind === 'saldo' ? 'currentSaldo' : 'unpaidAcconti';
}

function listTermRows({currentYear}: TaxContext, {rows}: Schedule, term: Term): TaxRow[] {
  return rows.filter(row => row.openCents > 0 && getTerm(row.key, currentYear) === term);
}

function explainTermRows(context: TaxContext, schedule: Schedule, term: Term): Calculation[] {
  return listTermRows(context, schedule, term).map(row => explainOpenAmount(context, row));
}

/** Returns by how much each levy's acconti exceed it, and the part of that which pays another. */
function listAccontiExcesses(year: number, {settlements, offsets}: Schedule) {
  const currentOffsets = offsets.filter(
    ({credit, debit}) => credit.key.taxYear === year && debit.key.taxYear === year,
  );
  return settlements
    .filter(settlement => settlement.taxYear === year)
    .map(settlement => {
      const {levy, acconti} = settlement;
      const excessCents = Math.max(
        0,
        acconti.amountCents - getLiabilityAfterWithholding(settlement),
      );
      const offsetCents = sumOffsets(currentOffsets.filter(({credit}) => credit.key.levy === levy));
      return {levy, acconti, excessCents, usedCents: Math.min(excessCents, offsetCents)};
    });
}

function computeCoveredByAcconti(year: number, schedule: Schedule): Calculation {
  const builder = new CalculationBuilder({year});
  for (const {levy, acconti, excessCents, usedCents} of listAccontiExcesses(year, schedule)) {
    builder
      .addResult(acconti)
      .subtractAmount('accontiAboveEstimate', excessCents - usedCents, citeRule('credits'), {levy});
  }
  return builder.build('coveredByAcconti');
}

function computeFixedInpsPaid(context: TaxContext, schedule: Schedule): Calculation {
  const builder = new CalculationBuilder({year: context.currentYear});
  builder.addResult(schedule.currentEstimate.fixedInps);
  for (const unpaid of explainTermRows(context, schedule, 'currentFixedInps')) {
    builder.subtractResult(unpaid);
  }
  return builder.build('fixedInpsPaid');
}

/**
 * Starts from this year's estimate and arrives at its unpaid saldo and fixed contributions, less
 * `accontiOffsetCents`: the excess acconti of one levy that pay another.
 */
function startCurrentYearTerms(
  context: TaxContext,
  schedule: Schedule,
  accontiOffsetCents: number,
): CalculationBuilder {
  const {taxAndInps, incomeTax, withholding} = schedule.currentEstimate;
  const withheldCents = Math.min(withholding.amountCents, incomeTax.amountCents);
  const builder = new CalculationBuilder({year: context.currentYear})
    .startWith(taxAndInps)
    .subtractAmount('coveredByWithholding', withheldCents, {
      kind: 'calculation',
      calculation: withholding,
    })
    .subtractResult(computeCoveredByAcconti(context.currentYear, schedule))
    .subtractResult(computeFixedInpsPaid(context, schedule));
  const unpaidRows = [
    ...listTermRows(context, schedule, 'currentSaldo'),
    ...listTermRows(context, schedule, 'currentFixedInps'),
  ];
  const unpaidCents = sumCents(unpaidRows, row => row.openCents) - accontiOffsetCents;
  const adjustmentCents = unpaidCents - builder.getRunningCents();
  return builder.addAmount('saldoAdjustment', adjustmentCents, citeRule('saldo'));
}

/** Sums the unpaid rows of this tax year and earlier, and user-added ones, after credits. */
export function startRequired(context: TaxContext, schedule: Schedule): CalculationBuilder {
  const year = context.currentYear;
  const unpaidTerms = UNPAID_TERMS.map(term =>
    new CalculationBuilder({year}).addResults(explainTermRows(context, schedule, term)).build(term),
  );
  const offsets = schedule.offsets.filter(({debit}) => debit.key.taxYear <= year);
  const accontiOffsetCents = sumCents(
    listAccontiExcesses(year, schedule),
    excess => excess.usedCents,
  );
  return startCurrentYearTerms(context, schedule, accontiOffsetCents)
    .addResults(unpaidTerms)
    .subtractAmount('credits', sumOffsets(offsets) - accontiOffsetCents, citeRule('credits'));
}

export function computeNextYearAcconti(context: TaxContext, schedule: Schedule): Calculation {
  const year = context.currentYear + 1;
  const offsets = schedule.offsets.filter(({debit}) => debit.key.taxYear === year);
  return new CalculationBuilder({year})
    .addResults(explainTermRows(context, schedule, 'nextYearAcconti'))
    .subtractAmount('credits', sumOffsets(offsets), citeRule('credits'))
    .build('nextYearAcconti');
}
