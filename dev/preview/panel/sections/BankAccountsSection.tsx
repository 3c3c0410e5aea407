import type { BankAccountSummary } from '../../../control/overview';
import { ActionButton } from '../components/ActionButton';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { control, useControlAction } from '../control';

interface BankAccountsSectionProps {
  accounts: BankAccountSummary[];
}

export function BankAccountsSection({ accounts }: BankAccountsSectionProps) {
  return (
    <Section
      title="Bank accounts to verify"
      emptyText="Add a bank account on the app’s Wallet tab."
    >
      {accounts.map((account) => (
        <BankAccountRow key={account.id} {...account} />
      ))}
    </Section>
  );
}

function BankAccountRow(account: BankAccountSummary) {
  const mutation = useControlAction();
  return (
    <Row
      title={`${account.holderName} •••• ${account.accountLast4}`}
      caption={`${account.businessName} · ${account.ifsc}`}
      error={mutation.error}
      actions={
        <>
          <ActionButton
            label="Verify"
            variant="primary"
            mutation={mutation}
            onRun={() => control.provider.verifyBankAccount(account.id)}
          />
          <ActionButton
            label="Fail"
            variant="danger"
            mutation={mutation}
            onRun={() => control.provider.failBankAccount(account.id)}
          />
        </>
      }
    />
  );
}
