import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCollection,
  buildMe,
  buildPage,
  createFakeServer,
  createRefusal,
  pressKeys,
  renderApp,
  setOnline,
  timeoutFailure,
} from '../../testing';

const SHOW_QR = { name: /^Show QR for/ };

function renderCollect(server = createServerThatCreates()) {
  return renderApp({ server, tab: 'Collect' });
}

function createServerThatCreates() {
  const request = buildCollection();
  return createFakeServer()
    .on('post', '/collections', request)
    .on('get', '/collections/{id}', request);
}

test('sends the typed amount in paise with the trimmed note', async () => {
  const { server, user } = await renderCollect();
  await pressKeys('19.99');
  fireEvent.changeText(screen.getByLabelText('Note'), ' Table 4 ');

  await user.press(screen.getByRole('button', SHOW_QR));

  expect(
    server.getRequests('post', '/collections').map(({ body }) => body)
  ).toEqual([
    {
      requestId: expect.stringMatching(/^[0-9a-f]{32}$/),
      amountPaise: 1999,
      note: 'Table 4',
      kind: 'dynamic',
    },
  ]);
});

test('an empty amount makes a static request', async () => {
  const { server, user } = await renderCollect();

  await user.press(screen.getByRole('button', SHOW_QR));

  expect(server.getRequests('post', '/collections')).toMatchObject([
    { body: { amountPaise: null, kind: 'static' } },
  ]);
});

test.each([
  ['0.99', 'The smallest amount is ₹1.'],
  ['100000.01', 'The largest amount is ₹1,00,000.'],
])('refuses %s and names the limit', async (amount, expected) => {
  const { server, user } = await renderCollect();
  await pressKeys(amount);

  await user.press(screen.getByRole('button', SHOW_QR));

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(server.getRequests('post', '/collections')).toEqual([]);
});

test('keeps a pasted note that is too long, and says so', async () => {
  await renderCollect();
  const note = 'x'.repeat(51);

  fireEvent.changeText(screen.getByLabelText('Note'), note);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Keep the note to 50 characters.'
  );
});

test('is empty for the next customer once the request exists', async () => {
  const { user } = await renderCollect();
  await pressKeys('250');
  await user.press(screen.getByRole('button', SHOW_QR));
  await screen.findByText('Waiting for payment');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByLabelText('Amount: ₹0')).toBeOnTheScreen();
});

test('going back after a timeout and submitting again reuses the requestId', async () => {
  const { server, user } = await renderCollect(
    createFakeServer().on('post', '/collections', timeoutFailure)
  );
  await pressKeys('250');
  await user.press(screen.getByRole('button', SHOW_QR));
  await screen.findByText('This is taking too long');

  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('button', SHOW_QR));

  const [first, second] = server.getRequests('post', '/collections');
  expect(second.body).toEqual(first.body);
});

test('a refusal is explained and offers no retry', async () => {
  const refusal = createRefusal(403, { code: 'business_suspended' });
  const { user } = await renderCollect(
    createFakeServer().on('post', '/collections', refusal)
  );

  await user.press(screen.getByRole('button', SHOW_QR));

  expect(await screen.findByText(/Contact support for help/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('cannot create a request offline', async () => {
  await renderCollect();

  await setOnline(false);

  expect(screen.getByRole('button', SHOW_QR)).toBeDisabled();
});

test('does not count a cached request that has run out', async () => {
  const requests = [
    buildCollection(),
    buildCollection({ expiresAt: '2020-01-01T00:00:00Z' }),
  ];

  await renderCollect(
    createFakeServer().on('get', '/collections', buildPage(requests))
  );

  expect(
    await screen.findByRole('button', { name: '1 waiting' })
  ).toBeOnTheScreen();
});

test('a suspended business gets no QR', async () => {
  await renderCollect(
    createFakeServer().on(
      'get',
      '/me',
      buildMe({ business: { status: 'suspended' } })
    )
  );

  expect(screen.getByText('Collecting is paused')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'My QR' })).toBeNull();
});

describe('My QR', () => {
  async function renderShopQr(server = createFakeServer()) {
    const app = await renderCollect(server);
    await app.user.press(screen.getByRole('radio', { name: 'My QR' }));
    return app;
  }

  test.each([
    ['verifying', "We're verifying your UPI ID"],
    ['failed', "We couldn't verify your UPI ID"],
  ] as const)('says that the UPI ID is %s', async (vpaStatus, expected) => {
    await renderShopQr(
      createFakeServer().on('get', '/me', buildMe({ business: { vpaStatus } }))
    );

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('keeps the display on only while it is in front', async () => {
    const { services, user } = await renderShopQr();
    expect(services.keepAwake.activate).toHaveBeenCalled();
    expect(services.keepAwake.deactivate).not.toHaveBeenCalled();

    await user.press(screen.getByRole('tab', { name: 'Home' }));

    expect(services.keepAwake.deactivate).toHaveBeenCalled();
  });

  test('reports a share that failed', async () => {
    const { services, user } = await renderShopQr();
    services.captureView.mockRejectedValue(new Error('out of memory'));

    await user.press(screen.getByRole('button', { name: 'Poster' }));

    expect(
      await screen.findByText(/couldn't share the picture/)
    ).toBeOnTheScreen();
  });
});
