import {markup, type Markup} from './markup';
import {PAGE_STYLES} from './pageStyles';

const LOGO = markup`<svg aria-hidden="true" width="26" height="26" viewBox="0 0 90 90">
  <path d="M40 10a40 40 0 1 0 40 40H40z" fill="#FFFFFF"/>
  <path d="M50 0a40 40 0 0 1 40 40H50z" fill="#FCD34D"/>
</svg>`;

/** The page runs no script and loads nothing from elsewhere. */
export function renderLayout(title: string, header: Markup | null, main: Markup): string {
  return markup`<!doctype html>
<html lang="it">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Daparte</title>
  <style>${PAGE_STYLES}</style>
</head>
<body>
  <header>
    <div class="container"><p class="brand">${LOGO}Daparte</p>${header}</div>
  </header>
  <main class="container">${main}</main>
</body>
</html>`.html;
}
