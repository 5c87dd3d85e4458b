import {TERM_IDS, TERMS, type TermId} from './terms';

interface TextSegment {
  text: string;
  termId: TermId | null;
}

const TERM_IDS_BY_FORM = new Map(
  TERM_IDS.flatMap(termId => TERMS[termId].map(form => [form.toLowerCase(), termId] as const)),
);

// Longer forms come first, so that "partita IVA" matches before "IVA".
const FORMS = [...TERM_IDS_BY_FORM.keys()].sort((left, right) => right.length - left.length);
const TERM_PATTERN = new RegExp(`\\b(${FORMS.join('|')})(?![\\wÀ-ÿ])`, 'i');

/** Splits `text` into segments, and marks the first occurrence of each glossary term. */
export function splitAtTerms(text: string): TextSegment[] {
  const parts = text.split(TERM_PATTERN).filter(part => part !== '');
  const termIds = parts.map(part => TERM_IDS_BY_FORM.get(part.toLowerCase()));
  return parts.map((part, index) => {
    const termId = termIds[index];
    return {text: part, termId: termId && termIds.indexOf(termId) === index ? termId : null};
  });
}
