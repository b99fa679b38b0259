import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { serializePdf } from '../../dev/sampleData/serializePdf.js';
import { getBody } from './apiClient.js';

const PDF_OBJECTS = [
  '<< /Type /Catalog /Pages 2 0 R >>',
  '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
  '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >>',
];

// Returns a sharp instance of one colour.
export function createImage(width = 640, height = 480) {
  return sharp({
    create: { width, height, channels: 3, background: 'steelblue' },
  });
}

export function generateJpeg(width, height) {
  return createImage(width, height).jpeg({ optimiseCoding: false }).toBuffer();
}

// Returns a PDF with one empty A4 page.
export function generatePdf() {
  return serializePdf(PDF_OBJECTS);
}

// Returns the supertest request.
export function postFile(user, content, fileName = 'photo.jpg') {
  return user.client.post('/media').attach('file', content, fileName);
}

// Returns the media key.
export async function uploadFile(user, content, fileName) {
  const { key } = await getBody(postFile(user, content, fileName));
  return key;
}

export async function uploadPhoto(user) {
  return uploadFile(user, await generateJpeg());
}

export function uploadPdf(user, fileName = 'Angebot.pdf') {
  return uploadFile(user, generatePdf(), fileName);
}

// Returns the supertest request; the body of a successful response is a Buffer.
export function getMedia(user, key, query) {
  return user.client.get(`/media/${key}`, query);
}

export async function buildDocumentInput(manager, fields) {
  return {
    id: randomUUID(),
    title: 'Hausordnung',
    scope: 'org',
    fileKey: fields?.fileKey ?? (await uploadPdf(manager, 'Hausordnung.pdf')),
    ...fields,
  };
}

// Publishes a PDF to the whole organisation, unless `fields` says otherwise.
export async function createDocument(manager, fields) {
  const input = await buildDocumentInput(manager, fields);
  return getBody(manager.client.post('/documents', input));
}

// Returns the path of every file in the media directory, staged files included.
export async function listStoredFiles({ config }) {
  const entries = await readdir(config.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name))
    .sort();
}
