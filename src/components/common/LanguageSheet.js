import { ENGINE_LANGUAGES, INTERFACE_LANGUAGES } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { joinParts } from '../../utils/formatters';
import {
  getLanguageName,
  getNativeLanguageName,
} from '../../utils/languageNames';
import { matchesSearch } from '../../utils/search';
import BottomSheet from './BottomSheet';
import Divider from './Divider';
import NoSearchResults from './NoSearchResults';
import OptionRow from './OptionRow';
import SearchField from './SearchField';

// Lists the languages of the screens first, then the rest of `languages`.
const LanguageSheet = ({
  title,
  languages = ENGINE_LANGUAGES,
  value,
  onSelect,
  onClose,
}) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matchingLanguages = [
    ...new Set([...INTERFACE_LANGUAGES, ...languages]),
  ].filter(language =>
    matchesSearch(
      [getNativeLanguageName(language), getLanguageName(language)],
      search,
    ),
  );

  const [handleSelect] = useAsyncAction(language => {
    onClose();
    return onSelect(language);
  });

  const renderLanguage = ({ item: language }) => (
    <OptionRow
      title={getNativeLanguageName(language)}
      subtitle={joinParts(
        getLanguageName(language),
        !INTERFACE_LANGUAGES.includes(language) && t('language.messagesOnly'),
      )}
      isSelected={language === value}
      onPress={() => handleSelect(language)}
    />
  );

  return (
    <BottomSheet
      isFullHeight
      hasList
      title={title ?? t('language.label')}
      onClose={onClose}
    >
      <SearchField onSearch={setSearch} />
      <FlatList
        data={matchingLanguages}
        keyExtractor={language => language}
        renderItem={renderLanguage}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoSearchResults}
      />
    </BottomSheet>
  );
};

export default LanguageSheet;

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
