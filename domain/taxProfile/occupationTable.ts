export type OccupationRow = [
  id: string,
  englishName: string,
  italianName: string,
  atecoCode: string,
  coefficient: number,
];

export const SEPARATA_OCCUPATIONS: OccupationRow[] = [
  ['softwareDeveloper', 'Software developer', 'Sviluppatore software', '62.10.00', 0.67],
  ['itConsultant', 'IT consultant', 'Consulente informatico', '62.20.10', 0.67],
  ['businessConsultant', 'Business consultant', 'Consulente aziendale', '70.20.09', 0.78],
  ['marketingConsultant', 'Marketing, social media', 'Marketing, social media', '73.11.02', 0.78],
  ['copywriter', 'Copywriter', 'Copywriter', '73.11.01', 0.78],
  ['contentCreator', 'Influencer, creator', 'Influencer, creator', '73.11.03', 0.78],
  ['publicRelations', 'PR consultant', 'Consulente di comunicazione', '73.30.09', 0.78],
  ['marketResearcher', 'Market researcher', 'Analista di mercato', '73.20.00', 0.78],
  ['graphicDesigner', 'Graphic designer', 'Grafico', '74.12.09', 0.78],
  ['webDesigner', 'Web or UX designer', 'Web o UX designer', '74.12.01', 0.78],
  ['productDesigner', 'Product designer', 'Designer industriale', '74.11.10', 0.78],
  ['fashionDesigner', 'Fashion designer', 'Stilista', '74.11.20', 0.78],
  ['interiorDesigner', 'Interior designer', 'Designer di interni', '74.13.00', 0.78],
  ['draughtsperson', 'Technical drafter', 'Disegnatore tecnico', '74.14.01', 0.78],
  ['translator', 'Translator, interpreter', 'Traduttore, interprete', '74.30.00', 0.78],
  ['photographer', 'Photographer', 'Fotografo', '74.20.19', 0.78],
  ['videoMaker', 'Video maker', 'Videomaker', '59.11.00', 0.67],
  ['writer', 'Writer, composer', 'Scrittore, compositore', '90.11.09', 0.67],
  ['artist', 'Visual artist', 'Artista, pittore', '90.12.00', 0.67],
  ['actor', 'Actor', 'Attore', '90.20.01', 0.67],
  ['musician', 'Musician, performer', 'Musicista, performer', '90.20.09', 0.67],
  ['languageTeacher', 'Language teacher', 'Insegnante di lingue', '85.59.10', 0.78],
  ['corporateTrainer', 'Corporate trainer', 'Formatore', '85.59.20', 0.78],
  ['privateTutor', 'Private tutor', 'Insegnante privato', '85.59.99', 0.78],
  ['sportsInstructor', 'Personal trainer', 'Istruttore sportivo', '85.51.09', 0.78],
  ['researcher', 'Scientific researcher', 'Ricercatore', '72.10.29', 0.78],
  ['safetyConsultant', 'Safety consultant', 'Consulente per la sicurezza', '74.99.21', 0.78],
  ['tourGuide', 'Tour guide', 'Guida turistica', '79.90.01', 0.67],
  ['physiotherapist', 'Physiotherapist', 'Fisioterapista', '86.95.00', 0.78],
  ['speechTherapist', 'Speech therapist', 'Logopedista', '86.99.09', 0.78],
  ['dietitian', 'Dietitian', 'Dietista', '86.99.09', 0.78],
];

export const ARTIGIANO_OCCUPATIONS: OccupationRow[] = [
  ['electrician', 'Electrician', 'Elettricista', '43.21.01', 0.86],
  ['plumber', 'Plumber', 'Idraulico', '43.22.05', 0.86],
  ['bricklayer', 'Builder, bricklayer', 'Muratore', '43.91.00', 0.86],
  ['housePainter', 'House painter', 'Imbianchino', '43.34.01', 0.86],
  ['furnitureMaker', 'Furniture maker', 'Falegname mobiliere', '31.00.31', 0.67],
  ['gardener', 'Gardener', 'Giardiniere', '81.30.00', 0.67],
  ['cleaner', 'Cleaner', 'Impresa di pulizie', '81.21.00', 0.67],
  ['hairdresser', 'Hairdresser, barber', 'Parrucchiere, barbiere', '96.21.00', 0.67],
  ['beautician', 'Beautician', 'Estetista', '96.22.09', 0.67],
  ['tattooArtist', 'Tattoo artist', 'Tatuatore', '96.99.91', 0.67],
  ['tailor', 'Tailor', 'Sarto', '14.21.20', 0.67],
  ['carMechanic', 'Car mechanic', 'Meccanico', '95.31.10', 0.4],
  ['computerRepairer', 'Computer repairer', 'Tecnico di computer', '95.10.10', 0.67],
  ['baker', 'Baker', 'Panettiere', '10.71.10', 0.4],
  ['taxiDriver', 'Taxi driver', 'Tassista', '49.33.10', 0.67],
];

export const COMMERCIANTE_OCCUPATIONS: OccupationRow[] = [
  ['salesAgent', 'Sales agent', 'Agente di commercio', '46.19.00', 0.62],
  ['estateAgent', 'Estate agent', 'Agente immobiliare', '68.31.00', 0.86],
  ['insuranceAgent', 'Insurance agent', 'Agente assicurativo', '66.22.00', 0.78],
  ['clothingRetailer', 'Clothing shop', 'Negozio di abbigliamento', '47.71.10', 0.4],
  ['grocer', 'Grocery shop', 'Negozio di alimentari', '47.11.02', 0.4],
  ['holidayRentalHost', 'Holiday rental host', 'Affittacamere, case vacanza', '55.20.42', 0.4],
  ['restaurateur', 'Restaurant owner', 'Ristoratore', '56.11.11', 0.4],
];

/** Other words, in either language, by which users search for an occupation. */
export const KEYWORDS_BY_ID: Record<string, string> = {
  softwareDeveloper: 'programmer programmatore programmatrice sviluppatrice web app',
  businessConsultant: 'management consulting consulenza project manager',
  marketingConsultant: 'consultant consulente manager digital seo',
  contentCreator: 'content youtuber streamer',
  graphicDesigner: 'grafica',
  webDesigner: 'ui',
  translator: 'translation traduttrice traduzioni',
  photographer: 'photography fotografa fotografia',
  videoMaker: 'videographer filmmaker',
  writer: 'author autore scrittrice',
  artist: 'painter pittrice',
  actor: 'actress attrice',
  musician: 'singer cantante',
  languageTeacher: 'english inglese',
  corporateTrainer: 'formatrice formazione',
  privateTutor: 'teacher ripetizioni',
  sportsInstructor: 'fitness instructor istruttrice',
  cleaner: 'cleaning',
  hairdresser: 'parrucchiera',
  tailor: 'dressmaker sarta',
  estateAgent: 'real estate realtor',
  holidayRentalHost: 'vacation',
};

/** Occupations for which no ISA index is known. The user confirms the preset either way. */
export const IDS_WITHOUT_ISA = [
  'writer',
  'artist',
  'musician',
  'languageTeacher',
  'corporateTrainer',
  'privateTutor',
  'researcher',
  'tattooArtist',
];

export const HEALTH_SERVICE_IDS = ['physiotherapist', 'speechTherapist', 'dietitian'];
