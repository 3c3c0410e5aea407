import { formatRupees } from '../../../../src/utils/money';
import type { UnpaidRequest } from '../../../control/overview';
import { PaymentForm } from '../components/PaymentForm';
import { Row } from '../components/Row';
import { Section } from '../components/Section';

interface RequestsSectionProps {
  requests: UnpaidRequest[];
}

export function RequestsSection({ requests }: RequestsSectionProps) {
  return (
    <Section
      title="Pay a request"
      emptyText="Enter an amount on the app’s Collect tab. Its QR appears here, ready to pay."
    >
      {requests.map(({ id, amountPaise, note, businessName, status }) => (
        <Row
          key={id}
          title={formatRupees(amountPaise)}
          caption={note ? `${businessName} · ${note}` : businessName}
          status={status}
        >
          <PaymentForm payee={{ requestId: id }} requestedPaise={amountPaise} />
        </Row>
      ))}
    </Section>
  );
}
