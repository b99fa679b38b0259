import { DEFAULT_LANGUAGE, INTERFACE_LANGUAGES } from '@domelda/domain';
import { renderLinkPage } from '../pages/linkPage.js';

// Mail scanners open these pages too, so they read and change nothing in the database.
function sendLinkPage(request, response, kind, parameter) {
  const language =
    request.acceptsLanguages(...INTERFACE_LANGUAGES) || DEFAULT_LANGUAGE;
  response.send(renderLinkPage({ language, kind, parameter }));
}

export function getInvitePage(request, response) {
  sendLinkPage(request, response, 'invite', request.params.token);
}

export function getMagicLinkPage(request, response) {
  sendLinkPage(request, response, 'magic', request.params.token);
}

export function getThreadPage(request, response) {
  sendLinkPage(request, response, 'threads', request.params.id);
}
