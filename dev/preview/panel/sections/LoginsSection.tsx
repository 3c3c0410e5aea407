import { TEST_LOGINS } from '../../../seed/logins';
import { CopyButton } from '../components/CopyButton';
import { Row } from '../components/Row';
import { Section } from '../components/Section';

export function LoginsSection() {
  return (
    <Section title="Test logins">
      {TEST_LOGINS.map(({ label, username, password, pin }) => (
        <Row
          key={username}
          title={label}
          caption={`PIN ${pin}`}
          actions={
            <>
              <CopyButton value={username} />
              <CopyButton value={password} />
            </>
          }
        />
      ))}
    </Section>
  );
}
