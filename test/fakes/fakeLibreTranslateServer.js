import { once } from 'node:events';
import { ENGINE_LANGUAGES } from '@domelda/domain';
import express from 'express';

const HTML_ENTITIES = { amp: '&', copy: '©', lt: '<', reg: '®' };

// Returns "[de] text", with the real engine's faults: it leaves capitals
// untranslated, decodes HTML entities and drops the text after an emoji.
function translateWithQuirks(text, target) {
  if (!/[\p{Ll}\p{Lo}]/u.test(text)) {
    return text;
  }
  const corruptedText = text
    .replace(/&(amp|copy|lt|reg);?/g, (entity, name) => HTML_ENTITIES[name])
    .replace(/\p{Extended_Pictographic}.*/su, '');
  return `[${target}] ${corruptedText}`;
}

function getErrorStatus(body, { apiKey, characterLimit = Infinity }) {
  if (apiKey && body.api_key !== apiKey) {
    return body.api_key ? 403 : 400;
  }
  const isValid =
    [body.source, body.target].every(code => ENGINE_LANGUAGES.includes(code)) &&
    [body.q].flat().every(text => text && text.length <= characterLimit);
  return isValid ? null : 400;
}

function sendTranslation({ body }, response, options) {
  const errorStatus = getErrorStatus(body, options);
  if (errorStatus) {
    response.status(errorStatus).json({ error: 'Ungültige Anfrage' });
    return;
  }
  const translateText = text => translateWithQuirks(text, body.target);
  response.json({
    translatedText: Array.isArray(body.q)
      ? body.q.map(translateText)
      : translateText(body.q),
  });
}

function sendLanguages(request, response) {
  response.json(
    ENGINE_LANGUAGES.map(code => ({
      code,
      name: `Language ${code}`,
      targets: ENGINE_LANGUAGES,
    })),
  );
}

const FAULT_HANDLERS = {
  refuse: response => response.socket.destroy(),
  nonsense: response => response.send('<html>Welcome to nginx!</html>'),
  empty: response => response.json({ translatedText: '' }),
  partial: response => response.json({ translatedText: ['Hallo'] }),
  nulCharacter: response => response.json({ translatedText: 'Hal\0lo' }),
  rateLimit: response => response.status(429).json({ error: 'Slowdown' }),
  forbidden: response => response.status(403).json({ error: 'Banned' }),
  serverError: response => response.status(500).json({ error: 'Failure' }),
};

// Serves LibreTranslate's HTTP API on loopback. `options` is { apiKey?, characterLimit? }.
// The mode is 'normal', 'hang' or a key of FAULT_HANDLERS.
export async function startFakeLibreTranslateServer(options = {}) {
  let mode = 'normal';
  const requests = [];
  const resumeCallbacks = [];

  function applyMode(request, response, next) {
    requests.push({ path: request.path, ...request.body });
    if (mode === 'normal') {
      next();
    } else if (mode === 'hang') {
      resumeCallbacks.push(next);
    } else {
      FAULT_HANDLERS[mode](response);
    }
  }

  const httpServer = express()
    .use(express.json(), applyMode)
    .get('/languages', sendLanguages)
    .post('/translate', (request, response) =>
      sendTranslation(request, response, options),
    )
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    requests,
    setMode(newMode) {
      mode = newMode;
    },
    // Responds normally to the oldest requestCount hanging requests.
    resumeRequests(requestCount = Infinity) {
      resumeCallbacks.splice(0, requestCount).forEach(next => next());
    },
    async stopServer() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
