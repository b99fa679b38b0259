import i18n from '../locales/i18n';
import { getTextDirection } from './textDirection';

const BYTES_PER_KILOBYTE = 1024;
const MAX_BADGE_COUNT = 99;

export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) {
    return i18n.t('fileSize.kilobytes', { size: kilobytes });
  }
  const megabytes = Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1));
  return i18n.t('fileSize.megabytes', {
    size: String(megabytes).replace('.', i18n.t('fileSize.decimalSeparator')),
  });
}

// "Damage · Lindenweg 4"; empty parts are omitted.
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

// Wraps text in Unicode isolates, so that "4 · 3.1" or "+49 30" keeps its order
// inside a right-to-left line.
export function isolateDirection(text) {
  return getTextDirection() === 'rtl' ? `\u2068${text}\u2069` : text;
}

export function formatLocation({ propertyName, unitLabel }) {
  return isolateDirection(joinParts(propertyName, unitLabel));
}

export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00a0');
}

export function formatPhone(phone) {
  return isolateDirection(preventLineBreaks(phone));
}

export function formatAddress({ street, postcode, city }) {
  return isolateDirection(`${street}, ${postcode} ${city}`);
}

// "Owner · Lindenweg 4 · 3.1", for an item of a user's `units`.
export function formatResidentUnit({ isOwner, propertyName, label }) {
  return joinParts(
    isOwner ? i18n.t('partyType.owner') : i18n.t('partyType.tenant'),
    formatLocation({ propertyName, unitLabel: label }),
  );
}

export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function formatTicketNumber(number) {
  return isolateDirection(`#${number}`);
}

// The server sends null as the name of a deleted account.
export function formatUserName(name) {
  return name ?? i18n.t('deletedUser');
}

// The first letters of the first and the last word.
export function formatInitials(name) {
  const words = name.match(/\p{L}\S*/gu) ?? [];
  return [...words.slice(0, 1), ...words.slice(1).slice(-1)]
    .map(word => [...word][0].toUpperCase())
    .join('');
}
