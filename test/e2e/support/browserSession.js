import { getInterfaceLanguage, isRightToLeftLanguage } from '@domelda/domain';
import {
  allowPreviewOrigin,
  startPreviewServer,
} from '../../../dev/previewServer.js';
import { startTestServer } from '../../helpers/testServer.js';
import { createAppDriver } from './appDriver.js';
import { launchChromium } from './chromium.js';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 45_000;
// Chromium itself logs this for each 4xx response and each request made offline.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

function collectConsoleErrors(page, consoleErrors) {
  page.on('pageerror', error => consoleErrors.push(error.stack));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !NETWORK_LOG_PATTERN.test(message.text())
    ) {
      consoleErrors.push(message.text());
    }
  });
}

// The first launch in a right-to-left language restarts the app.
function waitForLayoutDirection(page, language) {
  const isRightToLeft = isRightToLeftLanguage(getInterfaceLanguage(language));
  return page.locator(`html[dir=${isRightToLeft ? 'rtl' : 'ltr'}]`).waitFor();
}

// Starts a test server, a preview that serves the bundle at bundlePath, and Chromium.
export async function startBrowserSession(bundlePath, serverOptions) {
  const server = await startTestServer(serverOptions);
  allowPreviewOrigin(server.httpServer);
  const preview = await startPreviewServer({
    port: 0,
    apiUrl: server.url,
    bundleMiddleware: (request, response) =>
      response.sendFile(bundlePath, { dotfiles: 'allow' }),
  });
  const browser = await launchChromium();
  const consoleErrors = [];

  // Opens the app in a new browser context: signed in as `user`, or else signed out.
  async function openApp({
    user,
    language = user?.language ?? 'en',
    link,
    viewport = PHONE_VIEWPORT,
    ...contextOptions
  } = {}) {
    const context = await browser.newContext({
      viewport,
      locale: language,
      timezoneId: 'Europe/Berlin',
      permissions: [
        'clipboard-read',
        'clipboard-write',
        'local-network-access',
      ],
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    collectConsoleErrors(page, consoleErrors);
    const app = createAppDriver({ page, previewUrl: preview.url, language });
    if (user) {
      await app.restartApp();
      await waitForLayoutDirection(page, language);
      await app.signIn(user);
      await page.getByRole('tablist').last().waitFor();
    }
    if (link || !user) {
      await app.openLink(link ?? preview.url);
    }
    return app;
  }

  // Returns the errors that the closed apps logged.
  async function closeApps() {
    for (const context of browser.contexts()) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    return consoleErrors.splice(0);
  }

  async function stopSession() {
    await browser.close();
    await Promise.all([preview.stopServer(), server.stopServer()]);
  }

  return { server, openApp, closeApps, stopSession };
}
