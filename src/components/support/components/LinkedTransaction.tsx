import { useTransaction } from '../../../hooks';
import { TransactionRow } from '../../transactions';
import { Card } from '../../ui';

interface LinkedTransactionProps {
  transactionId: string;
}

/** Shows nothing until the transaction has loaded: the ticket is usable without it. */
export function LinkedTransaction({ transactionId }: LinkedTransactionProps) {
  const { data } = useTransaction(transactionId);
  return data ? (
    <Card variant="list">
      <TransactionRow transaction={data} />
    </Card>
  ) : null;
}
