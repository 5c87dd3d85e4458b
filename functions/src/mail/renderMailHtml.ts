import type {Locale} from '../../../domain/locale';
import {escapeMarkup} from '../../../domain/text/escapeMarkup';

interface MailContent {
  locale: Locale;
  heading: string;
  /** Inserted as it is, so the caller escapes any user's text in it. */
  bodyHtml: string;
  footer: string;
}

/** The frame of every mail. Mail clients need table layout and inline styles. */
export function renderMailHtml({locale, heading, bodyHtml, footer}: MailContent): string {
  return `<!doctype html>
<html lang="${locale}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeMarkup(heading)}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F8FAFC">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:480px;font-family:-apple-system,Roboto,'Segoe UI',Arial,sans-serif;color:#1F2937;word-break:break-word">
    <tr>
      <td style="padding:22px 24px;border-radius:16px 16px 0 0;background:#4338CA;color:#FFFFFF;font-size:22px;font-weight:600">
        Daparte<span style="color:#FCD34D">.</span>
      </td>
    </tr>
    <tr>
      <td style="padding:28px 24px;border:1px solid #E5E7EB;border-top:0;border-radius:0 0 16px 16px;background:#FFFFFF">
        <h1 style="margin:0;font-size:24px;font-weight:400">${escapeMarkup(heading)}</h1>
        ${bodyHtml}
      </td>
    </tr>
    <tr>
      <td style="padding:16px 24px;color:#5F6673;font-size:13px;line-height:19px">${escapeMarkup(footer)}</td>
    </tr>
  </table>
</body>
</html>`;
}
