import { getLocaleText } from './localeText.js';

// Wraps one person's page. Each `key` is a locale key, looked up in the driver's language.
// Screens below the top one stay mounted, so locators match visible elements only.
export function createAppDriver({ page, previewUrl, language }) {
  let currentLanguage = language;

  const getText = (key, values) => getLocaleText(currentLanguage, key, values);
  const filterVisible = locator => locator.filter({ visible: true });
  const getByText = text => filterVisible(page.getByText(text));
  const getByKey = (key, values) =>
    filterVisible(page.getByText(getText(key, values), { exact: true }));
  const getField = key =>
    filterVisible(page.getByLabel(getText(key), { exact: true })).last();
  // An open sheet comes last in the document.
  const getButton = (key, values) =>
    page
      .getByRole('button', { name: getText(key, values), exact: true })
      .last();

  // Accepts domelda://invite/<token> and an e-mail's https://…/links/invite/<token>.
  async function openLink(url) {
    await page.goto(url.replace(/^(domelda:\/|.*\/links)/, previewUrl));
  }

  async function signIn({ email, password }) {
    await getField('auth:signIn.email').fill(email);
    await getField('auth:signIn.password').fill(password);
    await getButton('auth:signIn.submit').click();
  }

  // Clicks `locator` and answers the file dialog with `files`: [{ name, mimeType, buffer }].
  async function chooseFiles(locator, files) {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      locator.click(),
    ]);
    await fileChooser.setFiles(files);
  }

  // The app's code is installed on a phone, so the preview's own files still load offline.
  async function setOffline(isOffline) {
    const previewPattern = `${previewUrl}/**`;
    if (isOffline) {
      await page
        .context()
        .route(previewPattern, async route =>
          route.fulfill({ response: await route.fetch() }),
        );
    }
    await page.context().setOffline(isOffline);
  }

  return {
    page,
    getText,
    getByText,
    getByKey,
    getField,
    getButton,
    getTab: key => page.getByRole('tab', { name: getText(key) }),
    setLanguage(newLanguage) {
      currentLanguage = newLanguage;
    },
    openLink,
    restartApp: () => page.goto(previewUrl),
    signIn,
    chooseFiles,
    setOffline,
  };
}
