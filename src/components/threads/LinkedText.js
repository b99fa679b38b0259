import { findLinks } from '@domelda/domain';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { preventLineBreaks } from '../../utils/formatters';
import { getTextDirection } from '../../utils/textDirection';
import AppText from '../common/AppText';
import InlineLink from '../common/InlineLink';

// A right-to-left paragraph would reverse the digit groups of a phone number.
function formatLinkLabel(link, language) {
  const label = preventLineBreaks(link.value);
  return getTextDirection(language) === 'rtl' ? `\u2066${label}\u2069` : label;
}

// A user's text, with tappable URLs, e-mail addresses and phone numbers.
const LinkedText = ({ text, language, linkColor, ...textProps }) => {
  const openUrl = useOpenUrl();
  const links = findLinks(text);

  return (
    <AppText language={language} {...textProps}>
      {links.map((link, index) => (
        <Fragment key={link.start}>
          {text.slice(links[index - 1]?.end ?? 0, link.start)}
          <InlineLink
            color={linkColor}
            style={styles.link}
            onPress={() => openUrl(link.href)}
          >
            {formatLinkLabel(link, language)}
          </InlineLink>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end ?? 0)}
    </AppText>
  );
};

export default LinkedText;

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
