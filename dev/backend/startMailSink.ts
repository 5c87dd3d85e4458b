import {once} from 'node:events';
import http from 'node:http';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {getLocalUrl, LOOPBACK_HOST, PORTS} from '../config';
import type {RegisterCleanup} from '../launcher/runLauncher';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

/** Accepts mail on the SMTP port, and lists it as JSON at `GET /?to=<address>` on the inbox port. */
export async function startMailSink(
  onMail: (mail: ReceivedMail) => void,
  registerCleanup: RegisterCleanup,
): Promise<void> {
  const mails: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({subject = '', text = '', html}) => {
        const recipients = session.envelope.rcptTo.map(recipient => recipient.address);
        const mail = {recipients, subject, text, html: html || ''};
        mails.push(mail);
        onMail(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error(`SMTP sink: ${error.message}`));

  const inboxServer = http.createServer((request, response) => {
    const address = new URL(request.url ?? '/', getLocalUrl('inbox')).searchParams.get('to');
    response.setHeader('Content-Type', 'application/json');
    response.end(
      JSON.stringify(mails.filter(mail => !address || mail.recipients.includes(address))),
    );
  });

  registerCleanup(() => {
    smtpServer.close();
    inboxServer.close();
  });
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
  await once(inboxServer.listen(PORTS.inbox, LOOPBACK_HOST), 'listening');
}
