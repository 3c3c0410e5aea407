import { useState } from 'react';
import type { FormEvent } from 'react';
import type { TicketSummary } from '../../../control/overview';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { control, useControlAction } from '../control';

interface TicketsSectionProps {
  tickets: TicketSummary[];
}

export function TicketsSection({ tickets }: TicketsSectionProps) {
  return (
    <Section
      title="Support tickets"
      emptyText="Write to support from the app’s More tab, then answer here."
    >
      {tickets.map((ticket) => (
        <TicketRow key={ticket.id} {...ticket} />
      ))}
    </Section>
  );
}

function TicketRow(ticket: TicketSummary) {
  const mutation = useControlAction();
  const [reply, setReply] = useState('');
  const body = reply.trim();

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    mutation.mutate(() => control.replyToTicket(ticket.id, body), {
      onSuccess: () => setReply(''),
    });
  }

  return (
    <Row
      title={ticket.subject}
      caption={ticket.businessName}
      status={ticket.status}
      error={mutation.error}
    >
      <blockquote>{ticket.lastMessage || 'An image'}</blockquote>
      <form onSubmit={handleSubmit}>
        <label>
          Reply as support
          <input
            value={reply}
            onChange={(event) => setReply(event.target.value)}
          />
        </label>
        <button
          type="submit"
          className="primary"
          disabled={body === '' || mutation.isPending}
        >
          Send
        </button>
      </form>
    </Row>
  );
}
