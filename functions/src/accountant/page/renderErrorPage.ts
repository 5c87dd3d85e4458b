import {SHARE_LIFETIME_DAYS} from '../../../../domain/accountant/shareLink';
import {markup} from './markup';
import {renderLayout} from './renderLayout';

const CLOCK_HANDS = 'M84 60v8l6 3';
const EXCLAMATION_MARK = 'M84 62v7m0 5v.1';

const PAGE_ERRORS = {
  expired: {
    title: 'Questo link è scaduto',
    message: `I link durano ${SHARE_LIFETIME_DAYS} giorni e chi li invia può revocarli prima. Chiedi al tuo cliente di rinnovarlo dall’app: riceverai una nuova e-mail.`,
    iconPath: CLOCK_HANDS,
  },
  missingFile: {
    title: 'Documento non disponibile',
    message: 'È stato eliminato dopo l’invio. Torna indietro per aprire gli altri documenti.',
    iconPath: EXCLAMATION_MARK,
  },
  failure: {
    title: 'Qualcosa è andato storto',
    message: 'Non siamo riusciti a preparare i documenti. Ricarica la pagina tra qualche minuto.',
    iconPath: EXCLAMATION_MARK,
  },
};

export type PageError = keyof typeof PAGE_ERRORS;

export function renderErrorPage(error: PageError): string {
  const {title, message, iconPath} = PAGE_ERRORS[error];
  const main = markup`<section class="error">
    <svg aria-hidden="true" width="168" height="136">
      <path d="M84 12a56 56 0 1 0 56 56H84z" fill="var(--tint)"/>
      <path d="M93 7a52 52 0 0 1 52 52H93z" fill="#FCD34D"/>
      <circle cx="84" cy="68" r="32" fill="var(--card)"/>
      <g class="icon"><circle cx="84" cy="68" r="13"/><path d="${iconPath}"/></g>
    </svg>
    <h1>${title}</h1>
    <p>${message}</p>
  </section>`;
  return renderLayout(title, null, main);
}
