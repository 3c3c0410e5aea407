import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useApi,
  useErrorText,
  useIsOnline,
  useServices,
  useToday,
} from '../../../hooks';
import { getLanguage } from '../../../locales';
import { spacing } from '../../../theme';
import { Button, Chip, Dialog, FormStatus, IconButton } from '../../ui';
import { formatRange, resolveRange } from '../utils/dateRanges';
import type { ClosedRange, RangeSelection } from '../utils/dateRanges';
import { DateRangeFields } from './DateRangeFields';

const PRESETS = ['thisMonth', 'lastMonth', 'financialYear'] as const;

interface StatementButtonProps {
  /** The list's date filter, which the dialog starts from. */
  initialSelection: RangeSelection | undefined;
}

/** For owners only. */
export function StatementButton({
  initialSelection = 'thisMonth',
}: StatementButtonProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const api = useApi();
  const { share } = useServices();
  const isOnline = useIsOnline();
  const [isVisible, setIsVisible] = useState(false);
  const [selection, setSelection] = useState(initialSelection);
  const range = resolveRange(selection, useToday());

  const mutation = useMutation({
    mutationFn: ({ from, to }: ClosedRange) =>
      share.shareRemoteFile({
        file: api.getRemoteFile('/statement', {
          query: { from, to, language: getLanguage() },
        }),
        fileName: `bohni-statement-${from}-to-${to}.csv`,
        mimeType: 'text/csv',
      }),
    onSuccess: handleClose,
  });
  const failure = mutation.error ? describeError(mutation.error) : undefined;

  function handleOpen() {
    mutation.reset();
    setSelection(initialSelection);
    setIsVisible(true);
  }

  function handleClose() {
    setIsVisible(false);
  }

  return (
    <>
      <IconButton
        icon={Download}
        label={t('transactions.statement.open')}
        onPress={handleOpen}
      />
      <Dialog
        isVisible={isVisible}
        title={t('transactions.statement.title')}
        message={t('transactions.statement.message')}
        onClose={handleClose}
        footer={
          <>
            <FormStatus
              error={failure}
              offlineMessage={t('transactions.statement.offline')}
            />
            <Button
              label={t('transactions.statement.share')}
              icon={Share2}
              isBusy={mutation.isPending}
              isDisabled={!isOnline}
              onPress={() => mutation.mutate(range)}
            />
            <Button
              label={t('common.cancel')}
              variant="link"
              onPress={handleClose}
            />
          </>
        }
      >
        <View style={styles.presets}>
          {PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={formatRange(preset, t)}
              isSelected={preset === selection}
              onPress={() => setSelection(preset)}
            />
          ))}
        </View>
        <DateRangeFields range={range} onChange={setSelection} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
