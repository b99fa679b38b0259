import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import TextField from './TextField';

const DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 200;

// Holds the typed text itself, and calls onSearch with it trimmed and debounced.
const SearchField = ({ placeholder, onSearch, style }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const timeoutRef = useRef(null);
  const label = placeholder ?? t('search.label');

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  const handleChangeText = nextText => {
    setText(nextText);
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(
      () => onSearch(nextText.trim()),
      DEBOUNCE_MS,
    );
  };

  const clearAction = {
    icon: 'close',
    label: t('search.clear'),
    onPress: () => handleChangeText(''),
  };

  return (
    <TextField
      type="search"
      role="searchbox"
      icon="magnify"
      aria-label={label}
      placeholder={label}
      maxLength={MAX_SEARCH_LENGTH}
      value={text}
      onChangeText={handleChangeText}
      action={text ? clearAction : undefined}
      style={[styles.field, style]}
    />
  );
};

export default SearchField;

const styles = StyleSheet.create({
  field: { marginTop: SPACING.md, marginHorizontal: SPACING.lg },
});
