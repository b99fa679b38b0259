import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '@domelda/domain';
import sharp from 'sharp';
import { getBody } from '../helpers/apiClient.js';
import { createResidentFixture } from '../helpers/directoryFixtures.js';
import {
  createDocument,
  createImage,
  generateJpeg,
  getMedia,
  postFile,
  uploadFile,
  uploadPhoto,
} from '../helpers/mediaFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import { createTicket } from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);
const { manager, resident } = await createResidentFixture(server);

// Noise is the content that compresses worst.
function generateNoisePng(edgePixels) {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  return sharp({
    create: { width: edgePixels, height: edgePixels, channels: 3, noise },
  })
    .png()
    .toBuffer();
}

function generateSidewaysPhoto(width, height) {
  return createImage(width, height)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' },
    })
    .jpeg()
    .toBuffer();
}

async function getImageMetadata(user, key, query) {
  return sharp(await getBody(getMedia(user, key, query))).metadata();
}

async function getDimensions(user, key, query) {
  const { width, height } = await getImageMetadata(user, key, query);
  return [width, height];
}

test('a photo with an EXIF rotation is turned upright', async () => {
  const key = await uploadFile(resident, await generateSidewaysPhoto(800, 600));

  assert.deepEqual(await getDimensions(resident, key), [600, 800]);
});

test('a photo loses its EXIF data, which holds the GPS position', async () => {
  const key = await uploadFile(resident, await generateSidewaysPhoto(800, 600));

  const { exif } = await getImageMetadata(resident, key);

  assert.equal(exif, undefined);
});

test('a 48-megapixel portrait photo on a ticket is served at 1,600 px', async () => {
  const key = await uploadFile(
    resident,
    await generateSidewaysPhoto(8000, 6000),
  );

  await createTicket(resident, { photoKeys: [key] });

  assert.deepEqual(await getDimensions(manager, key), [1200, 1600]);
});

test('an image over 5 MB is served within that limit on a ticket', async () => {
  const { key, sizeBytes } = await getBody(
    postFile(resident, await generateNoisePng(1600)),
  );
  await createTicket(resident, { photoKeys: [key] });

  const content = await getBody(getMedia(manager, key));

  assert.ok(sizeBytes > MAX_PHOTO_BYTES);
  assert.ok(content.length <= MAX_PHOTO_BYTES);
});

test('a document image keeps its size', async () => {
  const fileKey = await uploadFile(manager, await generateJpeg(2480, 3508));

  await createDocument(manager, { fileKey });

  assert.deepEqual(await getDimensions(resident, fileKey), [2480, 3508]);
});

test('a thumbnail has a long edge of 320 px', async () => {
  const key = await uploadPhoto(resident);

  assert.deepEqual(
    await getDimensions(resident, key, { size: 'thumbnail' }),
    [320, 240],
  );
});

test('the thumbnail of an image of noise is under 30 KB', async () => {
  const key = await uploadFile(resident, await generateNoisePng(320));

  const thumbnail = await getBody(
    getMedia(resident, key, { size: 'thumbnail' }),
  );

  assert.ok(thumbnail.length < 30_000);
});

test('an unknown size answers 400', async () => {
  const key = await uploadPhoto(resident);

  const response = await getMedia(resident, key, { size: 'full' });

  assert.equal(response.status, 400);
});
