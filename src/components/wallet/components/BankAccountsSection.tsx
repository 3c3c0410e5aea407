import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBankName, formatMaskedNumber } from '../../../utils';
import { Badge, Card, IconCircle, ListRow, SectionHeader } from '../../ui';
import { useBankAccounts } from '../hooks/useBankAccounts';
import { getAccountBadge } from '../utils/describeBankAccount';
import { BankAccountModal } from './BankAccountModal';

/** Renders nothing without an account: BankAccountPrompt asks for the first one. */
export function BankAccountsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accounts = useBankAccounts().data ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const selectedAccount = accounts.find(({ id }) => id === selectedId);

  if (accounts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('wallet.account.sectionTitle')}
        action={{
          label: t('wallet.account.add'),
          accessibilityLabel: t('wallet.addAccount.title'),
          onPress: () => navigation.navigate('AddBankAccount'),
        }}
      />
      <Card variant="list">
        {accounts.map((account) => (
          <ListRow
            key={account.id}
            title={formatBankName(account)}
            subtitle={`${formatMaskedNumber(account)} · ${account.holderName}`}
            left={<IconCircle icon={Landmark} tone="info" />}
            right={<Badge {...getAccountBadge(account, t)} />}
            onPress={() => setSelectedId(account.id)}
            testID="bank-account-row"
          />
        ))}
      </Card>
      {selectedAccount && (
        <BankAccountModal
          account={selectedAccount}
          onHidden={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
