import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../../hooks';
import { formatRupees } from '../../../utils';
import { AmountText, Text } from '../../ui';
import type { CollectionDraft } from '../hooks/useCollectionDraft';

export function RequestHeading({ amountPaise, note }: CollectionDraft) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <View>
      {amountPaise === null || isCompact ? (
        <Text variant="title" isCentered>
          {amountPaise === null
            ? t('collect.scan.anyAmount')
            : formatRupees(amountPaise)}
        </Text>
      ) : (
        <AmountText amountPaise={amountPaise} />
      )}
      {note ? (
        <Text
          color="textSecondary"
          isCentered
          numberOfLines={isCompact ? 1 : 2}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
