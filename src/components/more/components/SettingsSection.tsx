import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Card, SectionHeader } from '../../ui';

interface SettingsSectionProps {
  title: string;
  /** ListRows. */
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} variant="subtle" />
      <Card variant="list">{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
