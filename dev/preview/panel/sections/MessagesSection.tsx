import type { InboxMessage } from '../../../inbox/Inbox';
import { CopyButton } from '../components/CopyButton';
import { Row } from '../components/Row';
import { Section } from '../components/Section';

interface MessagesSectionProps {
  messages: InboxMessage[];
}

export function MessagesSection({ messages }: MessagesSectionProps) {
  return (
    <Section
      title="Text messages"
      emptyText="One-time passwords, invitations and notices appear here."
    >
      {messages.map(({ id, mobile, text, otp, receivedAt }) => (
        <Row
          key={id}
          title={`To ${mobile}`}
          caption={new Date(receivedAt).toLocaleTimeString()}
          actions={otp && <CopyButton value={otp} className="otp" />}
        >
          <p className="caption">{text}</p>
        </Row>
      ))}
    </Section>
  );
}
