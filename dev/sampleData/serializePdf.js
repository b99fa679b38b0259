// Returns a PDF file of `objects`, numbered from 1. The first is the catalog.
export function serializePdf(objects) {
  const entryCount = objects.length + 1;
  let body = '%PDF-1.4\n';
  let offsetTable = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    offsetTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + offsetTable + trailer, 'latin1');
}
