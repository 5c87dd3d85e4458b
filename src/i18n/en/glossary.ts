import type {TermId} from '../glossary/terms';

export const glossary: Record<TermId, {gloss: string; example: string}> = {
  acconto: {
    gloss:
      'An advance payment on this year’s tax or INPS, worked out from last year’s figures. There are usually two, in June and November.',
    example:
      'Last year’s tax was €1,000. This year you prepay €400 in June and €600 in November, or €500 each time if your activity has an ISA.',
  },
  addizionali: {
    gloss:
      'Surcharges on IRPEF that go to your region and your town. They do not apply under regime forfettario.',
    example: 'On €30,000 of taxable income, 1.73% regional and 0.8% municipal come to €759.',
  },
  agenziaEntrate: {
    gloss: 'Italy’s tax agency. It collects income tax and VAT, and runs the e-invoicing system.',
    example: 'Your e-invoices and F24 payments appear in your area of its website.',
  },
  ammortamento: {
    gloss:
      'Depreciation: the cost of equipment above €516.40 is deducted over several years, at half the rate in the first.',
    example: 'A €2,000 computer at 20% deducts €200 in the first year, then €400 a year.',
  },
  artigianiCommercianti: {
    gloss:
      'The INPS funds for craftspeople and traders. You pay a fixed contribution every quarter, even with no income, plus a share of income above the minimale.',
    example: 'In 2026 an artigiano pays €4,521.36 a year, plus 24% of income above €18,808.',
  },
  ateco: {
    gloss:
      'The code that classifies your activity. It is on your partita IVA certificate, and under regime forfettario it sets the share of your income that is taxed.',
    example: 'Software development is 62.10.00, with a coefficient of 67%.',
  },
  bollo: {
    gloss:
      'A €2 stamp duty on each invoice with more than €77.47 free of VAT. You pay it to the state, and you may charge it to your client.',
    example: 'A €100 forfettario invoice comes to €102 with the bollo.',
  },
  cassa: {
    gloss:
      'The pension fund of a regulated profession, which replaces INPS for its members. Daparte does not calculate these contributions.',
    example: 'Lawyers pay Cassa Forense; architects and engineers pay Inarcassa.',
  },
  cassettoPrevidenziale: {
    gloss:
      'Your personal area on the INPS website. It shows your contributions and your payment codes.',
    example:
      'Artigiani and commercianti find the codes for each year’s F24 there, usually from May.',
  },
  causale: {
    gloss:
      'The reason for a payment. On an F24 it is the short code that tells INPS which contribution you are paying.',
    example: 'PXX is gestione separata; AF is the fixed contribution of artigiani.',
  },
  codiceComune: {
    gloss:
      'The four-character code of a town. On the F24 it says who receives your addizionale comunale.',
    example: 'Milan is F205 and Rome is H501.',
  },
  codiceDestinatario: {
    gloss:
      'The 7-character address at which a business receives e-invoices. Ask your client for it.',
    example: 'A client without one gives you 0000000 and a PEC address.',
  },
  codiceFiscale: {
    gloss: 'The Italian tax ID: 16 characters for a person, 11 digits for a company.',
    example: 'Yours is printed on your Italian health card.',
  },
  codiceInps: {
    gloss: 'A 17-digit code that ties an F24 row to your position as an artigiano or commerciante.',
    example: 'Each quarterly payment has its own, listed in your Cassetto previdenziale.',
  },
  codiceRegione: {
    gloss:
      'The two-digit code of a region. On the F24 it says who receives your addizionale regionale.',
    example: 'Lombardy is 10 and Lazio is 08.',
  },
  codiceSede: {
    gloss:
      'The four-digit code of your local INPS office. Every INPS row of an F24 starts with it.',
    example: 'The main office of Milan is 4900.',
  },
  codiceTributo: {
    gloss: 'The four-digit code on an F24 row that says which tax you are paying.',
    example: '1792 is the saldo of the imposta sostitutiva.',
  },
  coefficiente: {
    gloss:
      'Under regime forfettario, the share of what you collect that counts as income. The rest stands in for your expenses.',
    example: 'At 78%, €10,000 collected counts as €7,800.',
  },
  commercialista: {
    gloss: 'A chartered accountant, who can file your returns and prepare your F24.',
    example: 'Each spring they ask for last year’s invoices, expenses and payments.',
  },
  compensazione: {
    gloss:
      'Using a tax credit to pay another row of the F24. Such an F24 must be filed through the Agenzia delle Entrate, even when its total is zero.',
    example: 'A €300 credit against a €1,000 acconto leaves €700 to pay.',
  },
  conservazione: {
    gloss:
      'The certified archiving that the law requires for e-invoices, for ten years. The Agenzia delle Entrate does it for free once you opt in.',
    example: 'Opt in on the Agenzia’s “Fatture e Corrispettivi” website.',
  },
  debitoCredito: {
    gloss:
      'The two amount columns of the F24: what you owe, and the credit that you use against it.',
    example: 'With €1,000 a debito and €300 a credito, you pay €700.',
  },
  detrazione: {
    gloss:
      'An allowance subtracted from IRPEF. The one for self-employed work shrinks as income grows, and ends at €50,000.',
    example: 'At €28,000 of income it takes €500 off your tax.',
  },
  dichiarazioneRedditi: {
    gloss: 'The yearly income tax return, filed by the end of October for the year before.',
    example: 'The return for 2026 is filed in autumn 2027, though its saldo is paid in June.',
  },
  dichiarazioneIva: {
    gloss:
      'The yearly VAT return, filed by 30 April for the year before. Regime forfettario is exempt.',
    example: 'It sums up the VAT you charged and recovered in all four quarters.',
  },
  erario: {
    gloss: 'The state treasury. It names the section of the F24 for national taxes.',
    example: 'Income tax, VAT and bollo go in this section.',
  },
  f24: {
    gloss:
      'The form for paying taxes and contributions. You fill it in online, at your bank or the Agenzia delle Entrate, with one row for each amount.',
    example: 'One row reads: codice tributo 1791, year 2026, €585.00.',
  },
  fatturaPa: {
    gloss:
      'The XML format of Italian e-invoices. That file is the legal invoice; a PDF is only a courtesy copy.',
    example: 'The file’s name ends in .xml, or .xml.p7m when it is signed.',
  },
  fattureCorrispettivi: {
    gloss:
      'The free portal of the Agenzia delle Entrate that lists the e-invoices you issued and received.',
    example: 'Sign in there to check an invoice’s outcome or to download its XML file.',
  },
  gestioneSeparata: {
    gloss:
      'The INPS fund for freelancers without a fund of their own. You pay a share of your income, with no fixed minimum.',
    example: 'On €7,800 of income, 26.07% is €2,033.',
  },
  impatriati: {
    gloss:
      'A tax relief for some people who move to Italy, which exempts part of their income from IRPEF. Daparte does not apply it.',
    example: 'If you have it, your real tax is lower than the estimate shown here.',
  },
  impostaSostitutiva: {
    gloss:
      'The single flat tax of regime forfettario: 15%, or 5% in the first five years of a new activity.',
    example: 'On a tax base of €7,800, 5% is €390.',
  },
  inail: {
    gloss:
      'The state insurance against accidents at work. Most artigiani pay it a yearly premium in February.',
    example: 'Add your premium to the calendar and it counts in your target.',
  },
  inps: {
    gloss:
      'Italy’s social security institute. What you pay it builds your pension, and lowers your taxable income in the year you pay.',
    example: 'For many freelancers INPS is a larger bill than the tax itself.',
  },
  irpef: {
    gloss:
      'Italy’s progressive income tax. Each slice of income has its own rate, from 23% to 43%.',
    example: 'On €20,000 of taxable income, 23% is €4,600 before the detrazione.',
  },
  isa: {
    gloss:
      'A tax reliability index that exists for most activities. If yours has one, your two tax acconti are equal, also under regime forfettario.',
    example: 'With an ISA, €1,000 of acconti splits €500 and €500 instead of €400 and €600.',
  },
  iva: {
    gloss:
      'Value added tax (VAT). You collect it for the state, and pay it over each quarter less the VAT on your purchases. Under regime forfettario you do not charge it.',
    example: 'You charged €220 and paid €40 on purchases, so you owe €180 plus 1% interest.',
  },
  lipe: {
    gloss:
      'The quarterly report of your VAT totals. It is a filing with nothing to pay, and regime forfettario is exempt.',
    example: 'The report for January to March is due by 31 May.',
  },
  mancataConsegna: {
    gloss:
      'SdI accepted the invoice but could not deliver it. It still counts as issued, and waits in the client’s area of the Agenzia delle Entrate website.',
    example: 'This is normal for private clients. Send them the PDF copy.',
  },
  massimale: {
    gloss: 'The yearly income above which no more INPS is due.',
    example: 'In 2026 it is €122,295.',
  },
  metodoPrevisionale: {
    gloss:
      'Paying acconti on the tax you expect this year instead of last year’s. If you end up paying too little, a penalty and interest apply to the shortfall.',
    example: 'Last year’s tax was €2,000 and you expect €1,200, so you prepay €1,200.',
  },
  minimale: {
    gloss:
      'The income that the fixed INPS contribution of artigiani and commercianti already covers.',
    example: 'In 2026 it is €18,808. On €20,000 of income, you pay extra INPS on €1,192.',
  },
  natura: {
    gloss: 'The code on an e-invoice that says why a line has no VAT. Daparte chooses it for you.',
    example: 'N2.2 marks an invoice under regime forfettario.',
  },
  notaDiCredito: {
    gloss:
      'A credit note: the document that cancels all or part of an invoice you have already issued.',
    example: 'You billed €1,000 instead of €800, so you issue one for €200.',
  },
  ordinario: {
    gloss:
      'The standard tax regime. You pay progressive IRPEF on income less real expenses, and you charge VAT.',
    example: 'With €50,000 collected and €10,000 of expenses, your income is €40,000.',
  },
  partitaIva: {
    gloss:
      'The 11-digit VAT number that lets you work for yourself in Italy. It goes on every invoice.',
    example: 'It is on the certificate you received when you registered.',
  },
  pec: {
    gloss:
      'Certified e-mail, with the legal value of a registered letter. A client can receive e-invoices there.',
    example: 'An address looks like company@pec.example.it.',
  },
  rateazione: {
    gloss:
      'Paying the June F24 in monthly instalments until December, with interest at 4% a year. On the F24 it is also the field that numbers each instalment.',
    example: '0206 means the second of six instalments; 0101 means a single payment.',
  },
  ravvedimento: {
    gloss:
      'Paying late on your own initiative, with a much smaller penalty plus interest. The sooner you pay, the less it costs.',
    example: '€1,000 paid 20 days late adds a €12.50 penalty and a little interest.',
  },
  forfettario: {
    gloss:
      'The flat-rate regime for up to €85,000 collected a year. One tax applies to a fixed share of your income. You charge no VAT, and expenses do not reduce the tax.',
    example: '€10,000 collected × 78% × 5% is €390 of tax, plus INPS.',
  },
  reverseCharge: {
    gloss:
      'When you buy a service from abroad without VAT, you owe the Italian VAT yourself, even under regime forfettario.',
    example: 'A €100 software subscription from Ireland means €22 of VAT to pay by F24.',
  },
  ritenuta: {
    gloss:
      'Tax that an Italian business client holds back from your fee, usually 20%, and pays for you. It counts toward your IRPEF, and never applies under regime forfettario.',
    example: 'On a €1,000 fee you receive €800 plus VAT, and €200 of your tax is already paid.',
  },
  rivalsa: {
    gloss:
      'An optional 4% that members of gestione separata may add to an invoice, toward their contributions. It counts as income.',
    example: 'A €1,000 fee becomes €1,040.',
  },
  saldo: {
    gloss:
      'The final payment for a year: what you owe for it, less the acconti you already paid. For tax and INPS it is due the following June.',
    example: 'The year’s tax is €1,500 and you prepaid €1,000, so the saldo is €500.',
  },
  sezioneTributiLocali: {
    gloss:
      'The section of the F24 for taxes that go to your town. IMU is the property tax, which Daparte does not cover.',
    example: 'The addizionale comunale goes in this section.',
  },
  sezioneRegioni: {
    gloss: 'The section of the F24 for taxes that go to your region.',
    example: 'The addizionale regionale goes in this section.',
  },
  sdi: {
    gloss:
      'SdI, the state system that checks every e-invoice and passes it to your client. An invoice that it rejects counts as never issued.',
    example: 'It usually answers within minutes, and at most in five days.',
  },
};
