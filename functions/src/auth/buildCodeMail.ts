import {CODE_LIFETIME_MINUTES} from '../../../domain/auth/signInCode';
import type {Locale} from '../../../domain/locale';
import type {MailMessage} from '../mail/Mailer';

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

// Mail clients need table layout and inline styles.
function renderHtml(code: string, locale: Locale): string {
  const {heading, instruction, footer} = TEXTS[locale];
  return `<!doctype html>
<html lang="${locale}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${heading}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F8FAFC">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:480px;font-family:-apple-system,Roboto,'Segoe UI',Arial,sans-serif;color:#1F2937">
    <tr>
      <td style="padding:22px 24px;border-radius:16px 16px 0 0;background:#4338CA;color:#FFFFFF;font-size:22px;font-weight:600">
        Daparte<span style="color:#FCD34D">.</span>
      </td>
    </tr>
    <tr>
      <td style="padding:28px 24px;border:1px solid #E5E7EB;border-top:0;border-radius:0 0 16px 16px;background:#FFFFFF">
        <h1 style="margin:0;font-size:24px;font-weight:400">${heading}</h1>
        <p style="margin:20px 0;padding:18px 0 18px 8px;border-radius:12px;background:#EEF2FF;color:#4338CA;font-size:36px;font-weight:600;letter-spacing:8px;text-align:center">${code}</p>
        <p style="margin:0;font-size:16px;line-height:24px">${instruction}</p>
      </td>
    </tr>
    <tr>
      <td style="padding:16px 24px;color:#5F6673;font-size:13px;line-height:19px">${footer}</td>
    </tr>
  </table>
</body>
</html>`;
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
