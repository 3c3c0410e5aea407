import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { DiscardChangesDialog, Screen, Text } from '../../ui';
import type { FormSubmission } from '../hooks/useAccountForm';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps {
  title: string;
  introduction?: string;
  form: FormSubmission;
  submitLabel: string;
  /** The `dialogProps` of useDiscardGuard. */
  discardDialog?: ComponentProps<typeof DiscardChangesDialog>;
  children: ReactNode;
}

export function FormScreen({
  title,
  introduction,
  form,
  submitLabel,
  discardDialog,
  children,
}: FormScreenProps) {
  return (
    <Screen
      title={title}
      footer={<SubmitButton form={form} label={submitLabel} />}
      contentStyle={styles.content}
    >
      {introduction ? <Text color="textSecondary">{introduction}</Text> : null}
      {children}
      {discardDialog && <DiscardChangesDialog {...discardDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
