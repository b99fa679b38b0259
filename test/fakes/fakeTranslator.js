import { ENGINE_LANGUAGES } from '@domelda/domain';

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

// `phrases` is a list of { de: 'Danke', it: 'Grazie' }. Any other text becomes "[de] text".
export function createFakeTranslator({ phrases = [] } = {}) {
  let isRunning = true;
  const calls = [];

  function assertRunning() {
    if (!isRunning) {
      throw new Error('The fake translator is stopped');
    }
  }

  return {
    calls,
    async translate(text, from, to) {
      calls.push({ text, from, to });
      assertRunning();
      return (
        phrases.find(phrase => phrase[from] === text)?.[to] ?? `[${to}] ${text}`
      );
    },
    async listLanguages() {
      assertRunning();
      return ENGINE_LANGUAGES.map(code => ({
        code,
        name: languageNames.of(code),
      }));
    },
    stopEngine() {
      isRunning = false;
    },
    startEngine() {
      isRunning = true;
    },
  };
}
