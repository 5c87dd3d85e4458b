import type {glossary as english} from '../en/glossary';

export const glossary: typeof english = {
  acconto: {
    gloss:
      'Un anticipo sulle imposte o sui contributi INPS di quest’anno, calcolato sui dati dell’anno scorso. Di solito sono due, a giugno e a novembre.',
    example:
      'L’imposta dell’anno scorso era 1.000 €. Quest’anno anticipi 400 € a giugno e 600 € a novembre, oppure 500 € e 500 € se l’attività ha un ISA.',
  },
  addizionali: {
    gloss:
      'Imposte che si aggiungono all’IRPEF e vanno alla regione e al comune. Non si applicano nel regime forfettario.',
    example: 'Su 30.000 € di imponibile, l’1,73% regionale e lo 0,8% comunale fanno 759 €.',
  },
  agenziaEntrate: {
    gloss: 'L’ente che riscuote imposte e IVA e gestisce la fatturazione elettronica.',
    example: 'Nell’area riservata del suo sito trovi le tue fatture elettroniche e gli F24 pagati.',
  },
  ammortamento: {
    gloss: 'Il costo di un bene sopra 516,40 € si deduce in più anni, con metà aliquota nel primo.',
    example: 'Un computer da 2.000 € al 20% deduce 200 € il primo anno, poi 400 € l’anno.',
  },
  artigianiCommercianti: {
    gloss:
      'Le gestioni INPS di chi fa artigianato o commercio. Paghi un contributo fisso ogni trimestre, anche senza reddito, più una quota del reddito oltre il minimale.',
    example: 'Nel 2026 un artigiano paga 4.521,36 € l’anno, più il 24% del reddito oltre 18.808 €.',
  },
  ateco: {
    gloss:
      'Il codice che classifica la tua attività. Lo trovi sul certificato di partita IVA e nel regime forfettario decide quanta parte degli incassi è tassata.',
    example: 'Lo sviluppo di software è 62.10.00, con un coefficiente del 67%.',
  },
  bollo: {
    gloss:
      'Un’imposta di 2 € su ogni fattura con più di 77,47 € senza IVA. La versi tu allo Stato e puoi addebitarla al cliente.',
    example: 'Una fattura forfettaria di 100 € diventa di 102 € con il bollo.',
  },
  cassa: {
    gloss:
      'L’ente di previdenza di una professione con albo, che per i suoi iscritti sostituisce l’INPS. Daparte non calcola questi contributi.',
    example: 'Gli avvocati versano a Cassa Forense, architetti e ingegneri a Inarcassa.',
  },
  cassettoPrevidenziale: {
    gloss:
      'La tua area personale sul sito INPS. Mostra i contributi versati e i codici per pagare.',
    example:
      'Artigiani e commercianti ci trovano i codici per gli F24 dell’anno, di solito da maggio.',
  },
  causale: {
    gloss:
      'Il motivo di un pagamento. Nell’F24 è la sigla che dice all’INPS quale contributo stai versando.',
    example: 'PXX indica la gestione separata, AF il contributo fisso degli artigiani.',
  },
  codiceComune: {
    gloss:
      'Il codice catastale di quattro caratteri del comune. Nell’F24 indica a chi va l’addizionale comunale.',
    example: 'Milano è F205, Roma è H501.',
  },
  codiceDestinatario: {
    gloss:
      'L’indirizzo di 7 caratteri a cui un’impresa riceve le fatture elettroniche. Chiedilo al cliente.',
    example: 'Un cliente che non lo ha ti dà 0000000 e un indirizzo PEC.',
  },
  codiceFiscale: {
    gloss:
      'Il codice che identifica ogni contribuente: 16 caratteri per una persona, 11 cifre per una società.',
    example: 'Il tuo è stampato sulla tessera sanitaria.',
  },
  codiceInps: {
    gloss:
      'Un codice di 17 cifre che collega una riga dell’F24 alla tua posizione di artigiano o commerciante.',
    example: 'Ogni rata trimestrale ha il suo, che trovi nel Cassetto previdenziale.',
  },
  codiceRegione: {
    gloss:
      'Il codice di due cifre della regione. Nell’F24 indica a chi va l’addizionale regionale.',
    example: 'La Lombardia è 10, il Lazio è 08.',
  },
  codiceSede: {
    gloss: 'Il codice di quattro cifre della tua sede INPS. Apre ogni riga INPS dell’F24.',
    example: 'La sede di Milano è 4900.',
  },
  codiceTributo: {
    gloss: 'Il codice di quattro cifre che in una riga dell’F24 indica quale imposta stai pagando.',
    example: '1792 è il saldo dell’imposta sostitutiva.',
  },
  coefficiente: {
    gloss:
      'Nel regime forfettario, la parte degli incassi che conta come reddito. Il resto vale come spesa.',
    example: 'Al 78%, 10.000 € incassati contano come 7.800 €.',
  },
  commercialista: {
    gloss: 'Il professionista che può presentare le tue dichiarazioni e preparare gli F24.',
    example: 'Ogni primavera ti chiede fatture, spese e versamenti dell’anno prima.',
  },
  compensazione: {
    gloss:
      'L’uso di un credito per pagare un’altra riga dell’F24. Va presentato con i servizi dell’Agenzia delle Entrate, anche se il totale è zero.',
    example: 'Un credito di 300 € su un acconto di 1.000 € lascia 700 € da pagare.',
  },
  conservazione: {
    gloss:
      'L’archiviazione a norma delle fatture elettroniche, obbligatoria per dieci anni. L’Agenzia delle Entrate la offre gratis a chi aderisce.',
    example: 'Puoi aderire dal portale “Fatture e Corrispettivi”.',
  },
  debitoCredito: {
    gloss:
      'Le due colonne degli importi nell’F24: quanto devi e il credito che usi in compensazione.',
    example: 'Con 1.000 € a debito e 300 € a credito versi 700 €.',
  },
  detrazione: {
    gloss:
      'Una somma che si sottrae dall’IRPEF. Quella per lavoro autonomo cala al crescere del reddito e si azzera a 50.000 €.',
    example: 'Con 28.000 € di reddito riduce l’imposta di 500 €.',
  },
  dichiarazioneRedditi: {
    gloss:
      'La dichiarazione annuale dei redditi, da inviare entro fine ottobre per l’anno precedente.',
    example: 'Quella per il 2026 si invia nell’autunno 2027, ma il saldo si paga a giugno.',
  },
  dichiarazioneIva: {
    gloss:
      'La dichiarazione annuale dell’IVA, da inviare entro il 30 aprile per l’anno precedente. I forfettari ne sono esonerati.',
    example: 'Riepiloga l’IVA addebitata e detratta nei quattro trimestri.',
  },
  erario: {
    gloss: 'Le casse dello Stato. Dà il nome alla sezione dell’F24 per le imposte statali.',
    example: 'Imposte sul reddito, IVA e bollo vanno in questa sezione.',
  },
  f24: {
    gloss:
      'Il modello per pagare imposte e contributi. Si compila online, in banca o sul sito dell’Agenzia delle Entrate, con una riga per ogni importo.',
    example: 'Una riga: codice tributo 1791, anno 2026, 585,00 €.',
  },
  fatturaPa: {
    gloss:
      'Il formato XML della fattura elettronica. La fattura vera è quel file: il PDF è solo una copia di cortesia.',
    example: 'Il nome del file finisce con .xml, o con .xml.p7m se è firmato.',
  },
  fattureCorrispettivi: {
    gloss:
      'Il portale gratuito dell’Agenzia delle Entrate con le fatture elettroniche emesse e ricevute.',
    example: 'Lì controlli l’esito di una fattura o ne scarichi il file XML.',
  },
  gestioneSeparata: {
    gloss:
      'La gestione INPS dei professionisti senza una propria cassa. Paghi una quota del reddito, senza minimo fisso.',
    example: 'Su 7.800 € di reddito, il 26,07% è 2.033 €.',
  },
  impatriati: {
    gloss:
      'Un’agevolazione per chi si trasferisce in Italia, che esenta dall’IRPEF una parte del reddito. Daparte non la applica.',
    example: 'Se ne hai diritto, le imposte reali sono più basse della stima.',
  },
  impostaSostitutiva: {
    gloss:
      'L’unica imposta del regime forfettario: 15%, oppure 5% nei primi cinque anni di una nuova attività.',
    example: 'Su un imponibile di 7.800 €, il 5% è 390 €.',
  },
  inail: {
    gloss:
      'L’assicurazione pubblica contro gli infortuni sul lavoro. Quasi tutti gli artigiani pagano un premio annuale a febbraio.',
    example: 'Aggiungi il premio al calendario e rientra nel tuo obiettivo.',
  },
  inps: {
    gloss:
      'L’ente di previdenza pubblica. I contributi formano la tua pensione e riducono l’imponibile nell’anno in cui li paghi.',
    example: 'Per molti professionisti l’INPS pesa più dell’imposta.',
  },
  irpef: {
    gloss: 'L’imposta progressiva sul reddito. Ogni scaglione ha la sua aliquota, dal 23% al 43%.',
    example: 'Su 20.000 € di imponibile, il 23% è 4.600 € prima della detrazione.',
  },
  isa: {
    gloss:
      'L’indice sintetico di affidabilità, previsto per la maggior parte delle attività. Se la tua ne ha uno, i due acconti sono uguali, anche nel regime forfettario.',
    example: 'Con un ISA, 1.000 € di acconti si dividono in 500 € e 500 € anziché 400 € e 600 €.',
  },
  iva: {
    gloss:
      'L’imposta sul valore aggiunto. La incassi per lo Stato e la versi ogni trimestre, tolta quella sugli acquisti. Nel regime forfettario non la addebiti.',
    example:
      'Hai addebitato 220 € e pagato 40 € sugli acquisti: versi 180 € più l’1% di interessi.',
  },
  lipe: {
    gloss:
      'La comunicazione trimestrale delle liquidazioni IVA. Non c’è nulla da pagare e i forfettari ne sono esonerati.',
    example: 'Quella del primo trimestre va inviata entro il 31 maggio.',
  },
  mancataConsegna: {
    gloss:
      'Lo SdI ha accettato la fattura ma non è riuscito a recapitarla. È comunque emessa e il cliente la trova nella sua area riservata.',
    example: 'È normale con i clienti privati. Invia loro la copia in PDF.',
  },
  massimale: {
    gloss: 'Il reddito annuo oltre il quale non si versano altri contributi INPS.',
    example: 'Nel 2026 è 122.295 €.',
  },
  metodoPrevisionale: {
    gloss:
      'Il calcolo degli acconti sull’imposta prevista per quest’anno anziché su quella dell’anno scorso. Se versi troppo poco, sulla differenza paghi sanzione e interessi.',
    example: 'L’anno scorso l’imposta era 2.000 € e ne prevedi 1.200: anticipi 1.200 €.',
  },
  minimale: {
    gloss: 'Il reddito già coperto dal contributo fisso INPS di artigiani e commercianti.',
    example: 'Nel 2026 è 18.808 €. Con 20.000 € di reddito versi altri contributi su 1.192 €.',
  },
  natura: {
    gloss:
      'Il codice che in fattura spiega perché una riga è senza IVA. Daparte lo sceglie per te.',
    example: 'N2.2 indica una fattura in regime forfettario.',
  },
  notaDiCredito: {
    gloss: 'Il documento che annulla in tutto o in parte una fattura già emessa.',
    example: 'Hai fatturato 1.000 € invece di 800: ne emetti una da 200 €.',
  },
  ordinario: {
    gloss:
      'Il regime normale. Paghi l’IRPEF progressiva su incassi meno spese reali e addebiti l’IVA.',
    example: 'Con 50.000 € di incassi e 10.000 € di spese, il reddito è 40.000 €.',
  },
  partitaIva: {
    gloss: 'Il numero di 11 cifre che identifica chi lavora in proprio. Va su ogni fattura.',
    example: 'Lo trovi sul certificato ricevuto all’apertura.',
  },
  pec: {
    gloss:
      'La posta elettronica certificata, che vale come una raccomandata. Un cliente può riceverci le fatture elettroniche.',
    example: 'Un indirizzo ha la forma azienda@pec.example.it.',
  },
  rateazione: {
    gloss:
      'Il pagamento dell’F24 di giugno in rate mensili fino a dicembre, con interessi del 4% annuo. Nell’F24 è anche il campo che numera la rata.',
    example: '0206 indica la seconda di sei rate, 0101 un pagamento unico.',
  },
  ravvedimento: {
    gloss:
      'Il pagamento spontaneo in ritardo, con una sanzione molto ridotta più gli interessi. Prima paghi, meno costa.',
    example:
      'Su 1.000 € pagati con 20 giorni di ritardo aggiungi 12,50 € di sanzione e pochi interessi.',
  },
  forfettario: {
    gloss:
      'Il regime agevolato fino a 85.000 € di incassi l’anno. Paghi una sola imposta su una quota fissa degli incassi, non addebiti l’IVA e le spese non riducono l’imposta.',
    example: '10.000 € incassati × 78% × 5% fanno 390 € di imposta, più l’INPS.',
  },
  reverseCharge: {
    gloss:
      'Quando compri un servizio dall’estero senza IVA, l’IVA italiana la devi tu, anche nel regime forfettario.',
    example: 'Un abbonamento software irlandese da 100 € comporta 22 € di IVA da versare con F24.',
  },
  ritenuta: {
    gloss:
      'La parte del compenso, di solito il 20%, che un cliente con partita IVA trattiene e versa per te. Si scala dall’IRPEF e non si applica ai forfettari.',
    example: 'Su un compenso di 1.000 € ricevi 800 € più IVA, e 200 € di imposta sono già pagati.',
  },
  rivalsa: {
    gloss:
      'Il 4% facoltativo che gli iscritti alla gestione separata possono aggiungere in fattura per i contributi. Conta come incasso.',
    example: 'Un compenso di 1.000 € diventa 1.040 €.',
  },
  saldo: {
    gloss:
      'Il conguaglio di un anno: quanto devi, meno gli acconti già versati. Per imposte e INPS si paga a giugno dell’anno dopo.',
    example: 'L’imposta dell’anno è 1.500 € e ne hai anticipati 1.000: il saldo è 500 €.',
  },
  sezioneTributiLocali: {
    gloss:
      'La sezione dell’F24 per i tributi del comune. L’IMU è l’imposta sugli immobili, che Daparte non calcola.',
    example: 'L’addizionale comunale va in questa sezione.',
  },
  sezioneRegioni: {
    gloss: 'La sezione dell’F24 per i tributi della regione.',
    example: 'L’addizionale regionale va in questa sezione.',
  },
  sdi: {
    gloss:
      'Lo SdI, il sistema pubblico che controlla ogni fattura elettronica e la recapita al cliente. Una fattura scartata vale come mai emessa.',
    example: 'Di solito risponde in pochi minuti, al massimo in cinque giorni.',
  },
};
