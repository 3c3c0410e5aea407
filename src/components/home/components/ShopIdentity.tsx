import { StyleSheet, View } from 'react-native';
import { useMe } from '../../../hooks';
import { spacing } from '../../../theme';
import { Logo, Text } from '../../ui';

export function ShopIdentity() {
  const { business } = useMe();
  return (
    <View style={styles.row}>
      <Logo size={40} />
      <View style={styles.names}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {business.displayName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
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
