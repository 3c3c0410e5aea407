import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMe } from '../../../hooks';
import { spacing } from '../../../theme';
import type { FilterValues } from '../hooks/useTransactionFilters';
import { DateFilter } from './DateFilter';
import { OptionFilter } from './OptionFilter';
import { SearchField } from './SearchField';

const STATUSES = ['success', 'pending', 'failed'] as const;
const TYPES = ['collection', 'withdrawal', 'reversal', 'fee'] as const;

interface FilterBarProps {
  values: FilterValues;
  onChange: (changes: Partial<FilterValues>) => void;
  onSearch: (search: string) => void;
}

export function FilterBar({ values, onChange, onSearch }: FilterBarProps) {
  const { t } = useTranslation();
  const { isOwner } = useMe();

  return (
    <View style={styles.bar}>
      <SearchField onSearch={onSearch} />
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
  chips: { paddingHorizontal: spacing.screen, gap: spacing.sm },
});
