import type {Questionnaire} from './questionnaire';
import type {StepName} from './questions';

/** A step of questions, or the result that ends every questionnaire. */
export type PageName = StepName | 'result';

/** Each section has a page that applies to everyone, so that no answer changes their count. */
const SETUP_SECTIONS: PageName[][] = [
  ['business', 'activity'],
  ['startupRate', 'addizionali', 'pension'],
  ['priorYear', 'priorPayments', 'currentYear'],
  ['pastDeadlines', 'result'],
];

/** Returns, for each section, the share of its pages that is reached at `pageIndex`. */
export function listSectionFractions(
  scope: Questionnaire['scope'],
  pages: readonly PageName[],
  pageIndex: number,
): number[] {
  const sections = scope === 'setup' ? SETUP_SECTIONS : [pages.slice(0, -1), pages.slice(-1)];
  const reachedPages = pages.slice(0, pageIndex + 1);
  return sections.map(section => {
    const isInSection = (page: PageName) => section.includes(page);
    return reachedPages.filter(isInSection).length / pages.filter(isInSection).length;
  });
}
