import { render, screen } from '@testing-library/react-native';
import AppText from '../../src/components/common/AppText';
import AppTextInput from '../../src/components/common/AppTextInput';
import i18n from '../../src/locales/i18n';

const ARABIC_TEXT = 'التدفئة لا تعمل';

test.each([
  ['ar', '', 'rtl'],
  ['de', '', 'ltr'],
  ['de', `3 ${ARABIC_TEXT}`, 'rtl'],
  ['ar', `Lindenweg 4 ${ARABIC_TEXT}`, 'ltr'],
  ['ar', '+49 30 23125 000', 'ltr'],
])(
  'on screens in %s, an input that holds "%s" is %s',
  async (language, value, expectedDirection) => {
    await i18n.changeLanguage(language);

    render(<AppTextInput aria-label="Message" value={value} />);

    expect(screen.getByLabelText('Message')).toHaveStyle({
      writingDirection: expectedDirection,
    });
  },
);

test('a German unit label is isolated on an Arabic screen', async () => {
  await i18n.changeLanguage('ar');

  render(<AppText>1. OG</AppText>);

  expect(screen.getByText('\u20681. OG\u2069')).toBeOnTheScreen();
});

test('an Arabic message on a German screen has taller lines', async () => {
  await i18n.changeLanguage('de');

  render(<AppText language="ar">{ARABIC_TEXT}</AppText>);

  expect(screen.getByText(ARABIC_TEXT)).toHaveStyle({ lineHeight: 24 });
});
