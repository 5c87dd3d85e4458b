import {extname} from 'node:path';
import {formatByteCount} from '../../../../domain/account/formatByteCount';
import {formatPeriod} from '../../../../domain/accountant/formatPeriod';
import {formatDate} from '../../../../domain/dates/formatDate';
import {sumCents} from '../../../../domain/money/cents';
import {formatAmount} from '../../../../domain/money/formatAmount';
import type {ZipPart} from '../../packages/zipParts';
import type {
  DocumentGroup,
  DocumentRow,
  LinkDetails,
  ShareContent,
  SummarySection,
} from '../content/ShareContent';
import {describeExpiry, KIND_NAMES} from '../wording';
import {markup, type Markup} from './markup';
import {renderLayout} from './renderLayout';

const DOWNLOAD_ICON = markup`<svg class="icon" aria-hidden="true" width="20" height="20" viewBox="0 0 24 24">
  <path d="M4 16v4h16v-4M7 10l5 5 5-5M12 15V3"/>
</svg>`;

/** `subject` tells a screen reader which document the link belongs to. */
function renderFileLink(url: string, path: string, subject: string): Markup {
  const format = extname(path).slice(1).toUpperCase();
  return markup`<a class="file" href="${url}/${path}" aria-label="${format}: ${subject}">${format}</a>`;
}

function renderPartButton({fileName, byteCount}: ZipPart, label: string, url: string): Markup {
  return markup`<a class="button" href="${url}/${fileName}">
    ${DOWNLOAD_ICON}<span>${label} <small>ZIP, ${formatByteCount(byteCount, 'it')}</small></span>
  </a>`;
}

function renderDownloads(parts: ZipPart[], {url, expiresAt}: LinkDetails): Markup {
  const buttons = parts.map((part, index) => {
    const label = parts.length === 1 ? 'Scarica tutto' : `Parte ${index + 1} di ${parts.length}`;
    return renderPartButton(part, label, url);
  });
  const className = parts.length === 1 ? 'downloads' : 'downloads multipart';
  return markup`<div class="${className}">${buttons}<p>${describeExpiry(expiresAt)}</p></div>`;
}

function renderHeader(content: ShareContent, link: LinkDetails): Markup {
  const {title, period, sender, groups, parts} = content;
  const groupLinks = groups.map(
    ({kind, rows}) =>
      markup`<a href="#${kind}">${KIND_NAMES[kind].heading} <b>${rows.length}</b></a>`,
  );
  return markup`<div class="columns introduction">
    <div>
      <p class="label">${formatPeriod(period, 'it')}</p>
      <h1>${title}</h1>
      <p>${sender.name} · <span class="nowrap">partita IVA ${sender.partitaIva}</span></p>
    </div>
    ${renderDownloads(parts, link)}
  </div>
  <nav aria-label="Documenti">${groupLinks}</nav>`;
}

function renderRow({date, title, detail, amountCents, filePaths}: DocumentRow, url: string) {
  const dateText = formatDate(date, 'it', 'numeric');
  const fileLinks = filePaths.map(path => renderFileLink(url, path, `${title}, ${dateText}`));
  return markup`<li>
    <time datetime="${date}">${dateText}</time>
    <div class="name">${title}<small>${detail}</small></div>
    <div class="files">${fileLinks}</div>
    <b>${formatAmount(amountCents, 'it')}</b>
  </li>`;
}

/** Receipts have no total, because they belong to income as well as to expenses. */
function renderTotal({kind, rows}: DocumentGroup): Markup | null {
  if (kind === 'receipt') {
    return null;
  }
  const label = kind === 'transaction' ? 'Entrate meno uscite' : 'Totale';
  const totalCents = sumCents(rows, row => row.amountCents);
  return markup`<p class="figure total">${label} <span>${formatAmount(totalCents, 'it')}</span></p>`;
}

function renderGroup(group: DocumentGroup, url: string): Markup {
  const {kind, rows, csvPath} = group;
  const {heading} = KIND_NAMES[kind];
  return markup`<section id="${kind}">
    <div class="heading"><h2>${heading}</h2>${csvPath && renderFileLink(url, csvPath, heading)}</div>
    <div class="card">
      <ul>${rows.map(row => renderRow(row, url))}</ul>
      ${renderTotal(group)}
    </div>
  </section>`;
}

function renderSummarySection({heading, caption, rows}: SummarySection): Markup {
  const figures = rows.map(
    ({label, amountCents, emphasis = ''}) => markup`<p class="figure ${emphasis}">
      ${label} <span>${formatAmount(amountCents, 'it')}</span>
    </p>`,
  );
  return markup`<div class="card"><h3>${heading}<small>${caption}</small></h3>${figures}</div>`;
}

export function renderSharePage(content: ShareContent, link: LinkDetails): string {
  const {title, sender, summary, summaryPath, groups} = content;
  const main = markup`<div class="columns">
    <div>${groups.map(group => renderGroup(group, link.url))}</div>
    <section>
      <div class="heading">
        <h2>Posizione fiscale</h2>${renderFileLink(link.url, summaryPath, 'Posizione fiscale')}
      </div>
      ${summary.sections.map(renderSummarySection)}
      <small>${summary.disclaimer}</small>
    </section>
  </div>
  <footer>Manca qualcosa? Scrivi a <a href="mailto:${sender.email}">${sender.email}</a>.</footer>`;
  return renderLayout(title, renderHeader(content, link), main);
}
