import i18n from '../../locales/i18n';
import { formatUserName } from '../../utils/formatters';

export function getThreadName({ kind, recipient }) {
  return kind === 'internal'
    ? i18n.t('threads:notes')
    : formatUserName(recipient.name);
}

// "Tenant", "Owner" or "Provider", as a manager sees the thread's other side.
export function getPartyLabel({ kind, recipient }) {
  return kind === 'internal'
    ? i18n.t('threads:managersOnly')
    : i18n.t(`partyType.${recipient.type}`);
}

// Returns the props of the thread's Avatar.
export function getThreadAvatar({ kind, recipient }) {
  if (kind === 'internal') {
    return { icon: 'lock-outline', tone: 'warning' };
  }
  switch (recipient.type) {
    case 'provider':
      return { icon: 'account-hard-hat-outline', tone: 'provider' };
    case 'manager':
      return { icon: 'home-city-outline', tone: 'info' };
    default:
      return {
        name: recipient.name,
        icon: 'account-outline',
        tone: recipient.type === 'owner' ? 'success' : 'info',
      };
  }
}

// Returns the thread's subject as the `source` of a TranslatedText.
export function getSubjectSource(thread) {
  const {
    subject,
    originalSubject,
    subjectLang,
    translationPending,
    translationFailed,
  } = thread;
  return {
    text: originalSubject,
    lang: subjectLang,
    translatedText: subject === originalSubject ? null : subject,
    translationPending,
    translationFailed,
  };
}
