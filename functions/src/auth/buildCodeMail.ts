import {CODE_LIFETIME_MINUTES} from '../../../domain/auth/signInCode';
import type {Locale} from '../../../domain/locale';
import type {MailMessage} from '../mail/Mailer';
import {renderMailHtml} from '../mail/renderMailHtml';

const TEXTS = {
  en: {
    subject: 'is your Daparte code',
    heading: 'Your sign-in code',
    instruction: `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
    footer: 'Never share this code. If you did not ask for it, you can ignore this e-mail.',
  },
  it: {
    subject: 'è il tuo codice Daparte',
    heading: 'Il tuo codice di accesso',
    instruction: `Inseriscilo nell’app entro ${CODE_LIFETIME_MINUTES} minuti. Vale una sola volta.`,
    footer: 'Non condividere mai questo codice. Se non l’hai richiesto, ignora questa e-mail.',
  },
};

function renderHtml(code: string, locale: Locale): string {
  const {heading, instruction, footer} = TEXTS[locale];
  const bodyHtml = `
    <p style="margin:20px 0;padding:18px 0 18px 8px;border-radius:12px;background:#EEF2FF;color:#4338CA;font-size:36px;font-weight:600;letter-spacing:8px;text-align:center">${code}</p>
    <p style="margin:0;font-size:16px;line-height:24px">${instruction}</p>`;
  return renderMailHtml({locale, heading, bodyHtml, footer});
}

export function buildCodeMail(email: string, code: string, locale: Locale): MailMessage {
  const {subject, heading, instruction, footer} = TEXTS[locale];
  return {
    to: email,
    subject: `${code} ${subject}`,
    text: `${heading}: ${code}\n\n${instruction}\n\n${footer}\n`,
    html: renderHtml(code, locale),
  };
}
