import {
  DEFAULT_LANGUAGE,
  ENGINE_LANGUAGES,
  INTERFACE_LANGUAGES,
} from '@domelda/domain';
import { renderLinkPage } from '../pages/linkPage.js';

// Mail scanners open these pages too, so they read and change nothing in the database.
function sendLinkPage(request, response, kind, parameter, query) {
  const language =
    request.acceptsLanguages(...INTERFACE_LANGUAGES) || DEFAULT_LANGUAGE;
  response.send(renderLinkPage({ language, kind, parameter, query }));
}

export function getInvitePage(request, response) {
  const { language } = request.query;
  const query = ENGINE_LANGUAGES.includes(language)
    ? `?language=${language}`
    : '';
  sendLinkPage(request, response, 'invite', request.params.token, query);
}

export function getMagicLinkPage(request, response) {
  sendLinkPage(request, response, 'magic', request.params.token);
}

export function getThreadPage(request, response) {
  sendLinkPage(request, response, 'threads', request.params.id);
}
