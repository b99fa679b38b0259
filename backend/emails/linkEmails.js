import { getTextFunction } from '../locales/i18n.js';
import {
  buildButton,
  buildNote,
  buildParagraph,
  renderEmail,
} from './emailLayout.js';

// managerLanguage is the default of an invite, so any other language is the
// admin's choice. The app preselects it instead of the device's language.
export function buildLinkUrl(publicUrl, link) {
  const { kind, token, language, managerLanguage } = link;
  const url = `${publicUrl}/links/${kind}/${token}`;
  return kind === 'invite' && language !== managerLanguage
    ? `${url}?language=${language}`
    : url;
}

// `link` is the result of issueLinkToken. Returns the argument of mailer.sendEmail.
export function buildLinkEmail(publicUrl, link) {
  const { kind, language, organisationName } = link;
  const t = getTextFunction(language, 'account');
  const content = renderEmail({
    language,
    organisationName,
    subject: t(`${kind}.subject`, { organisationName }),
    heading: t(`${kind}.heading`),
    blocks: [
      buildParagraph(t('greeting', { name: link.displayName })),
      buildParagraph(
        t(`${kind}.message`, { organisationName, context: link.role }),
      ),
      buildButton(t(`${kind}.button`), buildLinkUrl(publicUrl, link)),
      buildParagraph(t('deviceHint')),
      buildNote(t(`${kind}.note`)),
    ],
  });
  return { to: link.email, ...content };
}
