import { ENGINE_LANGUAGES } from '@domelda/domain';

// `phrases` is a list of { de: 'Danke', it: 'Grazie' }. Any other text becomes "[de] text".
export function createFakeTranslator({ phrases = [] } = {}) {
  let isRunning = true;
  const calls = [];
  return {
    calls,
    async translate(text, from, to) {
      calls.push({ text, from, to });
      if (!isRunning) {
        throw new Error('The fake translator is stopped');
      }
      return (
        phrases.find(phrase => phrase[from] === text)?.[to] ?? `[${to}] ${text}`
      );
    },
    async listLanguages() {
      return ENGINE_LANGUAGES.map(code => ({ code, name: code }));
    },
    stopEngine() {
      isRunning = false;
    },
    startEngine() {
      isRunning = true;
    },
  };
}
