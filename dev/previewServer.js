import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import cors from 'cors';
import express from 'express';

const PREVIEW_BUNDLE_PATH = '/dev/preview/index.bundle';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');
const FONT_DIRECTORIES = [
  'src/assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
];
const BOLD_FONT_NAMES = ['Inter-SemiBold', 'Inter-Bold', 'Inter-ExtraBold'];
const FONT_NAMES = ['Inter-Regular', ...BOLD_FONT_NAMES, 'MaterialDesignIcons'];
// Inter has no Arabic. A browser picks the fallback's weight by fontWeight, which the app never sets.
const ARABIC_BOLD_SOURCES =
  "local('Noto Sans Arabic Bold'), local('Geeza Pro Bold'), local('Segoe UI Bold')";
const PREVIEW_ORIGIN_PATTERN =
  /^http:\/\/(([\w-]+\.)?localhost|127\.0\.0\.1):\d+$/;

function renderFontFaces() {
  return [
    ...FONT_NAMES.map(
      name =>
        `@font-face { font-family: ${name}; src: url(/fonts/${name}.ttf); }`,
    ),
    ...BOLD_FONT_NAMES.map(
      name =>
        `@font-face { font-family: ${name}; src: ${ARABIC_BOLD_SOURCES}; unicode-range: U+600-6FF; }`,
    ),
  ].join('\n');
}

function renderPage(apiUrl) {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Domelda</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="/preview.css">
  <style>${renderFontFaces()}</style>
  <div id="root" data-api-url="${apiUrl}"></div>
  <script src="${PREVIEW_BUNDLE_PATH}?platform=web"></script>
</html>`;
}

// A phone sends no Origin header, so the API itself has no CORS handling.
export function allowPreviewOrigin(apiHttpServer) {
  const handleCors = cors({ origin: PREVIEW_ORIGIN_PATTERN, maxAge: 600 });
  const [handleRequest] = apiHttpServer.listeners('request');
  apiHttpServer.off('request', handleRequest);
  apiHttpServer.on('request', (request, response) =>
    handleCors(request, response, () => handleRequest(request, response)),
  );
}

// bundleMiddleware serves PREVIEW_BUNDLE_PATH: Metro in development, a built file in tests.
export async function startPreviewServer({ port, apiUrl, bundleMiddleware }) {
  const app = express();
  for (const directory of FONT_DIRECTORIES) {
    app.use('/fonts', express.static(path.join(PROJECT_DIRECTORY, directory)));
  }
  app.get('/preview.css', (request, response) =>
    response.sendFile('preview/preview.css', { root: import.meta.dirname }),
  );
  // A path without a file extension is a screen or a deep link.
  app.get(/^[^.]*$/, (request, response) => response.send(renderPage(apiUrl)));
  app.use(bundleMiddleware);

  const httpServer = createServer(app).listen(port, '127.0.0.1');
  await once(httpServer, 'listening');

  async function stopServer() {
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
  }

  return { url: `http://localhost:${httpServer.address().port}`, stopServer };
}
