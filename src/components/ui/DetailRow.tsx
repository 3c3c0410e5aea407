import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { spacing } from '../../theme';
import type { ColorName } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  color?: ColorName;
  /** Adds a button that copies this text. */
  copyText?: string;
}

export function DetailRow({ label, value, color, copyText }: DetailRowProps) {
  const { t } = useTranslation();
  const copyToClipboard = useCopyToClipboard();

  return (
    <View style={styles.row}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View style={styles.valueGroup}>
        <Text variant="bodyMedium" color={color} style={styles.value}>
          {value}
        </Text>
        {copyText ? (
          <IconButton
            icon={Copy}
            iconSize={18}
            label={t('common.copyValue', { label })}
            variant="plain"
            color="link"
            onPress={() => copyToClipboard(copyText)}
            style={styles.copy}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit beside its label moves below it, so that neither breaks.
  row: {
    paddingVertical: spacing.sm + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  valueGroup: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  value: { flexShrink: 1 },
  copy: {
    marginVertical: -11,
    marginLeft: -spacing.xs,
    marginRight: -spacing.md,
  },
});
