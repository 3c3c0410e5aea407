import { formatRupees } from '../../../../src/utils/money';
import type { Payment } from '../../../provider/types';
import { ActionButton } from '../components/ActionButton';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { control, useControlAction } from '../control';

const STATUS_ACCEPTED_FOR_REVIEW = 202;

interface PaymentsSectionProps {
  payments: Payment[];
}

export function PaymentsSection({ payments }: PaymentsSectionProps) {
  return (
    <Section
      title="Sent confirmations"
      emptyText="Each payment appears here. Repeat one to see that it is credited once."
    >
      {payments.map((payment) => (
        <PaymentRow key={payment.id} {...payment} />
      ))}
    </Section>
  );
}

function PaymentRow(payment: Payment) {
  const mutation = useControlAction();
  const { amountPaise, upiRef, status } = payment.confirmation;
  const isInReview = payment.responseStatus === STATUS_ACCEPTED_FOR_REVIEW;
  const deliveries =
    payment.deliveryCount > 1 ? ` · sent ${payment.deliveryCount} times` : '';

  return (
    <Row
      title={amountPaise ? formatRupees(amountPaise) : 'Requested amount'}
      caption={`Reference ${upiRef}${deliveries}`}
      status={isInReview ? 'pending_review' : status}
      error={mutation.error}
      actions={
        <ActionButton
          label="Repeat"
          mutation={mutation}
          onRun={() => control.provider.repeatPayment(payment.id)}
        />
      }
    />
  );
}
