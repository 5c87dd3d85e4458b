import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_HOST} from '../../../dev/config';
import type {MailMessage} from './Mailer';
import {createSmtpMailer, type SmtpSettings} from './smtpMailer';

const message: MailMessage = {
  to: 'user@example.com',
  replyTo: 'reply@example.com',
  subject: 'Novità',
  text: 'Importo: 12 €',
  html: '<p>Importo: 12 €</p>',
};

let receivedMails: ParsedMail[] = [];

const server = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth({username, password}, _session, callback) {
    callback(password === 'smtp-password' ? null : new Error('invalid password'), {user: username});
  },
  onData(stream, _session, callback) {
    simpleParser(stream).then(mail => {
      receivedMails.push(mail);
      callback();
    }, callback);
  },
});

function createMailer(overrides: Partial<SmtpSettings> = {}) {
  const {port} = server.server.address() as AddressInfo;
  const auth = {user: 'daparte', pass: 'smtp-password'};
  return createSmtpMailer(
    {host: LOOPBACK_HOST, port, auth, requireTLS: false, ...overrides},
    'Daparte <no-reply@example.com>',
  );
}

beforeAll(() => once(server.listen(0, LOOPBACK_HOST), 'listening'));
beforeEach(() => {
  receivedMails = [];
});
afterAll(() => new Promise<void>(resolve => server.close(resolve)));

test('delivers the message from the configured sender', async () => {
  await createMailer().sendMail(message);

  expect(receivedMails).toMatchObject([
    {
      from: {value: [{name: 'Daparte', address: 'no-reply@example.com'}]},
      to: {text: 'user@example.com'},
      replyTo: {text: 'reply@example.com'},
      subject: 'Novità',
      text: 'Importo: 12 €',
      html: '<p>Importo: 12 €</p>',
    },
  ]);
});

test('rejects when the server refuses the credentials', async () => {
  const mailer = createMailer({auth: {user: 'daparte', pass: 'incorrect'}});

  await expect(mailer.sendMail(message)).rejects.toMatchObject({code: 'EAUTH'});
});

test('rejects an unencrypted connection when TLS is required', async () => {
  await expect(createMailer({requireTLS: true}).sendMail(message)).rejects.toMatchObject({
    code: 'ETLS',
  });
});
