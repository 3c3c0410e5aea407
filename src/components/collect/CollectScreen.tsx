import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsCompact, useMe } from '../../hooks';
import type { TabParamList } from '../../navigation/types';
import { spacing } from '../../theme';
import { Screen, SegmentedControl } from '../ui';
import { AmountForm } from './components/AmountForm';
import { OpenRequestsChip } from './components/OpenRequestsChip';
import { ShopQr } from './components/ShopQr';
import { SuspendedState } from './components/SuspendedState';
import { clearDraft } from './hooks/useCollectionDraft';

export function CollectScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Collect'>) {
  const { t } = useTranslation();
  const { isSuspended } = useMe();
  const isCompact = useIsCompact();
  const mode = route.params?.mode ?? 'amount';

  // The tab unmounts only at sign-out, and the next user must not find this one's draft.
  useEffect(() => clearDraft, []);

  if (isSuspended) {
    return (
      <Screen title={t('collect.title')}>
        <SuspendedState />
      </Screen>
    );
  }

  const modeControl = (
    <SegmentedControl
      options={[
        {
          value: 'amount',
          label: t(
            isCompact ? 'collect.mode.amountShort' : 'collect.mode.amount'
          ),
        },
        { value: 'shopQr', label: t('collect.mode.shopQr') },
      ]}
      value={mode}
      onChange={(nextMode) => navigation.setParams({ mode: nextMode })}
    />
  );

  // On a low screen the control takes the title's place, so that the keypad fits.
  return (
    <Screen
      title={isCompact ? modeControl : t('collect.title')}
      headerRight={<OpenRequestsChip />}
      contentStyle={isCompact && styles.compactContent}
    >
      {!isCompact && modeControl}
      {mode === 'amount' ? <AmountForm /> : <ShopQr />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactContent: { gap: spacing.sm, paddingBottom: spacing.sm },
});
