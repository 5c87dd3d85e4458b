import {OctetString} from 'asn1js';
import {zipSync} from 'fflate';
import {ContentInfo, EncapsulatedContentInfo, SignedData} from 'pkijs';
import {escapeMarkup} from '../../domain/text/escapeMarkup';

const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function buildZip(contentByName: Record<string, string | Buffer>): Buffer {
  const entries = Object.entries(contentByName).map(([name, content]) => [
    name,
    new Uint8Array(Buffer.from(content)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

/** `dateSerial` is a number with a date format. */
type SheetCell = string | number | {dateSerial: number};

function buildCellXml(cell: SheetCell, reference: string): string {
  if (typeof cell === 'string') {
    return `<c r="${reference}" t="inlineStr"><is><t>${escapeMarkup(cell)}</t></is></c>`;
  }
  return typeof cell === 'number'
    ? `<c r="${reference}"><v>${cell}</v></c>`
    : `<c r="${reference}" s="1"><v>${cell.dateSerial}</v></c>`;
}

export function buildXlsx(rows: SheetCell[][], firstRowNumber = 1): Buffer {
  const rowsXml = rows.map((cells, rowIndex) => {
    const rowNumber = firstRowNumber + rowIndex;
    const cellsXml = cells.map((cell, columnIndex) =>
      buildCellXml(cell, String.fromCharCode(65 + columnIndex) + rowNumber),
    );
    return `<row r="${rowNumber}">${cellsXml.join('')}</row>`;
  });
  return buildZip({
    'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
      <sheets><sheet name="Movimenti" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="rId2" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/>
      </Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    'xl/worksheets/sheet1.xml': `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
      <sheetData>${rowsXml.join('')}</sheetData></worksheet>`,
  });
}

const DEFAULT_XML_FIELDS = {
  encoding: 'UTF-8',
  type: 'TD01',
  number: '7/2026',
  date: '2026-03-10',
  customerName: 'Officine Esempio S.r.l.',
  taxable: '1000.00',
  vat: '220.00',
  chargeability: 'I',
  /** Further children of DatiGeneraliDocumento. */
  generalDataXml: '',
};

export function buildFatturaPaXml(overrides: Partial<typeof DEFAULT_XML_FIELDS> = {}): string {
  const fields = {...DEFAULT_XML_FIELDS, ...overrides};
  const addressXml = `<Sede><Indirizzo>Via Roma</Indirizzo><NumeroCivico>1</NumeroCivico>
    <CAP>00184</CAP><Comune>Roma</Comune><Provincia>RM</Provincia><Nazione>IT</Nazione></Sede>`;
  return `<?xml version="1.0" encoding="${fields.encoding}"?>
<p:FatturaElettronica versione="FPR12" xmlns:p="http://ivaservizi.agenziaentrate.gov.it/docs/xsd/fatture/v1.2">
  <FatturaElettronicaHeader>
    <DatiTrasmissione><CodiceDestinatario>ABC1234</CodiceDestinatario></DatiTrasmissione>
    <CedentePrestatore><DatiAnagrafici>
      <IdFiscaleIVA><IdPaese>IT</IdPaese><IdCodice>12345678903</IdCodice></IdFiscaleIVA>
      <Anagrafica><Nome>Maria</Nome><Cognome>Esempio</Cognome></Anagrafica>
    </DatiAnagrafici>${addressXml}</CedentePrestatore>
    <CessionarioCommittente><DatiAnagrafici>
      <IdFiscaleIVA><IdPaese>IT</IdPaese><IdCodice>01234567897</IdCodice></IdFiscaleIVA>
      <Anagrafica><Denominazione>${fields.customerName}</Denominazione></Anagrafica>
    </DatiAnagrafici>${addressXml}</CessionarioCommittente>
  </FatturaElettronicaHeader>
  <FatturaElettronicaBody>
    <DatiGenerali><DatiGeneraliDocumento>
      <TipoDocumento>${fields.type}</TipoDocumento><Divisa>EUR</Divisa>
      <Data>${fields.date}</Data><Numero>${fields.number}</Numero>${fields.generalDataXml}
    </DatiGeneraliDocumento></DatiGenerali>
    <DatiBeniServizi>
      <DettaglioLinee><NumeroLinea>1</NumeroLinea><Descrizione>Consulenza</Descrizione>
        <PrezzoUnitario>${fields.taxable}</PrezzoUnitario><PrezzoTotale>${fields.taxable}</PrezzoTotale>
        <AliquotaIVA>22.00</AliquotaIVA></DettaglioLinee>
      <DatiRiepilogo><AliquotaIVA>22.00</AliquotaIVA>
        <ImponibileImporto>${fields.taxable}</ImponibileImporto><Imposta>${fields.vat}</Imposta>
        <EsigibilitaIVA>${fields.chargeability}</EsigibilitaIVA></DatiRiepilogo>
    </DatiBeniServizi>
  </FatturaElettronicaBody>
</p:FatturaElettronica>`;
}

/** Wraps `xml` in a CMS envelope without a signer. BER uses chunks of indefinite total length. */
export function buildCmsEnvelope(xml: string, encoding: 'der' | 'ber' = 'der'): Buffer {
  const bytes = new Uint8Array(Buffer.from(xml));
  const chunks = [bytes.slice(0, 1000), bytes.slice(1000)];
  const encapContentInfo = new EncapsulatedContentInfo({eContentType: ContentInfo.DATA});
  encapContentInfo.eContent =
    encoding === 'der'
      ? new OctetString({valueHex: bytes})
      : new OctetString({
          isConstructed: true,
          isIndefiniteForm: true,
          value: chunks.map(valueHex => new OctetString({valueHex})),
        });
  const content = new SignedData({version: 1, encapContentInfo}).toSchema(true);
  const envelope = new ContentInfo({contentType: ContentInfo.SIGNED_DATA, content});
  return Buffer.from(envelope.toSchema().toBER());
}
