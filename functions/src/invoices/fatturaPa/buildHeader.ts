import type {ClientDetails} from '../../../../domain/invoices/client';
import {getTaxNumber} from '../../../../domain/invoices/clients';
import type {IssuerSnapshot} from '../../../../domain/invoices/issuer';
import {toLatinText} from '../../../../domain/invoices/latinText';
import {MAX_STREET_LENGTH} from '../../../../domain/invoices/partyShapes';
import type {ResolvedInvoice} from '../../../../domain/invoices/resolveInvoice';
import {getRouting} from '../../../../domain/invoices/routing';

export const TRANSMISSION_FORMAT = 'FPR12';
const REGIME_CODES = {forfettario: 'RF19', ordinario: 'RF01'};
const FOREIGN_POSTAL_CODE = '00000';
const UNKNOWN_FOREIGN_TAX_NUMBER = '99999999999';

export interface TransmissionIds {
  transmitterId: string;
  transmissionId: string;
}

function buildPersonName(person: ClientDetails | IssuerSnapshot) {
  return {Nome: toLatinText(person.firstName), Cognome: toLatinText(person.lastName)};
}

function buildItalianAddress(party: ClientDetails | IssuerSnapshot) {
  return {
    Indirizzo: toLatinText(party.street),
    CAP: party.postalCode,
    Comune: toLatinText(party.city),
    Provincia: party.province || undefined,
    Nazione: 'IT',
  };
}

/** `CAP` accepts only Italian codes, so the real one follows the street where it fits. */
function buildForeignAddress({street, postalCode, city, country}: ClientDetails) {
  const fullStreet = toLatinText([street, postalCode].filter(Boolean).join(', '));
  return {
    Indirizzo: fullStreet.length <= MAX_STREET_LENGTH ? fullStreet : toLatinText(street),
    CAP: FOREIGN_POSTAL_CODE,
    Comune: toLatinText(city),
    Nazione: country,
  };
}

function buildClientIdentifiers(client: ClientDetails) {
  if (client.country !== 'IT') {
    const taxNumber = getTaxNumber(client) || UNKNOWN_FOREIGN_TAX_NUMBER;
    return {IdFiscaleIVA: {IdPaese: client.country, IdCodice: taxNumber}};
  }
  if (client.type === 'person') {
    return {CodiceFiscale: client.vatOrCf};
  }
  return {
    IdFiscaleIVA: client.vatOrCf ? {IdPaese: 'IT', IdCodice: client.vatOrCf} : undefined,
    CodiceFiscale: client.codiceFiscale || undefined,
  };
}

export function buildHeader({issuer, client}: ResolvedInvoice, transmission: TransmissionIds) {
  const routing = getRouting(client);
  return {
    DatiTrasmissione: {
      IdTrasmittente: {IdPaese: 'IT', IdCodice: transmission.transmitterId},
      ProgressivoInvio: transmission.transmissionId,
      FormatoTrasmissione: TRANSMISSION_FORMAT,
      CodiceDestinatario: routing.sdiCode,
      PECDestinatario: routing.pec ?? undefined,
    },
    CedentePrestatore: {
      DatiAnagrafici: {
        IdFiscaleIVA: {IdPaese: 'IT', IdCodice: issuer.partitaIva},
        CodiceFiscale: issuer.codiceFiscale,
        Anagrafica: buildPersonName(issuer),
        RegimeFiscale: REGIME_CODES[issuer.regime],
      },
      Sede: buildItalianAddress(issuer),
    },
    CessionarioCommittente: {
      DatiAnagrafici: {
        ...buildClientIdentifiers(client),
        Anagrafica:
          client.type === 'person'
            ? buildPersonName(client)
            : {Denominazione: toLatinText(client.name)},
      },
      Sede: client.country === 'IT' ? buildItalianAddress(client) : buildForeignAddress(client),
    },
  };
}
