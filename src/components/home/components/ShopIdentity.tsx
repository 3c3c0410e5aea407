import { StyleSheet, View } from 'react-native';
import { useMe } from '../../../hooks';
import { MAX_TIGHT_FONT_SCALE, spacing } from '../../../theme';
import { Logo, Text } from '../../ui';

export function ShopIdentity() {
  const { business } = useMe();
  return (
    <View style={styles.row}>
      <Logo size={40} />
      <View style={styles.names}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TIGHT_FONT_SCALE}
        >
          {business.displayName}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TIGHT_FONT_SCALE}
        >
          {business.vpa}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
