import moment from 'moment';
// moment requires a missing locale dynamically, which crashes a release build.
import 'moment/locale/ar';
import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/it';
import 'moment/locale/pl';
import 'moment/locale/ru';
import 'moment/locale/tr';
import 'moment/locale/uk';

// The default postformat also converts digits to Arabic-Indic. Latin digits
// match the ticket numbers and addresses beside them.
moment.updateLocale('ar', { postformat: text => text.replace(/,/g, '،') });

// The default has only the accusative, which needs a preposition or "тому".
moment.updateLocale('uk', {
  relativeTime: {
    h: (count, hasNoSuffix) => (hasNoSuffix ? 'година' : 'годину'),
  },
});

// An age counts completed units: 47 hours is "a day", and 40 days is "40 days".
moment.relativeTimeRounding(Math.floor);
moment.relativeTimeThreshold('m', 60);
moment.relativeTimeThreshold('h', 24);
moment.relativeTimeThreshold('d', 62);
moment.relativeTimeThreshold('M', 12);

export function setMomentLocale(language) {
  moment.locale(language === 'en' ? 'en-gb' : language);
}
