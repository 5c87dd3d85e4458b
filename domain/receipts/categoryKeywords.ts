import type {ExpenseCategory} from '../transactions/categories';

/**
 * Trades and well-known suppliers, matched against the words of a name joined by single spaces.
 * The first match wins, so "Uber Eats" is a meal and not travel.
 */
export const CATEGORY_PATTERNS: [ExpenseCategory, RegExp][] = [
  [
    'meals',
    /\b(bar|caffe|caffetteria|cafe|ristorante|ristorazione|restaurant|pizzeria|trattoria|osteria|locanda|bistrot|pub|pasticceria|gelateria|sushi|autogrill|chef express|mcdonalds?|burger king|deliveroo|glovo|just eat|uber eats)\b/,
  ],
  ['meals', /\b(hotel|albergo|agriturismo|gasthof|airbnb|booking com)\b/],
  [
    'travel',
    /\b(trenitalia|trenord|italo treno|ntv|taxi|radiotaxi|uber|freenow|flixbus|ryanair|easyjet|wizz air|lufthansa|airways|airlines|atac|atm milano)\b/,
  ],
  ['vehicleHire', /\b(autonoleggio|hertz|europcar|sixt|locauto|leasys|arval)\b/],
  [
    'vehicle',
    /\b(eni(?! plenitude| gas)|enilive|agip|q8|esso|tamoil|carburanti|stazione servizio|autostrade|telepass|parcheggio|parking|easypark|autofficina|gommista|autolavaggio)\b/,
  ],
  ['phone', /\b(tim|telecom|vodafone|windtre|wind tre|iliad|fastweb|postemobile|eolo)\b/],
  ['marketing', /\b(google ads|facebook|facebk|linkedin|mailchimp|vistaprint|tipografia)\b/],
  [
    'software',
    /\b(software|hosting|adobe|microsoft|github|jetbrains|figma|notion|slack|zoom|dropbox|canva|aruba|aws|amazon web services|google (cloud|workspace))\b/,
  ],
  ['equipment', /\b(unieuro|media ?world|euronics|trony|comet|apple store|elettronica|ikea)\b/],
  ['materials', /\b(ferramenta|colorificio|leroy merlin|brico|bricocenter|tecnomat|obi|wurth)\b/],
  ['workspace', /\b(coworking|regus|wework|talent garden)\b/],
  ['professionalFees', /\b(commercialista|notaio|avvocato|studio (legale|notarile|tributario))\b/],
  ['training', /\b(formazione|libreria|feltrinelli|hoepli|udemy|coursera)\b/],
  ['insurance', /\b(assicurazion[ei]|allianz|unipol|unipolsai|axa|generali italia)\b/],
  ['bankFees', /\b(commission[ei]|canone conto|tenuta conto)\b/],
  ['general', /\b(cartoleria|copisteria|buffetti|poste italiane)\b/],
  ['nonDeductible', /\b(farmacia|parafarmacia|apotheke)\b/],
];
