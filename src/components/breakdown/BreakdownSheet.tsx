import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Calculation, Step, StepSource} from '../../../domain/tax/calculation/calculation';
import type {YearRules} from '../../../domain/tax/estimate/yearRules';
import {useFormatters} from '../../hooks/useFormatters';
import {Sheet} from '../sheets/Sheet';
import {CalculationPage} from './CalculationPage';
import {getPrecision} from './formatStep';
import {RulePage} from './RulePage';

type Page = Extract<StepSource, {kind: 'calculation' | 'rule'}>;

interface Props {
  /** Null closes the sheet. */
  calculation: Calculation | null;
  /** Hides the sheet, and keeps the page that the user reached. */
  isHidden?: boolean;
  isSimulated?: boolean;
  yearRules: readonly YearRules[];
  /** Called for a step whose source has a screen of its own. */
  onOpenScreen: (step: Step) => void;
  onClose: () => void;
}

export function BreakdownSheet({
  calculation,
  isHidden,
  isSimulated = false,
  yearRules,
  onOpenScreen,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const [history, setHistory] = useState<{root: Calculation | null; pages: Page[]}>({
    root: calculation,
    pages: [],
  });
  if (history.root !== calculation) {
    setHistory({root: calculation, pages: []});
  }
  const {pages} = history;
  const setPages = (nextPages: Page[]) => setHistory({root: calculation, pages: nextPages});
  const page: Page | null =
    pages[pages.length - 1] ?? (calculation && {kind: 'calculation', calculation});

  function openStep(step: Step) {
    if (step.source?.kind === 'calculation' || step.source?.kind === 'rule') {
      setPages([...pages, step.source]);
    } else {
      onOpenScreen(step);
    }
  }

  function getTitle(titledPage: Page): string {
    if (titledPage.kind === 'rule') {
      return t(`breakdown.rules.${titledPage.rule}.title`);
    }
    const precision = getPrecision(titledPage.calculation);
    return t('breakdown.title', {
      amount: formatAmount(titledPage.calculation.amountCents, {precision}),
    });
  }

  return (
    <Sheet
      isOpen={page !== null && !isHidden}
      title={page ? getTitle(page) : ''}
      onBack={pages.length > 0 ? () => setPages(pages.slice(0, -1)) : undefined}
      onClose={onClose}>
      {page?.kind === 'rule' && <RulePage rule={page.rule} />}
      {page?.kind === 'calculation' && (
        <CalculationPage
          calculation={page.calculation}
          rules={yearRules.find(({taxYear}) => taxYear === page.calculation.params.year)}
          isSimulated={isSimulated}
          onOpenStep={openStep}
        />
      )}
    </Sheet>
  );
}
