import {formatPeriod} from '../../../domain/accountant/formatPeriod';
import type {MailMessage} from '../mail/Mailer';
import {renderMailHtml} from '../mail/renderMailHtml';
import type {LinkDetails, ShareContent} from './content/ShareContent';
import {markup} from './page/markup';
import {describeExpiry, KIND_NAMES} from './wording';

const CELL_STYLE = 'padding:10px 0;border-top:1px solid #E5E7EB;font-size:15px';

export function buildShareMail(
  recipientEmail: string,
  {title, period, sender, groups}: ShareContent,
  {url, expiresAt}: LinkDetails,
): MailMessage {
  const introduction = `${sender.name} (partita IVA ${sender.partitaIva}) ti ha inviato questi documenti, con un riepilogo della posizione fiscale.`;
  const facts = [
    {label: 'Periodo', value: formatPeriod(period, 'it')},
    ...groups.map(({kind, rows}) => ({label: KIND_NAMES[kind].heading, value: rows.length})),
  ];
  const linkNote = `Non serve un account. ${describeExpiry(expiresAt)}`;
  const footer = `Chiunque abbia il link può aprire i documenti: non inoltrarlo. Rispondendo a questa e-mail scrivi a ${sender.email}.`;

  const factRows = facts.map(
    ({label, value}) => markup`<tr>
      <td style="${CELL_STYLE};color:#5F6673">${label}</td>
      <td align="right" style="${CELL_STYLE};font-weight:500">${value}</td>
    </tr>`,
  );
  const body = markup`
    <p style="margin:12px 0 20px;font-size:16px;line-height:24px">${introduction}</p>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">${factRows}</table>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:16px 0">
      <tr><td align="center" style="border-radius:12px;background:#4F46E5">
        <a href="${url}" style="display:block;padding:16px;color:#FFFFFF;font-size:16px;font-weight:500;text-decoration:none">Apri i documenti</a>
      </td></tr>
    </table>
    <p style="margin:0;color:#5F6673;font-size:13px;line-height:19px;text-align:center">${linkNote}</p>`;

  const factLines = facts.map(({label, value}) => `${label}: ${value}`).join('\n');
  const paragraphs = [
    title,
    introduction,
    factLines,
    `Apri i documenti:\n${url}`,
    linkNote,
    footer,
  ];
  return {
    to: recipientEmail,
    replyTo: sender.email,
    subject: `Documenti di ${sender.name}: ${title}`,
    text: `${paragraphs.join('\n\n')}\n`,
    html: renderMailHtml({locale: 'it', heading: title, bodyHtml: body.html, footer}),
  };
}
