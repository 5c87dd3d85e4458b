import {once} from 'node:events';
import type {AddressInfo, Server} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer, type SMTPServerEnvelope} from 'smtp-server';
import {LOOPBACK_HOST} from '../../dev/config';
import type {PecSettings} from '../../functions/src/invoices/pec/pecSettings';

interface ImapServer {
  server: Server;
  appendMessage(mailbox: string, flags: string[], date: Date, source: string): void;
}

// The package has no type declarations.
const createImapServer: (options: object) => ImapServer = require('hoodiecrow-imap');

const AUTH = {user: 'operator', pass: 'test-password'};

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Starts an SMTP server that relays nothing and an IMAP server, both on loopback. */
export async function startPecServers() {
  const sentMails: {envelope: SMTPServerEnvelope; mail: ParsedMail}[] = [];
  const imapServer = createImapServer({users: {[AUTH.user]: {password: AUTH.pass}}});
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({username, password}, _session, callback) {
      callback(password === AUTH.pass ? null : new Error('invalid password'), {user: username});
    },
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(mail => {
        sentMails.push({envelope, mail});
        callback();
      }, callback);
    },
  });
  const settings: PecSettings = {
    address: 'invoices@pec.example',
    auth: AUTH,
    smtp: {host: LOOPBACK_HOST, port: await listenOnFreePort(smtpServer.server), requireTLS: false},
    imap: {host: LOOPBACK_HOST, port: await listenOnFreePort(imapServer.server), secure: false},
    initialSdiAddress: 'first@sdi.example',
    transmitterId: '01234560587',
  };
  return {
    settings,
    sentMails,
    deliverMail: (source: string) => imapServer.appendMessage('INBOX', [], new Date(), source),
    closeServers() {
      smtpServer.server.close();
      imapServer.server.close();
    },
  };
}
