import {createTransport} from 'nodemailer';
import type {Mailer} from './Mailer';

const SMTP_TIMEOUT_MS = 15_000;
const IMPLICIT_TLS_PORT = 465;

export interface SmtpSettings {
  host: string;
  port: number;
  auth?: {user: string; pass: string};
  requireTLS: boolean;
}

export function createSmtpTransport(settings: SmtpSettings) {
  return createTransport({
    ...settings,
    secure: settings.port === IMPLICIT_TLS_PORT,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

export function createSmtpMailer(settings: SmtpSettings, from: string): Mailer {
  const transport = createSmtpTransport(settings);
  return {
    async sendMail(message) {
      await transport.sendMail({...message, from});
    },
  };
}
