import type {ParsedMail} from 'mailparser';
import {isSdiAddress} from '../../../../domain/invoices/routing';
import {parseNotice} from '../fatturaPa/parseNotice';
import type {Notice} from '../InvoiceGateway';

/** The providers' final failures. Their 12-hour and 24-hour warnings are not final. */
const FAILURE_RECEIPTS = ['non-accettazione', 'errore-consegna'];

export interface PecMessage {
  notices: Notice[];
  /** The SdI mailbox that sent `notices`. */
  sdiAddress: string | null;
}

/** Embeds `fileName`, because a provider's receipt quotes only the Message-ID. */
export function buildMessageId(fileName: string, uniqueId: string, senderAddress: string): string {
  return `<${fileName}.${uniqueId}@${senderAddress.split('@')[1]}>`;
}

async function parseMail(source: Buffer): Promise<ParsedMail> {
  const {simpleParser} = await import('mailparser');
  return simpleParser(source, {skipHtmlToText: true, skipTextToHtml: true});
}

function getHeader(mail: ParsedMail, name: string): string {
  const value = mail.headers.get(name);
  return typeof value === 'string' ? value : '';
}

function listTransportFailures(mail: ParsedMail): Notice[] {
  const reference = getHeader(mail, 'x-riferimento-message-id');
  const fileName = /^<?(\w+\.xml)\./.exec(reference)?.[1];
  if (!fileName || !FAILURE_RECEIPTS.includes(getHeader(mail, 'x-ricevuta'))) {
    return [];
  }
  return [{id: reference, fileName, status: 'failed', sdiId: null, rejectReasons: [], xml: null}];
}

/** The provider writes the sender into the envelope's From. Reply-To is the sender's own text. */
function findCertifiedSender(mail: ParsedMail): string | null {
  const sender = /^Per conto di: *(\S+)$/i.exec(mail.from?.value[0]?.name ?? '')?.[1];
  return sender && getHeader(mail, 'x-trasporto') === 'posta-certificata' ? sender : null;
}

/** The original message is either inline, which the parser flattens, or an attachment. */
async function listXmlAttachments(mail: ParsedMail): Promise<string[]> {
  const documents: string[] = [];
  for (const {filename = '', content} of mail.attachments) {
    if (filename === 'postacert.eml') {
      documents.push(...(await listXmlAttachments(await parseMail(content))));
    } else if (filename.toLowerCase().endsWith('.xml')) {
      documents.push(content.toString());
    }
  }
  return documents;
}

/** Accepts a verdict only from a certified message that SdI sent. */
export async function parsePecMessage(source: Buffer): Promise<PecMessage> {
  const mail = await parseMail(source);
  const sender = findCertifiedSender(mail);
  if (!sender || !isSdiAddress(sender)) {
    return {notices: listTransportFailures(mail), sdiAddress: null};
  }
  const notices = (await listXmlAttachments(mail)).flatMap(xml => parseNotice(xml) ?? []);
  return {notices, sdiAddress: notices.length > 0 ? sender : null};
}
