import type {Locale} from '../../locale';
import {escapeMarkup} from '../../text/escapeMarkup';
import type {ResolvedInvoice} from '../resolveInvoice';
import {buildInvoiceDocument, type InvoiceDocument, type LabelledValue} from './buildDocument';
import {DOCUMENT_COLORS as COLORS} from './colors';
import type {TextBlock} from './partyBlocks';

const STYLE = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: ${COLORS.page}; border-top: 6px solid ${COLORS.accent}; -webkit-text-size-adjust: 100%; }
body { max-width: 720px; margin: 0 auto; padding: 24px 20px 32px; color: ${COLORS.text};
  font: 15px/1.45 -apple-system, Roboto, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
body > * + * { margin-top: 24px; }
h1 { font-size: 34px; font-weight: 300; line-height: 1.2; }
h1 small { display: block; color: ${COLORS.accent}; font-size: 13px; }
h1 small, h2, th { font-weight: 600; letter-spacing: 0.07em; text-transform: uppercase; }
h2, th { padding-bottom: 4px; color: ${COLORS.secondary}; font-size: 12px; text-align: left; }
strong { display: block; font-size: 16px; font-weight: 600; }
header, .facts { display: flex; flex-wrap: wrap; gap: 12px 24px; }
header { justify-content: space-between; align-items: flex-end; }
.parties { display: grid; grid-template-columns: repeat(auto-fit, minmax(240px, 1fr)); gap: 20px; }
.parties, footer { padding-top: 20px; border-top: 1px solid ${COLORS.border}; }
.detail { color: ${COLORS.secondary}; font-size: 14px; }
.text { white-space: pre-line; }
table { width: 100%; border-collapse: collapse; }
th { border-bottom: 1px solid ${COLORS.text}; }
td { padding: 12px 0; border-bottom: 1px solid ${COLORS.border}; vertical-align: top; }
.amount { padding-left: 16px; text-align: right; white-space: nowrap; }
dl { max-width: 400px; margin: 12px 0 0 auto; }
dl div { display: flex; justify-content: space-between; align-items: baseline; padding: 4px 0; }
dl div:last-child { flex-wrap: wrap; column-gap: 12px; margin-top: 12px; padding: 14px 16px; border-radius: 12px; background: ${COLORS.tint}; }
dl div:last-child * { padding: 0; color: ${COLORS.accent}; font-weight: 600; }
dl div:last-child dd { font-size: 22px; }
footer p { margin-bottom: 6px; color: ${COLORS.secondary}; font-size: 12px; }
@media (max-width: 480px) {
  body { padding: 18px 16px 24px; font-size: 14px; }
  body > * + * { margin-top: 18px; }
  h1 { font-size: 28px; }
  strong { font-size: 14px; }
  .detail { font-size: 13px; }
  .parties { grid-template-columns: repeat(auto-fit, minmax(140px, 1fr)); gap: 14px; padding-top: 16px; }
}
`;

/** Every text of the document passes through here, and so is escaped. */
function renderText(tag: string, text: string, className?: string): string {
  return `<${tag}${className ? ` class="${className}"` : ''}>${escapeMarkup(text)}</${tag}>`;
}

function renderSection({label, value}: LabelledValue): string {
  return `<section>${renderText('h2', label)}${renderText('p', value, 'text')}</section>`;
}

function renderBlock({label, heading, lines}: TextBlock): string {
  const details = lines.map(line => renderText('p', line, 'detail')).join('');
  return `<section>${renderText('h2', label)}${renderText('strong', heading)}${details}</section>`;
}

/** A phone has no room for five columns, so quantity, price and rate go under the description. */
function renderTable({headerRow, rows, hasVat}: InvoiceDocument): string {
  const body = rows.map(row => {
    const vatText = hasVat ? ` · ${headerRow.vat}\u00a0${row.vat}` : '';
    const description = renderText('p', row.description, 'text');
    const detail = renderText('p', `${row.quantity} × ${row.unitPrice}${vatText}`, 'detail');
    return `<tr><td>${description}${detail}</td>${renderText('td', row.amount, 'amount')}</tr>`;
  });
  const header =
    renderText('th', headerRow.description) + renderText('th', headerRow.amount, 'amount');
  return `<table><thead><tr>${header}</tr></thead><tbody>${body.join('')}</tbody></table>`;
}

function renderTotal({label, value}: LabelledValue): string {
  return `<div>${renderText('dt', label, 'detail')}${renderText('dd', value, 'amount')}</div>`;
}

/** Returns a self-contained page that runs no script and loads nothing. */
export function renderInvoiceHtml(invoice: ResolvedInvoice, locale: Locale): string {
  const model = buildInvoiceDocument(invoice, locale);
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${renderText('title', `${model.title} ${model.number}`)}
<style>${STYLE}</style>
</head>
<body>
<header>
<h1>${renderText('small', model.title)} ${renderText('span', model.number)}</h1>
<div class="facts">${model.facts.map(renderSection).join('')}</div>
</header>
<div class="parties">${model.parties.map(renderBlock).join('')}</div>
${renderTable(model)}
<dl>${[...model.totals, model.payable].map(renderTotal).join('')}</dl>
${model.payment ? renderBlock(model.payment) : ''}
${model.note ? renderSection(model.note) : ''}
<footer>${[...model.legalNotes, model.footer].map(text => renderText('p', text)).join('')}</footer>
</body>
</html>`;
}
