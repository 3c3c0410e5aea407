import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TextInput } from 'react-native';
import { spacing } from '../../../theme';
import { IconButton, TextField } from '../../ui';

const MAX_SEARCH_LENGTH = 100;
const SEARCH_DEBOUNCE_MS = 300;

interface SearchFieldProps {
  /** Called with the trimmed text once typing has paused. */
  onSearch: (search: string) => void;
}

/** The input is uncontrolled, so a key press renders nothing. */
export function SearchField({ onSearch }: SearchFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [hasText, setHasText] = useState(false);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function handleChangeText(text: string) {
    const search = text.trim();
    setHasText(text !== '');
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(
      () => onSearch(search),
      search ? SEARCH_DEBOUNCE_MS : 0
    );
  }

  function handleClear() {
    inputRef.current?.clear();
    handleChangeText('');
  }

  return (
    <TextField
      variant="filled"
      label={t('transactions.search.label')}
      placeholder={t('transactions.search.placeholder')}
      icon={Search}
      ref={inputRef}
      onChangeText={handleChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      containerStyle={styles.field}
      style={styles.input}
      right={
        hasText && (
          <IconButton
            icon={X}
            label={t('transactions.search.clear')}
            variant="plain"
            color="textSecondary"
            onPress={handleClear}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.screen },
  input: { paddingRight: 0 },
  clear: { marginRight: -spacing.md },
});
