import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiQueries } from '../../../hooks';
import { flattenPages } from '../../../services';
import { spacing } from '../../../theme';
import { TransactionRow } from '../../transactions';
import { Button, Card, Dialog, QueryFallback, Text } from '../../ui';

const MAX_ROW_COUNT = 20;

interface TransactionPickerModalProps {
  isVisible: boolean;
  onSelect: (transactionId: string) => void;
  onClose: () => void;
}

export function TransactionPickerModal({
  isVisible,
  onSelect,
  onClose,
}: TransactionPickerModalProps) {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...useApiQueries().transactions(),
    select: flattenPages,
    enabled: isVisible,
  });
  const transactions = query.data?.slice(0, MAX_ROW_COUNT);

  return (
    <Dialog
      isVisible={isVisible}
      title={t('support.picker.title')}
      onClose={onClose}
      footer={
        <Button label={t('common.cancel')} variant="link" onPress={onClose} />
      }
    >
      {transactions ? (
        <View style={styles.list}>
          <Text variant="label" color="textSecondary" isCentered>
            {t(
              transactions.length > 0
                ? 'support.picker.hint'
                : 'support.picker.empty'
            )}
          </Text>
          <Card variant="list" style={styles.rows}>
            {transactions.map((transaction) => (
              <TransactionRow
                key={transaction.id}
                transaction={transaction}
                onPress={({ id }) => onSelect(id)}
              />
            ))}
          </Card>
        </View>
      ) : (
        <QueryFallback query={query} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  // The rows have their own padding.
  rows: { marginHorizontal: -spacing.lg },
});
