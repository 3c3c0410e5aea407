import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildPage,
  buildTransaction,
  createFakeServer,
  pushLiveMessage,
  renderApp,
} from '../../../testing';
import * as describeTransaction from '../utils/describeTransaction';

const ROW_COUNT = 10_000;
const FIRST_PAGE_SIZE = 30;

const pending = buildTransaction({
  type: 'withdrawal',
  direction: 'debit',
  status: 'pending',
});
const rows = Array.from({ length: ROW_COUNT }, (_, index) =>
  index === 0
    ? pending
    : buildTransaction({ id: `row-${index}`, createdAt: pending.createdAt })
);

async function loadAllRows() {
  const server = createFakeServer().on('get', '/transactions', ({ query }) =>
    query.cursor
      ? buildPage(rows.slice(FIRST_PAGE_SIZE))
      : buildPage(rows.slice(0, FIRST_PAGE_SIZE), 'next')
  );
  await renderApp({ server, tab: 'Transactions' });
  await screen.findByText('Show older entries');
  fireEvent(screen.getByTestId('transaction-list'), 'endReached');
  await waitFor(() =>
    expect(screen.queryByText('Show older entries')).not.toBeOnTheScreen()
  );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a changed row', pending.id],
  ['a new row', 'new-row'],
])(
  'with 10,000 rows loaded, an event for %s renders that row alone',
  async (_, id) => {
    await loadAllRows();
    // TransactionRow calls this once in each render.
    const getTitle = jest.spyOn(describeTransaction, 'getTransactionTitle');

    await pushLiveMessage({
      type: 'transaction.updated',
      data: { ...pending, id, status: 'failed' },
    });
    await screen.findByText('Failed');

    expect(getTitle.mock.calls.map(([row]) => row.id)).toEqual([id]);
  }
);
