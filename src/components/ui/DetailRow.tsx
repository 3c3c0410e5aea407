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
      <Text
        color="textSecondary"
        style={copyText ? styles.wrappingLabel : styles.label}
      >
        {label}
      </Text>
      <Text
        variant="bodyMedium"
        color={color}
        style={copyText ? styles.reference : styles.value}
      >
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
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.sm + 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { maxWidth: '45%' },
  value: { flex: 1, textAlign: 'right' },
  // A reference is read out digit by digit, so its label wraps before it does.
  wrappingLabel: { flex: 1 },
  reference: { maxWidth: '60%', textAlign: 'right' },
  copy: {
    marginVertical: -11,
    marginLeft: -spacing.lg,
    marginRight: -spacing.md,
  },
});
