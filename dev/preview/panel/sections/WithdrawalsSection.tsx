import { formatRupees } from '../../../../src/utils/money';
import type { WithdrawalSummary } from '../../../control/overview';
import { ActionButton } from '../components/ActionButton';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { control, useControlAction } from '../control';

const { payPayout, rejectPayout, reversePayout } = control.provider;

const PAY = { label: 'Pay', variant: 'primary', run: payPayout } as const;
const REJECT = {
  label: 'Reject',
  variant: 'danger',
  run: rejectPayout,
} as const;
const REVERSE = {
  label: 'Reverse',
  variant: 'danger',
  run: reversePayout,
} as const;

const ACTIONS_BY_STATUS = {
  requested: [PAY, REJECT],
  processing: [PAY, REJECT],
  paid: [REVERSE],
  rejected: [],
  reversed: [],
};

interface WithdrawalsSectionProps {
  withdrawals: WithdrawalSummary[];
}

export function WithdrawalsSection({ withdrawals }: WithdrawalsSectionProps) {
  return (
    <Section
      title="Withdrawals"
      emptyText="Withdraw in the app, then pay or reject the transfer here."
    >
      {withdrawals.map((withdrawal) => (
        <WithdrawalRow key={withdrawal.id} {...withdrawal} />
      ))}
    </Section>
  );
}

function WithdrawalRow(withdrawal: WithdrawalSummary) {
  const mutation = useControlAction();
  return (
    <Row
      title={formatRupees(withdrawal.amountPaise)}
      caption={withdrawal.businessName}
      status={withdrawal.status}
      error={mutation.error}
      actions={ACTIONS_BY_STATUS[withdrawal.status].map(
        ({ label, variant, run }) => (
          <ActionButton
            key={label}
            label={label}
            variant={variant}
            mutation={mutation}
            onRun={() => run(withdrawal.id)}
          />
        )
      )}
    />
  );
}
