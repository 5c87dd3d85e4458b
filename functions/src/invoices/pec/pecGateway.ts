import {randomUUID} from 'node:crypto';
import type {Firestore} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import {createSmtpTransport} from '../../mail/smtpMailer';
import type {InvoiceGateway} from '../InvoiceGateway';
import {fetchInboxPage} from './fetchInboxPage';
import {buildMessageId, parsePecMessage, type PecMessage} from './pecMessages';
import type {PecSettings} from './pecSettings';

/** Logs and skips a message that it cannot use, so that one message never blocks the mailbox. */
async function readMessage({uid, source}: {uid: number; source?: Buffer}): Promise<PecMessage> {
  try {
    const message = await parsePecMessage(source ?? Buffer.alloc(0));
    if (message.notices.length === 0) {
      logger.debug(`PEC message ${uid} contains no notice`);
    }
    return message;
  } catch (error) {
    logger.error(`PEC message ${uid} is unreadable: ${error}`);
    return {notices: [], sdiAddress: null};
  }
}

/** Reaches SdI through one certified mailbox: SMTP out, IMAP in. */
export function createPecGateway(
  firestore: Firestore,
  getSettings: () => PecSettings,
): InvoiceGateway {
  const stateReference = firestore.doc('invoiceGateway/pec');
  return {
    getTransmitterId: () => getSettings().transmitterId,

    async submitFile({fileName, content}) {
      const {address, auth, smtp, initialSdiAddress} = getSettings();
      const state = await stateReference.get();
      await createSmtpTransport({...smtp, auth}).sendMail({
        from: address,
        to: state.get('sdiAddress') ?? initialSdiAddress,
        messageId: buildMessageId(fileName, randomUUID(), address),
        subject: fileName,
        text: `Invio del file ${fileName}`,
        attachments: [{filename: fileName, content, contentType: 'application/xml'}],
      });
      return [];
    },

    async fetchNotices(cursor) {
      const page = await fetchInboxPage(getSettings(), cursor);
      const messages = await Promise.all(page.messages.map(readMessage));
      const sdiAddress = messages.findLast(message => message.sdiAddress)?.sdiAddress;
      if (sdiAddress && sdiAddress !== (await stateReference.get()).get('sdiAddress')) {
        await stateReference.set({sdiAddress});
      }
      const notices = messages.flatMap(message => message.notices);
      return {notices, cursor: page.cursor, hasMore: page.hasMore};
    },
  };
}
