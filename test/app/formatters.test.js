import i18n from '../../src/locales/i18n';
import {
  formatAge,
  formatCalendarDate,
  formatDayLabel,
  formatDurationSince,
  formatListTime,
  formatTime,
  formatTimeAgo,
  getCurrentCalendarDate,
} from '../../src/utils/dates';
import { getErrorText, getFieldErrorText } from '../../src/utils/errorText';
import {
  formatBadgeCount,
  formatFileSize,
  formatInitials,
  formatLocation,
  formatPhone,
  formatUserName,
} from '../../src/utils/formatters';
import {
  getLanguageName,
  getNativeLanguageName,
} from '../../src/utils/languageNames';
import { matchesSearch } from '../../src/utils/search';

// Timestamps have no offset, so they are in the local time zone.
const NOW = new Date('2027-01-15T00:30:00');

beforeEach(async () => {
  await i18n.changeLanguage('en');
  jest.spyOn(Date, 'now').mockReturnValue(NOW.getTime());
});

afterEach(() => Date.now.mockRestore());

describe('dates', () => {
  test.each([
    ['2027-01-15T00:35:00', 'just now'],
    ['2027-01-15T00:29:10', 'just now'],
    ['2027-01-14T23:40:00', '50 minutes'],
    ['2027-01-13T01:30:00', 'a day'],
    ['2026-12-06T00:00:00', '40 days'],
  ])('the age of %s is "%s"', (timestamp, expectedText) => {
    expect(formatAge(timestamp)).toBe(expectedText);
  });

  test('a duration is at least a minute', () => {
    expect(formatDurationSince(NOW)).toBe('a minute');
  });

  test('a duration of one hour in Ukrainian is in the nominative', async () => {
    await i18n.changeLanguage('uk');

    expect(formatDurationSince('2027-01-14T23:30:00')).toBe('година');
  });

  test.each([
    ['de', 'vor 3 Tagen'],
    ['tr', '3 gün önce'],
    ['pl', '3 dni temu'],
    ['uk', '3 дні тому'],
    ['ru', '3 дня назад'],
    ['ar', 'منذ 3 أيام'],
  ])('a relative time in %s is "%s"', async (language, expectedText) => {
    await i18n.changeLanguage(language);

    expect(formatTimeAgo('2027-01-12T00:00:00')).toBe(expectedText);
  });

  test.each([
    ['2027-01-15T00:01:00', 'Today'],
    ['2027-01-14T23:59:00', 'Yesterday'],
    ['2027-01-05T12:00:00', 'Tuesday, 5 January'],
    ['2026-12-31T12:00:00', 'Thursday, 31 December 2026'],
  ])('the day label of %s is "%s"', (timestamp, expectedText) => {
    expect(formatDayLabel(timestamp)).toBe(expectedText);
  });

  test.each([
    ['2027-01-15T00:15:00', '00:15'],
    ['2027-01-12T12:00:00', 'Tue'],
    ['2027-01-08T12:00:00', '08/01/2027'],
  ])('the list time of %s is "%s"', (timestamp, expectedText) => {
    expect(formatListTime(timestamp)).toBe(expectedText);
  });

  test.each([
    ['en', 'Friday, 15 January'],
    ['de', 'Freitag, 15. Januar'],
    ['it', 'venerdì 15 gennaio'],
    ['tr', '15 Ocak Cuma'],
    ['pl', 'piątek, 15 stycznia'],
    ['uk', 'пʼятниця, 15 січня'],
    ['ru', 'пятница, 15 января'],
    ['ar', 'الجمعة، 15 يناير'],
  ])('a calendar date in %s is "%s"', async (language, expectedText) => {
    await i18n.changeLanguage(language);

    expect(formatCalendarDate('2027-01-15')).toBe(expectedText);
  });

  test.each([
    ['tr', '31 Aralık 2026 Perşembe'],
    ['pl', 'czwartek, 31 grudnia 2026'],
    ['uk', 'четвер, 31 грудня 2026 р.'],
    ['ru', 'четверг, 31 декабря 2026 г.'],
    ['ar', 'الخميس، 31 ديسمبر 2026'],
  ])('a date of another year in %s is "%s"', async (language, expectedText) => {
    await i18n.changeLanguage(language);

    expect(formatCalendarDate('2026-12-31')).toBe(expectedText);
  });

  test('the current calendar date is the local day', () => {
    expect(getCurrentCalendarDate()).toBe('2027-01-15');
  });

  test('Arabic times use Latin digits', async () => {
    await i18n.changeLanguage('ar');

    expect(formatTime('2027-01-14T08:02:00')).toBe('08:02');
  });
});

describe('formatters', () => {
  test.each([
    ['en', 1, '1 KB'],
    ['en', 240 * 1024, '240 KB'],
    ['en', 1024 * 1024 - 1, '1 MB'],
    ['de', 1.5 * 1024 * 1024, '1,5 MB'],
    ['uk', 1.5 * 1024 * 1024, '1,5 МБ'],
  ])('in %s, %d bytes are "%s"', async (language, sizeBytes, expectedText) => {
    await i18n.changeLanguage(language);

    expect(formatFileSize(sizeBytes)).toBe(expectedText);
  });

  test.each([
    ['Giulia Rossi', 'GR'],
    ['anna von der Weide', 'AW'],
    ['Олена', 'О'],
    ['🙂', ''],
  ])('the initials of "%s" are "%s"', (name, expectedInitials) => {
    expect(formatInitials(name)).toBe(expectedInitials);
  });

  test('a location without a unit is the property alone', () => {
    expect(
      formatLocation({ propertyName: 'Am Markt 7', unitLabel: null }),
    ).toBe('Am Markt 7');
  });

  test('a location is isolated in a right-to-left language', async () => {
    await i18n.changeLanguage('ar');

    expect(
      formatLocation({ propertyName: 'Lindenweg 4', unitLabel: '3.1' }),
    ).toBe('\u2068Lindenweg 4 · 3.1\u2069');
  });

  test('a null name is a deleted user', () => {
    expect(formatUserName(null)).toBe('Deleted user');
  });

  test('a badge count is capped at 99', () => {
    expect(formatBadgeCount(100)).toBe('99+');
  });
});

describe('language names', () => {
  test("a language is named in the reader's language", async () => {
    await i18n.changeLanguage('de');

    expect(getLanguageName('it')).toBe('Italienisch');
  });

  test('a native name is in its own language', () => {
    expect(getNativeLanguageName('uk')).toBe('Українська');
  });

  test('an unknown language code is not shown', () => {
    expect(getLanguageName('xx')).toBe('another language');
  });
});

test('a phone number has no space at which a line can break', () => {
  expect(formatPhone('030 23125 000')).toBe('030\u00a023125\u00a0000');
});

describe('error texts', () => {
  test('an unknown error code gives the generic text', () => {
    expect(
      getErrorText({ code: 'added_later', message: 'Technical text' }),
    ).toBe('Something went wrong. Please try again.');
  });

  test('a field error names its limit', () => {
    expect(getFieldErrorText({ code: 'too_long', max: 120 })).toBe(
      'Use at most 120 characters.',
    );
  });
});

test.each(['strasse', 'TÜR', 'tur'])(
  'matchesSearch finds %s as the server does',
  search => {
    expect(matchesSearch(['Haustür Lange Straße'], search)).toBe(true);
  },
);
