import { getTextFunction } from '../locales/i18n.js';
import {
  buildButton,
  buildNote,
  buildParagraph,
  renderEmail,
} from './emailLayout.js';

export function buildLinkUrl(publicUrl, { kind, token }) {
  return `${publicUrl}/links/${kind}/${token}`;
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
