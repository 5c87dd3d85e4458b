import type {rules as english} from '../en/breakdownRules';

export const rules: typeof english = {
  coefficient: {
    title: 'La quota tassata',
    explanation:
      'Nel regime forfettario conta come reddito una quota fissa degli incassi: il coefficiente di redditività, che dipende dal codice ATECO. Il resto vale come costo, qualunque sia la spesa reale.',
  },
  substituteTax: {
    title: 'Un’imposta unica',
    explanation:
      'L’imposta sostitutiva prende il posto di IRPEF e addizionali. È il 15% del reddito, tolti i contributi INPS versati nell’anno. Una nuova attività con i requisiti paga il 5% nel primo anno e nei quattro successivi.',
  },
  deductibleCosts: {
    title: 'Quali costi contano',
    explanation:
      'I costi dell’attività riducono il reddito nell’anno in cui li paghi. Quelli a uso anche personale, come auto, telefono e pasti, contano in parte, e alcuni hanno un tetto. I beni più costosi si deducono in più anni con l’ammortamento.',
  },
  irpefBrackets: {
    title: 'L’imposta a scaglioni',
    explanation:
      'L’IRPEF ha tre aliquote. Ognuna si applica solo alla parte di imponibile che rientra nel suo scaglione: passare a quello superiore non aumenta l’imposta sulla parte sotto.',
  },
  detrazione: {
    title: 'Uno sconto sui redditi più bassi',
    explanation:
      'Chi lavora in proprio ha una detrazione, che si sottrae direttamente dall’IRPEF. Cala al crescere del reddito e si calcola sul reddito prima di dedurre i contributi INPS.',
  },
  addizionali: {
    title: 'Le imposte locali',
    explanation:
      'Regione e Comune aggiungono ciascuno un’aliquota sull’imponibile IRPEF. Le addizionali sono dovute solo se lo è l’IRPEF, e una parte di quella comunale si versa in acconto. Puoi impostare le due aliquote nel profilo fiscale.',
  },
  gestioneSeparata: {
    title: 'I contributi per la pensione',
    explanation:
      'Nella gestione separata versi all’INPS una percentuale del reddito, fino al massimale. Non c’è una quota fissa: senza reddito non paghi nulla. L’aliquota è più bassa se hai una pensione o un’altra copertura previdenziale.',
  },
  artigianiCommercianti: {
    title: 'Una parte fissa e una variabile',
    explanation:
      'Artigiani e commercianti versano all’INPS un importo fisso sul minimale, in quattro rate, anche senza reddito. Sul reddito che lo supera pagano una percentuale, fino al massimale. Nel primo anno contano solo i mesi di attività.',
  },
  inpsReduction: {
    title: 'I contributi ridotti',
    explanation:
      'Artigiani e commercianti possono chiedere all’INPS una riduzione: del 35% nel regime forfettario, oppure del 50% per i pensionati oltre i 65 anni e per 36 mesi dopo una prima iscrizione nel 2025. Versando meno matura anche una pensione più bassa.',
  },
  taxAcconti: {
    title: 'Le imposte in anticipo',
    explanation:
      'Ogni anno anticipi un importo pari all’imposta dell’anno prima, tolte le ritenute. Gli acconti scadono in estate e a novembre, divisi 40/60, oppure 50/50 se l’attività ha un ISA. Un importo piccolo si versa tutto a novembre, uno minimo non si versa.',
  },
  inpsAcconti: {
    title: 'I contributi in anticipo',
    explanation:
      'I contributi INPS si anticipano in due acconti uguali, sul reddito dell’anno prima con le aliquote di quest’anno. Ognuno è il 40% nella gestione separata e il 50% della parte variabile per artigiani e commercianti.',
  },
  saldo: {
    title: 'La chiusura dell’anno',
    explanation:
      'Il saldo è quanto resta di imposte e INPS di un anno dopo acconti e ritenute, e scade l’estate successiva. È diverso dalla stima se è troppo piccolo per essere versato, se ne hai già pagato una parte o se l’importo viene dal commercialista.',
  },
  instalments: {
    title: 'Pagare mese per mese',
    explanation:
      'Con la rateazione, saldo e primo acconto si dividono in rate mensili uguali che finiscono entro il 16 dicembre. Dalla seconda rata si aggiungono interessi del 4% annuo.',
  },
  credits: {
    title: 'Quando hai pagato troppo',
    explanation:
      'Acconti o ritenute oltre l’imposta dell’anno diventano un credito l’estate successiva, che riduce i prossimi F24 in compensazione. Per usare più di 5.000 € di un credito serve il visto di conformità, quindi Daparte si ferma lì.',
  },
  quarterlyVat: {
    title: 'L’IVA, trimestre per trimestre',
    explanation:
      'Ogni trimestre versi l’IVA delle fatture emesse, incassate o no, meno quella detraibile sugli acquisti, più l’1% di interessi. Un credito, o un piccolo importo a inizio anno, passa al trimestre successivo.',
  },
  vatAcconto: {
    title: 'L’IVA in anticipo',
    explanation:
      'Il 27 dicembre anticipi l’88% dell’IVA del quarto trimestre dell’anno prima, salvo importi minimi. Questo acconto si sottrae dal versamento del quarto trimestre, a marzo.',
  },
  ravvedimento: {
    title: 'Rimediare a un ritardo',
    explanation:
      'Con il ravvedimento operoso versi di tua iniziativa un’imposta scaduta, con una sanzione ridotta e gli interessi legali giornalieri. Prima paghi, più bassa è la sanzione.',
  },
};
