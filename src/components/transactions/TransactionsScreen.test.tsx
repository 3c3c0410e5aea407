import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../services';
import {
  buildMe,
  buildPage,
  buildTransaction,
  createFakeServer,
  createRefusal,
  renderApp,
  setOnline,
} from '../../testing';
import type { Transaction } from '../../types';
import { getToday, shiftDay } from '../../utils';

const tab = 'Transactions';

function createServerWith(transactions: Transaction[]) {
  return createFakeServer().on('get', '/transactions', buildPage(transactions));
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

function scrollToEnd() {
  fireEvent(screen.getByTestId('transaction-list'), 'endReached');
}

test('invites a new business to collect', async () => {
  await renderApp({ tab });

  expect(
    await screen.findByText('No payments yet — create a collection')
  ).toBeOnTheScreen();
});

test('tells a search with no match from an empty history', async () => {
  const { user } = await renderApp({ tab });

  await user.paste(screen.getByLabelText('Search transactions'), 'samosa');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('sends the date preset, status and trimmed search together', async () => {
  const { user, server } = await renderApp({ tab });

  await user.press(await findButton('Date'));
  await user.press(await screen.findByRole('radio', { name: 'Last 7 days' }));
  await user.press(await findButton('Status'));
  await user.press(await screen.findByRole('radio', { name: 'Failed' }));
  await user.paste(screen.getByLabelText('Search transactions'), ' 2093 ');

  const expected = {
    from: shiftDay(getToday(), -6),
    to: getToday(),
    status: 'failed',
    search: '2093',
  };
  await waitFor(() =>
    expect(
      server.getRequests('get', '/transactions').map(({ query }) => query)
    ).toContainEqual(expected)
  );
});

test('opens the custom dates once the date picker is dismissed', async () => {
  const { user } = await renderApp({ tab });
  await user.press(await findButton('Date'));

  await user.press(await screen.findByRole('radio', { name: 'Choose dates' }));

  expect(await findButton('Show transactions')).toBeOnTheScreen();
});

test("heads a day with the server's total, which covers rows not yet loaded", async () => {
  const days = [{ date: getToday(), amountPaise: 642_500, count: 23 }];
  const server = createServerWith([buildTransaction()]).on('get', '/totals', {
    amountPaise: 642_500,
    count: 23,
    days,
    collectors: [],
  });

  await renderApp({ server, tab });

  await waitFor(() =>
    expect(screen.getByTestId('day-header')).toHaveTextContent('Today₹6,425.00')
  );
});

test('hides the date filter and the statement from a cashier', async () => {
  const server = createFakeServer().on(
    'get',
    '/me',
    buildMe({ user: { role: 'cashier' } })
  );

  await renderApp({ server, tab });

  expect(await screen.findByText('No payments yet today')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Date|statement/ })).toBeNull();
});

test('loads the history on a retry after a failure', async () => {
  const server = createFakeServer().on(
    'get',
    '/transactions',
    createRefusal(429, { code: 'rate_limited' })
  );
  const { user } = await renderApp({ server, tab });
  const retryButton = await findButton('Try again');
  server.on(
    'get',
    '/transactions',
    buildPage([buildTransaction({ note: 'Table 4' })])
  );

  await user.press(retryButton);

  expect(await screen.findByText('Table 4')).toBeOnTheScreen();
});

describe('with a second page', () => {
  const firstPage = buildPage([buildTransaction({ note: 'Table 4' })], 'next');
  const secondPage = buildPage([buildTransaction({ note: 'Parcel' })]);

  async function renderFailedPage() {
    const server = createFakeServer().on('get', '/transactions', ({ query }) =>
      query.cursor ? createRefusal(429, { code: 'rate_limited' }) : firstPage
    );
    const app = await renderApp({ server, tab });
    await screen.findByText('Table 4');
    scrollToEnd();
    await screen.findByText("Older entries didn't load.");
    return app;
  }

  test('retries it after a failure', async () => {
    const { user, server } = await renderFailedPage();
    server.on('get', '/transactions', ({ query }) =>
      query.cursor === 'next' ? secondPage : firstPage
    );

    await user.press(await findButton('Try again'));

    expect(await screen.findByText('Parcel')).toBeOnTheScreen();
  });

  test('says offline that it will load later', async () => {
    await renderFailedPage();

    await setOnline(false);

    expect(
      screen.getByText("Older entries will load when you're back online.")
    ).toBeOnTheScreen();
  });
});

describe('the statement', () => {
  test('moves its end date when the start passes it', async () => {
    const { user, services } = await renderApp({ tab });
    await user.press(await findButton('Get statement'));
    await user.press(await findButton('Last month'));
    await user.press(await findButton(/^From: /));
    const picker = screen.UNSAFE_getByType(services.DatePickerModal);
    await act(async () => picker.props.onSelect(getToday()));

    await user.press(await findButton('Share statement'));

    const [options] = services.share.shareRemoteFile.mock.lastCall ?? [];
    expect(options?.file.url).toBe(
      `https://api.bohni.test/statement?from=${getToday()}&to=${getToday()}&language=en`
    );
  });

  test('shows why a download failed', async () => {
    const { user, services } = await renderApp({ tab });
    services.share.shareRemoteFile.mockRejectedValue(
      new ApiError({ code: 'network', message: 'Network Error' })
    );
    await user.press(await findButton('Get statement'));

    await user.press(await findButton('Share statement'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^We can't reach Bohni/
    );
  });
});
