import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildTransaction,
  CAPTURED_IMAGE,
  createFakeServer,
  networkFailure,
  pushLiveMessage,
  renderApp,
  setOnline,
} from '../../testing';
import type { Transaction } from '../../types';

const RECEIPT_URL = 'https://bohni.test/receipt/token';
const RECEIPT_SUMMARY = 'Sharma Tea House received your payment of ₹250.00.';
const request = {
  amountPaise: 25_000,
  collectedBy: 'ravi.counter',
  createdAt: '2026-03-10T05:10:52Z',
};

async function renderDetail(overrides: Partial<Transaction> = {}) {
  const transaction = buildTransaction(overrides);
  const server = createFakeServer()
    .on('get', '/transactions/{id}', transaction)
    .on('post', '/transactions/{id}/receipt', { url: RECEIPT_URL });
  const app = await renderApp({
    server,
    route: {
      name: 'TransactionDetail',
      params: { transactionId: transaction.id },
    },
  });
  await screen.findByTestId('status-card');
  return { ...app, transaction };
}

async function layOutReceipt() {
  fireEvent(
    await screen.findByTestId('receipt-image', { includeHiddenElements: true }),
    'layout'
  );
}

test('shows who paid, for what and to whom', async () => {
  await renderDetail({ note: '<b>x</b>', request });

  for (const text of [
    '7010 4418 2093',
    'ra•••@okbank',
    '<b>x</b>',
    'ravi.counter',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('copies the reference without spaces', async () => {
  const { user, services } = await renderDetail({ upiRef: '001044182093' });

  await user.press(screen.getByRole('button', { name: 'Copy UPI reference' }));

  expect(services.clipboard.copyText).toHaveBeenCalledWith('001044182093');
});

test.each([
  [20_000, '₹50.00 less than you asked for'],
  [26_000, '₹10.00 more than you asked for'],
])(
  'warns of %i paise paid on a request for 25000',
  async (amountPaise, expected) => {
    await renderDetail({ amountPaise, request });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  }
);

test('warns of a repeat payment', async () => {
  await renderDetail({ isRepeatPayment: true, request });

  expect(screen.getByText(/^This QR had already been paid/)).toBeOnTheScreen();
});

test('gives a failed payment its reason and no receipt', async () => {
  await renderDetail({ status: 'failed', reason: 'Wrong UPI PIN' });

  expect(screen.getByText('Wrong UPI PIN')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share receipt' })).toBeNull();
});

test('follows a pending withdrawal to its result', async () => {
  const { transaction } = await renderDetail({
    type: 'withdrawal',
    direction: 'debit',
    status: 'pending',
    settledAt: null,
  });

  await pushLiveMessage({
    type: 'transaction.updated',
    data: { ...transaction, status: 'failed' },
  });

  expect(await screen.findByText('Hold released')).toBeOnTheScreen();
});

describe('sharing a receipt', () => {
  test('sends the image with its link', async () => {
    const { user, services } = await renderDetail();

    await user.press(screen.getByRole('button', { name: 'Share receipt' }));
    await layOutReceipt();

    const expected = {
      dataUri: CAPTURED_IMAGE,
      message: `${RECEIPT_SUMMARY}\nReceipt: ${RECEIPT_URL}`,
    };
    await waitFor(() =>
      expect(services.share.shareImage).toHaveBeenCalledWith(
        expect.objectContaining(expected)
      )
    );
  });

  test('sends the image alone while offline', async () => {
    const { user, services } = await renderDetail();
    await setOnline(false);

    await user.press(screen.getByRole('button', { name: 'Share receipt' }));
    await layOutReceipt();

    await waitFor(() =>
      expect(services.share.shareImage).toHaveBeenCalledWith(
        expect.objectContaining({ message: RECEIPT_SUMMARY })
      )
    );
  });

  test('says so when the link cannot be made', async () => {
    const { user, server } = await renderDetail();
    server.on('post', '/transactions/{id}/receipt', networkFailure);

    await user.press(screen.getByRole('button', { name: 'Share receipt' }));

    expect(await screen.findByText(/^We can't reach Bohni/)).toBeOnTheScreen();
  });
});
