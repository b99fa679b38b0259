import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { selectLanguage, useLanguageStore } from '../../stores/languageStore';
import { getNativeLanguageName } from '../../utils/languageNames';
import Icon from '../common/Icon';
import IconRow from '../common/IconRow';
import LanguageSheet from '../common/LanguageSheet';
import Touchable from '../common/Touchable';

const LanguageButton = () => {
  const { t } = useTranslation();
  const device = useDevice();
  const { language } = useLanguageStore();
  const [isOpen, setIsOpen] = useState(false);
  const languageName = getNativeLanguageName(language);

  return (
    <>
      <Touchable
        aria-label={`${t('language.label')}, ${languageName}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <IconRow
          icon="translate"
          trailing={<Icon name="chevron-down" size={14} />}
        >
          {languageName}
        </IconRow>
      </Touchable>
      {isOpen && (
        <LanguageSheet
          value={language}
          onSelect={nextLanguage => selectLanguage(device, nextLanguage)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default LanguageButton;

const styles = StyleSheet.create({
  button: { alignSelf: 'center', justifyContent: 'center' },
});
