import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_DOCUMENT_BYTES } from '@domelda/domain';
import { createOrganisation } from '../helpers/directoryFixtures.js';
import {
  createImage,
  generateJpeg,
  generatePdf,
  getMedia,
  listStoredFiles,
  postFile,
  uploadPdf,
} from '../helpers/mediaFixtures.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);
const { admin } = await createOrganisation(server);

const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

function generatePaddedPdf(sizeBytes) {
  return Buffer.concat([generatePdf()], sizeBytes);
}

async function generateTruncatedImage(image) {
  const content = await image.toBuffer();
  return content.subarray(0, content.length * 0.8);
}

function getDownloadName(response) {
  const header = response.headers['content-disposition'];
  const encodedName = header.match(/filename\*=UTF-8''(.+)/)?.[1];
  return encodedName
    ? decodeURIComponent(encodedName)
    : header.match(/filename="?([^"]+)/)[1];
}

for (const format of ['jpeg', 'png', 'webp']) {
  test(`a ${format} image gets its type from its bytes, not its name`, async () => {
    const content = await createImage().toFormat(format).toBuffer();

    const response = await postFile(admin, content, 'scan.pdf');

    assert.equal(response.status, 201);
    assert.equal(response.body.mimeType, `image/${format}`);
  });
}

test('a PDF is downloaded byte for byte', async () => {
  const key = await uploadPdf(admin);

  const response = await getMedia(admin, key);

  assert.deepEqual(response.body, generatePdf());
});

test('a download is an attachment that is neither sniffed nor cached', async () => {
  const key = await uploadPdf(admin);

  const { headers } = await getMedia(admin, key);

  assert.equal(headers['content-type'], 'application/pdf');
  assert.match(headers['content-disposition'], /^attachment;/);
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.equal(headers['cache-control'], 'no-store');
});

test('a PDF has no thumbnail', async () => {
  const key = await uploadPdf(admin);

  const response = await getMedia(admin, key, { size: 'thumbnail' });

  assert.deepEqual(response.body.error.fields, { size: { code: 'invalid' } });
});

for (const [sentName, expectedName] of [
  ['Abrechnung Müller 100%.pdf', 'Abrechnung Müller 100%.pdf'],
  [
    encodeURIComponent('Abrechnung Müller 100%.pdf'),
    'Abrechnung Müller 100%.pdf',
  ],
  ['100%.pdf', '100%.pdf'],
  ['Rabatt 10%2026.pdf', 'Rabatt 10%2026.pdf'],
  ['Mu\u0308ller.PDF', 'Müller.PDF'],
  ['فاتورة.pdf', 'فاتورة.pdf'],
  ['Rechnung 12.03.2026', 'Rechnung 12.03.2026.pdf'],
  ['scan.jpg', 'scan.pdf'],
  ['2026%2F03%00.pdf', '2026_03.pdf'],
]) {
  test(`a PDF sent as ${sentName} is downloaded as ${expectedName}`, async () => {
    const key = await uploadPdf(admin, sentName);

    const response = await getMedia(admin, key);

    assert.equal(getDownloadName(response), expectedName);
  });
}

test('a long file name is shortened and keeps its extension', async () => {
  const key = await uploadPdf(admin, `${'a'.repeat(500)}.pdf`);

  const response = await getMedia(admin, key);

  assert.equal(getDownloadName(response), `${'a'.repeat(120)}.pdf`);
});

test('a file of exactly 20 MB is accepted', async () => {
  const response = await postFile(admin, generatePaddedPdf(MAX_DOCUMENT_BYTES));

  assert.equal(response.body.sizeBytes, MAX_DOCUMENT_BYTES);
});

test('raw HEIC answers 415 and names the supported types', async () => {
  const response = await postFile(admin, HEIC_HEADER, 'IMG_0001.HEIC');

  assert.equal(response.status, 415);
  assert.match(response.body.error.message, /JPEG, PNG, WebP and PDF/);
});

const REFUSED_FILES_BY_ERROR_CODE = {
  unsupported_file_type: {
    HTML: () => Buffer.from('<!doctype html><p>Foto</p>'),
    SVG: () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    'an empty file': () => Buffer.alloc(0),
  },
  invalid_image: {
    'a JPEG signature alone': () => Buffer.from([0xff, 0xd8, 0xff, 0xe0]),
    'a truncated JPEG': () => generateTruncatedImage(createImage().jpeg()),
    'a truncated PNG': () => generateTruncatedImage(createImage().png()),
    'a truncated large, rotated JPEG': () =>
      generateTruncatedImage(
        createImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg(),
      ),
  },
  image_too_large: {
    'an image of 200 megapixels': () => generateJpeg(20_000, 10_000),
  },
  file_too_large: {
    'a file one byte over 20 MB': () =>
      generatePaddedPdf(MAX_DOCUMENT_BYTES + 1),
  },
};

for (const [code, files] of Object.entries(REFUSED_FILES_BY_ERROR_CODE)) {
  for (const [description, generateContent] of Object.entries(files)) {
    test(`${description} is refused as ${code}, with nothing stored`, async () => {
      const filesBefore = await listStoredFiles(server);

      const response = await postFile(
        admin,
        await generateContent(),
        'photo.jpg',
      );

      assert.equal(response.body.error.code, code);
      assert.deepEqual(await listStoredFiles(server), filesBefore);
    });
  }
}

test('a request without a file names the field', async () => {
  const response = await admin.client.post('/media', { file: 'photo.jpg' });

  assert.deepEqual(response.body.error.fields, { file: { code: 'required' } });
});

test('a file in another field answers 400', async () => {
  const response = await admin.client
    .post('/media')
    .attach('upload', generatePdf(), 'a.pdf');

  assert.equal(response.status, 400);
});

test('two files in one request answer 400', async () => {
  const response = await postFile(admin, generatePdf()).attach(
    'file',
    generatePdf(),
    'b.pdf',
  );

  assert.equal(response.status, 400);
});

for (const [description, contentType, body] of [
  ['no boundary', 'multipart/form-data', 'text'],
  [
    'a malformed part header',
    'multipart/form-data; boundary=b',
    '--b\r\n?\r\n\r\n\r\n--b--',
  ],
  [
    'no closing boundary',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4',
  ],
]) {
  test(`multipart with ${description} answers 400`, async () => {
    const response = await admin.client
      .post('/media')
      .type(contentType)
      .send(body);

    assert.equal(response.status, 400);
  });
}
