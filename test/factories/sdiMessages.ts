import {createTransport} from 'nodemailer';
import type {Invoice} from '../../domain/invoices/invoice';
import type {Notice} from '../../functions/src/invoices/InvoiceGateway';

export const SUBMITTED_FILE_NAME = 'ITRSSMRA80A01H501U_0000A.xml';

export function buildRejection({fileName}: Pick<Invoice, 'fileName'>, code: string): Notice {
  return {
    id: `rejected-${code}`,
    fileName: fileName ?? SUBMITTED_FILE_NAME,
    status: 'rejected',
    sdiId: '4711',
    rejectReasons: [{code, description: 'Controllo non superato'}],
    xml: null,
  };
}

export function buildNoticeXml(rootName = 'RicevutaConsegna', content = ''): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<ns3:${rootName} xmlns:ns3="http://ivaservizi.agenziaentrate.gov.it/docs/xsd/fattura/messaggi/v1.0">
  <IdentificativoSdI>4711</IdentificativoSdI>
  <NomeFile>${SUBMITTED_FILE_NAME}</NomeFile>
  ${content}
  <MessageId>815</MessageId>
</ns3:${rootName}>`;
}

const composer = createTransport({streamTransport: true, buffer: true, newline: 'windows'});

async function composeMail(options: Parameters<typeof composer.sendMail>[0]): Promise<string> {
  const {message} = await composer.sendMail({
    to: 'invoices@pec.example',
    text: 'Avviso',
    ...options,
  });
  return message.toString();
}

/** A provider's envelope around a message with a notice attached. */
export async function buildCertifiedMail({
  sender = 'sdi27@pec.fatturapa.it',
  transport = 'posta-certificata',
  xml = buildNoticeXml(),
  isInline = true,
} = {}): Promise<string> {
  const original = await composeMail({
    from: sender,
    attachments: [{filename: 'notice.xml', content: xml, contentType: 'application/octet-stream'}],
  });
  return composeMail({
    from: {name: `Per conto di: ${sender}`, address: 'posta-certificata@provider.example'},
    replyTo: 'sdi27@pec.fatturapa.it',
    headers: {'X-Trasporto': transport},
    attachments: [
      {filename: 'daticert.xml', content: '<postacert/>'},
      {
        filename: 'postacert.eml',
        content: original,
        contentDisposition: isInline ? 'inline' : 'attachment',
      },
    ],
  });
}

export function buildProviderReceipt(receiptType: string, messageId: string): Promise<string> {
  return composeMail({
    from: 'posta-certificata@provider.example',
    headers: {'X-Ricevuta': receiptType, 'X-Riferimento-Message-ID': messageId},
  });
}
