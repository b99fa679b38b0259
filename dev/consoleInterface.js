import { createInterface } from 'node:readline';
import { SAMPLE_PASSWORD, USERS } from './sampleData/directory.js';

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

function formatRole({ role, isAdmin, isOwner }) {
  if (role === 'resident') {
    return isOwner ? 'owner' : 'tenant';
  }
  return isAdmin ? 'manager, admin' : role;
}

function formatLogin(user) {
  return `  ${user.email.padEnd(22)}${formatRole(user).padEnd(17)}${languageNames.of(user.language)}`;
}

export function printOverview(config, previewUrl) {
  const translatorDescription = config.hasRealTranslator
    ? config.translationUrl
    : 'a fake that knows only the sample texts. Type t and Enter to stop or start it';
  console.log(`
Domelda is running. Ctrl-C stops it.

  Browser preview  ${previewUrl} (the first load waits for the bundle)
  API              ${config.publicUrl}
  Metro            port ${config.metroPort}, for "npm run android" and "npm run ios"
  Translator       ${translatorDescription}

Sample logins, all with the password ${SAMPLE_PASSWORD}

${Object.values(USERS).map(formatLogin).join('\n')}

Each host name has its own session: open ${previewUrl.replace('//', '//tenant.')} as a second user.
E-mails and push notifications appear below.`);
}

export function listenForTranslatorCommand(fakeTranslator) {
  let isRunning = true;
  createInterface({ input: process.stdin }).on('line', line => {
    if (line.trim().toLowerCase() !== 't') {
      return;
    }
    isRunning = !isRunning;
    if (isRunning) {
      fakeTranslator.startEngine();
    } else {
      fakeTranslator.stopEngine();
    }
    console.log(`The fake translator is ${isRunning ? 'running' : 'stopped'}.`);
  });
}
