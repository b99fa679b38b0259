import { uploadFile } from '../../test/helpers/mediaFixtures.js';
import { serializePdf } from './serializePdf.js';

function buildTextOperation(fontName, fontSize, y, text) {
  const escapedText = text.replace(/[\\()]/g, '\\$&');
  return `BT /${fontName} ${fontSize} Tf 60 ${y} Td (${escapedText}) Tj ET`;
}

function buildFontObject(baseFont) {
  return `<< /Type /Font /Subtype /Type1 /BaseFont /${baseFont} /Encoding /WinAnsiEncoding >>`;
}

// One A4 page. The standard fonts cover Latin-1 text only.
function renderPdf({ sender, title, lines }) {
  const content = [
    buildTextOperation('Regular', 12, 780, sender),
    '60 768 m 535 768 l S',
    buildTextOperation('Bold', 22, 715, title),
    ...lines.map((line, index) =>
      buildTextOperation('Regular', 14, 670 - index * 26, line),
    ),
  ].join('\n');
  return serializePdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /Regular 5 0 R /Bold 6 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    buildFontObject('Helvetica'),
    buildFontObject('Helvetica-Bold'),
  ]);
}

// Returns the media key.
export function uploadSamplePdf(user, pdf) {
  return uploadFile(user, renderPdf(pdf), `${pdf.title}.pdf`);
}
