import { useTranslation } from 'react-i18next';
import { useWallet } from '../../../hooks';
import { formatRupees } from '../../../utils';
import { BalanceCard, QueryFallback } from '../../ui';

export function WalletSummary() {
  const { t } = useTranslation();
  const query = useWallet();
  const wallet = query.data;

  const card = (
    <BalanceCard
      balancePaise={wallet?.balancePaise}
      figures={[
        {
          label: t('wallet.available'),
          value: wallet && formatRupees(wallet.availablePaise),
          testID: 'available-balance',
        },
        {
          label: t('wallet.held'),
          value: wallet && formatRupees(wallet.heldPaise),
          color: wallet?.heldPaise ? 'warning' : undefined,
          testID: 'held-balance',
        },
      ]}
    />
  );
  return wallet ? card : <QueryFallback query={query} skeleton={card} />;
}
