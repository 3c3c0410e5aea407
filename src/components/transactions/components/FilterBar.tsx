import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMe } from '../../../hooks';
import { spacing } from '../../../theme';
import { IconButton, TextField } from '../../ui';
import type { FilterValues } from '../hooks/useTransactionFilters';
import { DateFilter } from './DateFilter';
import { OptionFilter } from './OptionFilter';

const MAX_SEARCH_LENGTH = 100;
const STATUSES = ['success', 'pending', 'failed'] as const;
const TYPES = ['collection', 'withdrawal', 'reversal', 'fee'] as const;

interface FilterBarProps {
  values: FilterValues;
  onChange: (changes: Partial<FilterValues>) => void;
}

export function FilterBar({ values, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const { isOwner } = useMe();

  return (
    <View style={styles.bar}>
      <TextField
        variant="filled"
        label={t('transactions.search.label')}
        placeholder={t('transactions.search.placeholder')}
        icon={Search}
        value={values.searchText}
        onChangeText={(searchText) => onChange({ searchText })}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        containerStyle={styles.search}
        style={styles.searchInput}
        right={
          values.searchText !== '' && (
            <IconButton
              icon={X}
              label={t('transactions.search.clear')}
              variant="plain"
              color="textSecondary"
              onPress={() => onChange({ searchText: '' })}
              style={styles.clear}
            />
          )
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {isOwner && (
          <DateFilter
            selection={values.range}
            onChange={(range) => onChange({ range })}
          />
        )}
        <OptionFilter
          title={t('transactions.filter.status')}
          anyLabel={t('transactions.filter.anyStatus')}
          options={STATUSES.map((value) => ({
            value,
            label: t(`transactions.status.${value}`),
          }))}
          value={values.status}
          onChange={(status) => onChange({ status })}
        />
        <OptionFilter
          title={t('transactions.filter.type')}
          anyLabel={t('transactions.filter.anyType')}
          options={TYPES.map((value) => ({
            value,
            label: t(`transactions.type.${value}`),
          }))}
          value={values.type}
          onChange={(type) => onChange({ type })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.xs, gap: spacing.sm },
  search: { marginHorizontal: spacing.screen },
  searchInput: { paddingRight: 0 },
  clear: { marginRight: -spacing.md },
  chips: { paddingHorizontal: spacing.screen, gap: spacing.sm },
});
