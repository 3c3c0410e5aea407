import { useOverview } from './control';
import logoUrl from './logo.svg';
import { PhoneFrame } from './PhoneFrame';
import { BankAccountsSection } from './sections/BankAccountsSection';
import { LoginsSection } from './sections/LoginsSection';
import { MessagesSection } from './sections/MessagesSection';
import { PaymentsSection } from './sections/PaymentsSection';
import { RequestsSection } from './sections/RequestsSection';
import { StaticPaymentSection } from './sections/StaticPaymentSection';
import { TicketsSection } from './sections/TicketsSection';
import { WithdrawalsSection } from './sections/WithdrawalsSection';

export function PreviewPage() {
  const { data: overview, error } = useOverview();

  return (
    <div className="page">
      <PhoneFrame />
      <main className="panel">
        <header className="panel-header">
          <img src={logoUrl} alt="" width={44} height={44} />
          <div>
            <h1>Bohni preview</h1>
            <p className="caption">
              You are the customer, the bank and support. No real money moves.
            </p>
          </div>
        </header>
        {error && (
          <p className="banner" role="alert">
            The fakes do not answer ({error.message}). Run{' '}
            <code>npm run dev</code> and reload this page.
          </p>
        )}
        {overview && (
          <div className="columns">
            <div className="column">
              <RequestsSection requests={overview.requests} />
              <StaticPaymentSection vpas={overview.vpas} />
              <PaymentsSection payments={overview.payments} />
            </div>
            <div className="column">
              <MessagesSection messages={overview.messages} />
              <LoginsSection />
              <BankAccountsSection accounts={overview.bankAccounts} />
              <WithdrawalsSection withdrawals={overview.withdrawals} />
              <TicketsSection tickets={overview.tickets} />
            </div>
          </div>
        )}
      </main>
    </div>
  );
}
