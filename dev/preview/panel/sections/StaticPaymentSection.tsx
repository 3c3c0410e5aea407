import { useId, useState } from 'react';
import { PaymentForm } from '../components/PaymentForm';
import { Section } from '../components/Section';

interface StaticPaymentSectionProps {
  vpas: string[];
}

export function StaticPaymentSection({ vpas }: StaticPaymentSectionProps) {
  const listId = useId();
  // Until one is typed, the field follows the newest business.
  const [typedVpa, setTypedVpa] = useState<string>();
  const payeeVpa = typedVpa ?? vpas[0] ?? '';

  return (
    <Section title="Pay a shop QR">
      <li className="row">
        <label>
          UPI ID
          <input
            list={listId}
            value={payeeVpa}
            spellCheck={false}
            onChange={(event) => setTypedVpa(event.target.value)}
          />
        </label>
        <datalist id={listId}>
          {[...new Set(vpas)].map((vpa) => (
            <option key={vpa} value={vpa} />
          ))}
        </datalist>
        <PaymentForm payee={{ payeeVpa: payeeVpa.trim() }} />
      </li>
    </Section>
  );
}
