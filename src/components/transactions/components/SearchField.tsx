import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { IconButton, TextField } from '../../ui';

const MAX_SEARCH_LENGTH = 100;
const SEARCH_DEBOUNCE_MS = 300;

interface SearchFieldProps {
  /** Called with the trimmed text once typing has paused. */
  onSearch: (search: string) => void;
}

/** Holds the typed text itself, so that a key press renders this field and not the list. */
export function SearchField({ onSearch }: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = text.trim();
  const submitSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(
      () => submitSearch(search),
      search ? SEARCH_DEBOUNCE_MS : 0
    );
    return () => clearTimeout(timer);
  }, [search]);

  return (
    <TextField
      variant="filled"
      label={t('transactions.search.label')}
      placeholder={t('transactions.search.placeholder')}
      icon={Search}
      value={text}
      onChangeText={setText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      containerStyle={styles.field}
      style={styles.input}
      right={
        text !== '' && (
          <IconButton
            icon={X}
            label={t('transactions.search.clear')}
            variant="plain"
            color="textSecondary"
            onPress={() => setText('')}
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
