import {markup} from './markup';

/** The colours are those of LOOK.md. */
export const PAGE_STYLES = markup`
:root {
  color-scheme: light dark;
  --header: linear-gradient(135deg, #4338CA, #5B3FD6);
  --page: #F8FAFC; --card: #FFFFFF; --border: #E5E7EB;
  --text: #1F2937; --secondary: #5F6673; --accent: #4338CA; --tint: #E0E7FF;
}
@media (prefers-color-scheme: dark) {
  :root {
    --header: linear-gradient(135deg, #2B2582, #3D2A96);
    --page: #0E1120; --card: #1A1E32; --border: #2C3250;
    --text: #F1F3F9; --secondary: #A6AEC4; --accent: #C7D2FE; --tint: #292C5E;
  }
}

* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 15px/1.45 -apple-system, Roboto, 'Segoe UI', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
}
a { color: var(--accent); }
a:focus-visible { outline: 3px solid #F59E0B; outline-offset: 2px; }
b { font-weight: 500; }
small { display: block; color: var(--secondary); font-size: 13px; font-weight: 400; }
.nowrap { white-space: nowrap; }
.icon { fill: none; stroke: currentColor; stroke-width: 2.2; stroke-linecap: round; stroke-linejoin: round; }
.container { max-width: 1080px; margin: 0 auto; padding: 0 20px; }
.columns { display: grid; grid-template-columns: minmax(0, 1fr) 340px; gap: 0 32px; align-items: start; }

header { padding: 22px 0; background: var(--header); color: #FFFFFF; }
.brand { display: flex; align-items: center; gap: 10px; font-size: 20px; font-weight: 600; }
.introduction { margin: 36px 0 28px; row-gap: 20px; align-items: center; }
.label { font-size: 13px; font-weight: 500; letter-spacing: 0.5px; text-transform: uppercase; }
h1 { margin: 4px 0 6px; font-size: clamp(28px, 5vw, 42px); font-weight: 300; line-height: 1.15; letter-spacing: -0.6px; }
.downloads { display: grid; gap: 8px; font-size: 13px; text-align: center; }
.button {
  display: flex; align-items: center; gap: 10px; min-height: 52px; padding: 0 18px; border-radius: 12px;
  background: #FFFFFF; color: #4338CA; font-size: 16px; font-weight: 600; text-decoration: none;
}
.button:hover { background: #EEF2FF; }
.button span { display: flex; flex: 1; align-items: center; justify-content: space-between; }
.button small { color: #5F6673; }
.multipart { grid-column: 1 / -1; grid-template-columns: repeat(auto-fill, minmax(164px, 1fr)); text-align: left; }
.multipart .button { gap: 8px; padding: 0 12px; font-size: 14px; }
.multipart span { display: block; line-height: 1.25; }
.multipart p { grid-column: 1 / -1; }
nav {
  display: grid; grid-template-columns: repeat(4, 1fr); gap: 14px; margin-bottom: 8px; padding: 16px 20px;
  border: 1px solid #FFFFFF33; border-radius: 16px; background: #FFFFFF1A;
}
nav a { color: #FFFFFF; font-size: 14px; text-decoration: none; }
nav b { display: block; font-size: 28px; font-weight: 300; line-height: 1.2; }

.heading { display: flex; align-items: center; justify-content: space-between; min-height: 44px; margin: 22px 0 6px; }
h2 { font-size: 18px; font-weight: 600; }
h3 { padding: 10px 0 8px; font-size: 16px; font-weight: 600; }
.card { margin-bottom: 12px; padding: 6px 20px 10px; border-radius: 12px; background: var(--card); box-shadow: 0 1px 3px #0F172A14; }
li { display: grid; grid-template-columns: 84px minmax(0, 1fr) auto minmax(100px, auto); gap: 0 16px; align-items: center; padding: 10px 0; }
li + li { border-top: 1px solid var(--border); }
li b, .figure span { text-align: right; white-space: nowrap; }
time { color: var(--secondary); font-size: 14px; }
.files { display: flex; gap: 8px; justify-content: end; }
.file {
  min-width: 52px; border-radius: 8px; background: var(--tint);
  font-size: 13px; font-weight: 600; line-height: 32px; text-align: center; text-decoration: none;
}
.file:hover { background: #4F46E5; color: #FFFFFF; }
.figure { display: flex; justify-content: space-between; gap: 16px; padding: 6px 0; font-size: 14px; }
.detail { margin-top: -10px; color: var(--secondary); font-size: 13px; }
.total { margin-top: 4px; padding-top: 12px; border-top: 1px solid var(--border); font-weight: 600; }
ul + .total { margin-top: 0; font-size: 15px; }
footer { padding: 28px 0 40px; color: var(--secondary); font-size: 14px; text-align: center; }

.error { max-width: 420px; margin: 14vh auto; color: var(--accent); text-align: center; }
.error h1 { margin: 12px 0 8px; color: var(--text); font-size: 26px; font-weight: 600; letter-spacing: -0.3px; }
.error p { color: var(--secondary); font-size: 16px; }

@media (max-width: 860px) {
  .columns { grid-template-columns: minmax(0, 1fr); }
}
@media (max-width: 560px) {
  .introduction { margin: 24px 0 20px; }
  nav { grid-template-columns: 1fr 1fr; }
  .card { padding-inline: 16px; }
  li { grid-template: 'date amount' 'name files' / minmax(0, 1fr) auto; gap: 4px 12px; }
  li time { grid-area: date; font-size: 13px; }
  li b { grid-area: amount; }
  .name { grid-area: name; }
  .name:has(+ .files:empty) { grid-column: 1 / -1; }
  .files { grid-area: files; }
  .file { line-height: 44px; }
}
`;
