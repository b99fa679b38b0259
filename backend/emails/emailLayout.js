import { getInterfaceLanguage, isRightToLeftLanguage } from '@domelda/domain';
import escapeHtml from 'escape-html';

// Inline, because many mail clients drop style sheets.
const STYLES = {
  page: 'margin:0;padding:24px 12px;background:#F2F6FF',
  card: 'max-width:560px;margin:0 auto;border-radius:14px;overflow:hidden;overflow-wrap:anywhere;background:#FFFFFF;color:#111827;font:16px/1.5 Inter,Helvetica,Arial,sans-serif',
  header: 'padding:16px 24px;background:#1E40AF;color:#FFFFFF;font-weight:700',
  content: 'padding:24px 24px 8px',
  heading: 'margin:0 0 16px;font-size:20px;line-height:1.3',
  paragraph: 'margin:0 0 16px',
  note: 'margin:0 0 16px;color:#4B5563;font-size:13px',
  label: 'margin:0 0 4px;color:#4B5563;font-size:13px;font-weight:600',
  quote:
    'margin:0 0 16px;padding:12px 16px;border-radius:12px;background:#F2F6FF;white-space:pre-wrap',
  button:
    'display:inline-block;padding:12px 24px;border-radius:16px;background:#2563EB;color:#FFFFFF;font-weight:700;text-decoration:none',
};

function renderLanguageAttributes(language) {
  const direction = isRightToLeftLanguage(language) ? 'rtl' : 'ltr';
  return `lang="${escapeHtml(language)}" dir="${direction}"`;
}

function renderParagraph(style, text) {
  return `<p style="${style}">${escapeHtml(text)}</p>`;
}

// A block is one part of an e-mail as { text, html }. Every argument is plain text.

export function buildParagraph(text) {
  return { text, html: renderParagraph(STYLES.paragraph, text) };
}

export function buildNote(text) {
  return { text, html: renderParagraph(STYLES.note, text) };
}

export function buildField(label, value) {
  return {
    text: `${label}: ${value}`,
    html:
      renderParagraph(STYLES.label, label) +
      `<p style="${STYLES.paragraph}"><span dir="auto">${escapeHtml(value)}</span></p>`,
  };
}

// A user's text, unchanged, in the direction of its own language.
export function buildQuote(label, text, language) {
  const content = escapeHtml(text).replaceAll('\n', '<br>');
  return {
    text: `${label}:\n${text}`,
    html:
      renderParagraph(STYLES.label, label) +
      `<div ${renderLanguageAttributes(language)} style="${STYLES.quote}">${content}</div>`,
  };
}

export function buildButton(label, url) {
  return {
    text: `${label}:\n${url}`,
    html: `<p style="${STYLES.paragraph}"><a href="${escapeHtml(url)}" style="${STYLES.button}">${escapeHtml(label)}</a></p>`,
  };
}

// Returns { subject, text, html }.
export function renderEmail({
  language,
  organisationName,
  subject,
  heading = subject,
  blocks,
}) {
  // Repeated on the card, because webmail clients drop the html element.
  const languageAttributes = renderLanguageAttributes(
    getInterfaceLanguage(language),
  );
  const html = `<!doctype html>
<html ${languageAttributes}>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="${STYLES.page}">
<div ${languageAttributes} style="${STYLES.card}">
<div style="${STYLES.header}"><span dir="auto">${escapeHtml(organisationName)}</span></div>
<div style="${STYLES.content}">
<h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>
${blocks.map(block => block.html).join('\n')}
</div>
</div>
</body>
</html>`;
  const text = [
    heading,
    ...blocks.map(block => block.text),
    organisationName,
  ].join('\n\n');
  return { subject, text, html };
}
