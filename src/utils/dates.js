import moment from 'moment';
import i18n from '../locales/i18n';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

// Also true for a future timestamp, which a slow device clock produces.
function isUnderOneMinuteOld(timestamp) {
  return moment().diff(timestamp, 'minutes') < 1;
}

function countCalendarDaysSince(timestamp) {
  return moment().startOf('day').diff(moment(timestamp).startOf('day'), 'days');
}

function formatLongDate(date) {
  return date.format(
    date.isSame(moment(), 'year')
      ? i18n.t('dateFormats.weekdayAndDate')
      : i18n.t('dateFormats.weekdayDateAndYear'),
  );
}

// "20 minutes"; at least "a minute".
export function formatDurationSince(timestamp) {
  const minuteCount = Math.max(1, moment().diff(timestamp, 'minutes'));
  return moment.duration(minuteCount, 'minutes').humanize();
}

// "just now" or "20 minutes".
export function formatAge(timestamp) {
  return isUnderOneMinuteOld(timestamp)
    ? i18n.t('time.justNow')
    : formatDurationSince(timestamp);
}

// "just now" or "20 minutes ago".
export function formatTimeAgo(timestamp) {
  return isUnderOneMinuteOld(timestamp)
    ? i18n.t('time.justNow')
    : moment(timestamp).fromNow();
}

export function formatTime(timestamp) {
  return moment(timestamp).format('LT');
}

export function formatDate(timestamp) {
  return moment(timestamp).format('ll');
}

export function formatDateTime(timestamp) {
  return moment(timestamp).format('lll');
}

// "Today", "Yesterday" or "Friday, 15 January".
export function formatDayLabel(timestamp) {
  const dayCount = countCalendarDaysSince(timestamp);
  if (dayCount <= 0) {
    return i18n.t('time.today');
  }
  return dayCount === 1
    ? i18n.t('time.yesterday')
    : formatLongDate(moment(timestamp));
}

// "10:15" today, "Tue" within a week, otherwise "15/01/2027".
export function formatListTime(timestamp) {
  const dayCount = countCalendarDaysSince(timestamp);
  if (dayCount <= 0) {
    return formatTime(timestamp);
  }
  return moment(timestamp).format(dayCount < DAYS_PER_WEEK ? 'ddd' : 'L');
}

// calendarDate is YYYY-MM-DD and names the same day in every time zone.
export function formatCalendarDate(calendarDate) {
  return formatLongDate(moment(calendarDate, CALENDAR_DATE_FORMAT));
}

export function getCurrentCalendarDate() {
  return moment().format(CALENDAR_DATE_FORMAT);
}
