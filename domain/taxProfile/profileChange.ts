import type {Deadline} from '../calendar/deadline';
import {
  isOpeningPayment,
  listPastDeadlines,
  listUnpaidEntryIds,
  markReviewed,
  type PastDeadline,
} from '../calendar/pastDeadlines';
import type {SetAside} from '../setAside/setAside';
import {computeTaxPosition, type TaxPosition} from '../tax/computeTaxPosition';
import type {Assumption} from '../tax/notices';
import type {Answers} from './answers';
import {applyAnswers} from './applyAnswers';
import type {Questionnaire} from './questionnaire';
import {createQuestionnaireSchema} from './steps';
import type {TaxProfile} from './taxProfile';

export interface RecordChanges<Item> {
  saved: Item[];
  removed: Item[];
}

/** The records to write in one batch, and the position that results. */
export interface ProfileChange {
  profile: TaxProfile;
  deadlines: RecordChanges<Deadline>;
  setAsides: RecordChanges<SetAside>;
  pastDeadlines: PastDeadline[];
  position: TaxPosition;
}

function diffRecords<Item extends {id: string}>(
  oldRecords: readonly Item[],
  newRecords: readonly Item[],
): RecordChanges<Item> {
  const oldJson = new Set(oldRecords.map(record => JSON.stringify(record)));
  const newIds = new Set(newRecords.map(record => record.id));
  return {
    saved: newRecords.filter(record => !oldJson.has(JSON.stringify(record))),
    removed: oldRecords.filter(record => !newIds.has(record.id)),
  };
}

/** Requires `answers` to have passed the schema of every step. */
export function buildProfileChange(questionnaire: Questionnaire, answers: Answers): ProfileChange {
  const input = applyAnswers(
    questionnaire,
    createQuestionnaireSchema(questionnaire).parse(answers),
  );
  const pastDeadlines = listPastDeadlines(input, answers.opening.unpaidEntryIds);
  const deadlines = [
    ...input.deadlines.filter(record => !isOpeningPayment(record)),
    ...pastDeadlines.flatMap(({payment}) => payment ?? []),
  ];
  const profile = markReviewed(input.profile, pastDeadlines);
  return {
    profile,
    deadlines: diffRecords(questionnaire.input.deadlines, deadlines),
    setAsides: diffRecords(questionnaire.input.setAsides, input.setAsides),
    pastDeadlines,
    position: computeTaxPosition({...input, profile, deadlines}),
  };
}

/** Past deadlines are shown with the opening figures, and whenever the answers change them. */
export function asksPastDeadlines(questionnaire: Questionnaire, answers: Answers): boolean {
  const opening = {...answers.opening, unpaidEntryIds: listUnpaidEntryIds(questionnaire.position)};
  const {pastDeadlines, deadlines} = buildProfileChange(questionnaire, {...answers, opening});
  return questionnaire.scope === 'openingFigures'
    ? pastDeadlines.length > 0
    : deadlines.saved.length > 0;
}

/** Returns the amounts that stand in for blank prior-year payments; none while an answer is invalid. */
export function previewAssumptions(questionnaire: Questionnaire, answers: Answers): Assumption[] {
  const {data} = createQuestionnaireSchema(questionnaire).safeParse(answers);
  return data ? computeTaxPosition(applyAnswers(questionnaire, data)).notices.assumptions : [];
}
