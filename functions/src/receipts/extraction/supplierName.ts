/** Each pattern tolerates missing periods, and an l that was read as 1 or I. */
const LEGAL_FORMS = [
  {spelling: 'S.r.l.s.', pattern: /S[., ]*R[., ]*[L1I][., ]*S\b\.?/i},
  {spelling: 'S.r.l.', pattern: /(?:\bS[., ]*R[., ]*[L1I]|S\.?R\.?L)\b\.?/i},
  {spelling: 'S.p.A.', pattern: /(?:(?<!& )\bS[., ]*P[., ]*A|S\.P\.A)\b\.?/i},
  {spelling: 'S.n.c.', pattern: /(?:\bS[., ]*N[., ]*C|S\.?N\.?C)\b\.?/i},
  {spelling: 'S.a.s.', pattern: /(?:\bS[., ]*A[., ]*[S5]|S\.A\.S)\b\.?/i},
];

const LOWER_CASE_WORD_PATTERN = /^(?:e|ed|di|da|del|dei|della|delle|dello|degli|al|alla|per)$/i;

export function hasLegalForm(text: string): boolean {
  return LEGAL_FORMS.some(({pattern}) => pattern.test(text));
}

/** Leaves mixed-case words and acronyms without a vowel as printed. */
function capitalizeWord(word: string, offset: number): string {
  if (offset > 0 && LOWER_CASE_WORD_PATTERN.test(word)) {
    return word.toLowerCase();
  }
  const isUpperCaseWord = word === word.toUpperCase() && /[AEIOUY]/.test(word);
  return isUpperCaseWord ? word.charAt(0) + word.slice(1).toLowerCase() : word;
}

/** Tidies and corrects a name: `** BAR UER0NA SNC DI ROSSI` becomes `Bar Verona S.n.c.`. */
export function formatSupplierName(text: string): string {
  const legalForm = LEGAL_FORMS.find(({pattern}) => pattern.test(text));
  const name = (legalForm ? text.slice(0, text.search(legalForm.pattern)) : text)
    .replace(/(?<=[A-Z])0(?!\d)/g, 'O')
    .replace(/\bU(?=[AEI]\w\w)/g, 'V')
    .replace(/\bl(?=[mnrs]|t[^d])/g, 'I')
    .replace(/["*#=_~]/g, ' ')
    .replace(/^[^\p{L}\d]+|[\s,:;-]+$/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/\p{L}+/gu, capitalizeWord);
  return legalForm ? `${name} ${legalForm.spelling}` : name;
}
