/** The legal source of each rule that a calculation step can point to. */
export const RULE_SOURCES = {
  coefficient: 'L. 190/2014, art. 1, c. 64',
  substituteTax: 'L. 190/2014, art. 1, c. 64–65',
  deductibleCosts: 'TUIR, artt. 54–54-septies, 164',
  irpefBrackets: 'TUIR, art. 11',
  detrazione: 'TUIR, art. 13, c. 5',
  addizionali: 'D.Lgs. 446/1997, art. 50; D.Lgs. 360/1998, art. 1',
  gestioneSeparata: 'L. 335/1995, art. 2, c. 26',
  artigianiCommercianti: 'L. 233/1990, art. 1',
  inpsReduction: 'L. 190/2014, art. 1, c. 77; L. 207/2024, art. 1, c. 186; L. 449/1997, art. 59',
  taxAcconti: 'D.Lgs. 33/2025, art. 72; D.P.R. 435/2001, art. 17',
  inpsAcconti: 'Istruzioni Redditi PF, fascicolo 2',
  saldo: 'Istruzioni Redditi PF, fascicolo 1',
  instalments: 'D.Lgs. 241/1997, art. 20',
  credits: 'D.Lgs. 241/1997, art. 17',
  quarterlyVat: 'D.P.R. 542/1999, art. 7',
  vatAcconto: 'L. 405/1990, art. 6',
  ravvedimento: 'D.Lgs. 472/1997, art. 13',
};

export type Rule = keyof typeof RULE_SOURCES;
