import { isRightToLeftLanguage } from '@domelda/domain';
import escapeHtml from 'escape-html';
import { getTextFunction } from '../locales/i18n.js';

const STYLE_SHEET = `
* { box-sizing: border-box; }
body { display: grid; place-items: center; min-height: 100vh; margin: 0; padding: 16px; background: #F2F6FF; color: #111827; font: 16px/1.5 Inter, system-ui, sans-serif; }
main { width: 100%; max-width: 420px; padding: 32px 24px 24px; border: 1px solid #E5E7EB; border-radius: 20px; background: #FFFFFF; text-align: center; }
svg { width: 72px; height: 72px; border-radius: 20px; background: linear-gradient(135deg, #2563EB, #1E40AF); fill: #FFFFFF; }
h1 { margin: 16px 0 8px; font-size: 24px; line-height: 1.25; }
p { margin: 0; color: #4B5563; }
a { display: block; margin: 24px 0 16px; padding: 14px 24px; border-radius: 16px; background: #2563EB; color: #FFFFFF; font-weight: 700; text-decoration: none; outline-offset: 3px; }
a:hover, a:active { background: #1E40AF; }
.hint { font-size: 14px; }`;

// The home-city glyph of Material Design Icons (Apache License 2.0), as in the app icon.
const LOGO_PATH =
  'M33 70.61V51.33L46.12 42.64L59.25 51.33V70.61H50.47V58.39H41.78V70.61ZM75 37.39V70.61H62.78V49.53L60.97 48.3V44.36H57.53V46L50.47 41.33V37.39ZM69.75 58.39H66.22V61.83H69.75ZM69.75 51.33H66.22V54.86H69.75ZM69.75 44.36H66.22V47.89H69.75Z';

// Returns a page, without scripts or other requests, that links to domelda://<kind>/<parameter><query>.
export function renderLinkPage({ language, kind, parameter, query = '' }) {
  const t = getTextFunction(language, 'account');
  const heading = escapeHtml(t(`${kind}.heading`));
  const appUrl = `domelda://${kind}/${encodeURIComponent(parameter)}${query}`;
  return `<!doctype html>
<html lang="${language}" dir="${isRightToLeftLanguage(language) ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>${heading}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<main>
<svg viewBox="18 18 72 72" role="img" aria-label="Domelda"><path d="${LOGO_PATH}"/></svg>
<h1>${heading}</h1>
<p>${escapeHtml(t(`${kind}.pageMessage`))}</p>
<a href="${escapeHtml(appUrl)}">${escapeHtml(t('openApp'))}</a>
<p class="hint">${escapeHtml(t('deviceHint'))}</p>
</main>
</body>
</html>`;
}
