import {
  decodeQrImage,
  expect,
  getRequestId,
  readQr,
  requireData,
  test,
} from './support';
import {
  dropNextCreateResponse,
  enterAmount,
  EXPIRE_REQUEST_SQL,
  pressShowQr,
  showQr,
  showShopQr,
} from './support/collect';

test.beforeEach(({ app, owner }) => app.open(owner));

test('acceptance check 3: a confirmed ₹250.00 collection shows as success, balance and credit', async ({
  page,
  provider,
  t,
}) => {
  const { requestId } = await showQr(page, t, '250');

  await provider.confirmPayment({ requestId });

  await expect(
    page.getByRole('heading', { name: 'Payment received' })
  ).toBeVisible({ timeout: 3000 });
  await page.getByRole('button', { name: 'New collection' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByTestId('wallet-balance')).toHaveText('₹250.00');
  await page.getByRole('tab', { name: 'Transactions' }).click();
  await expect(page.getByRole('button', { name: '+₹250.00' })).toBeVisible();
});

test('acceptance check 4: an expired request turns to success on a late payment', async ({
  page,
  provider,
  runSql,
  t,
}) => {
  const { requestId } = await showQr(page, t, '250');
  await runSql(EXPIRE_REQUEST_SQL, [requestId]);
  await expect(
    page.getByRole('heading', { name: 'This QR has expired' })
  ).toBeVisible();

  await provider.confirmPayment({ requestId });

  await expect(
    page.getByRole('heading', { name: 'Payment received' })
  ).toBeVisible();
  await page.getByRole('button', { name: 'New collection' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByTestId('wallet-balance')).toHaveText('₹250.00');
});

test('acceptance check 5: a repeated UPI reference is credited once', async ({
  page,
  owner,
  provider,
}) => {
  const payment = await owner.collectPayment(25_000);

  await provider.repeatPayment(payment.id);
  // Events arrive in order, so once this payment shows, a second credit would have too.
  await owner.collectPayment(100);

  await expect(page.getByTestId('wallet-balance')).toHaveText('₹251.00');
  await expect(page.getByTestId('transaction-row')).toHaveCount(2);
  await expect(page.getByTestId('today-count')).toHaveText('2');
});

test('the QR decodes to the UPI URI of the amount and note', async ({
  page,
  owner,
  t,
}) => {
  const { upiUri, requestId } = await showQr(page, t, '19.99', 'Bill #4 + tip');

  const expected = `upi://pay?pa=${owner.business.vpa}&pn=Sharma%20Tea%20House&am=19.99&cu=INR&tn=Bill%20%234%20%2B%20tip&tr=${requestId}`;
  expect(upiUri).toBe(expected);
});

test('the QR of a note of 50 Devanagari characters decodes', async ({
  page,
  t,
}) => {
  const expected = 'चायपत'.repeat(10);

  const { upiUri } = await showQr(page, t, '250', expected);

  expect(new URL(upiUri).searchParams.get('tn')).toBe(expected);
});

test('a failed attempt leaves the QR payable', async ({
  page,
  provider,
  t,
}) => {
  const { requestId, upiUri } = await showQr(page, t, '250');

  await provider.failPayment({ requestId, reason: 'Wrong UPI PIN' });

  await expect(page.getByText('Wrong UPI PIN')).toBeVisible();
  expect(await readQr(page.getByTestId('qr-panel'))).toBe(upiUri);
});

test('a retry after a timeout shows the request that the first attempt created', async ({
  page,
  owner,
  t,
}) => {
  await dropNextCreateResponse(page);
  await enterAmount(page, t, '250');
  await pressShowQr(page, t);

  await page
    .getByRole('button', { name: 'Try again' })
    .click({ timeout: 25_000 });

  const requestId = getRequestId(await readQr(page.getByTestId('qr-panel')));
  const { items } = await requireData(owner.api.GET('/collections'));
  expect(items.map(({ id }) => id)).toEqual([requestId]);
});

test('the cashier returns to an open request after serving the next customer', async ({
  page,
  t,
}) => {
  const { upiUri } = await showQr(page, t, '250', 'Table 4');
  await page.getByRole('button', { name: 'Back' }).click();
  await showQr(page, t, '60');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: '2 waiting' }).click();
  await page.getByRole('button', { name: 'Table 4' }).click();

  expect(await readQr(page.getByTestId('qr-panel'))).toBe(upiUri);
});

test('the countdown ignores a phone clock that is an hour fast', async ({
  page,
  t,
}) => {
  await page.clock.setSystemTime(Date.now() + 60 * 60_000);

  await showQr(page, t, '250');

  await expect(page.getByRole('timer')).toHaveText(/^14:\d\d left$/);
});

test('sharing sends a scannable picture and the payment link', async ({
  app,
  page,
  owner,
  t,
}) => {
  const { upiUri, requestId } = await showQr(page, t, '250');

  await page.getByRole('button', { name: 'Share', exact: true }).click();

  await expect.poll(() => app.readShares()).toHaveLength(1);
  const [{ dataUri = '', message } = {}] = await app.readShares();
  const { paymentUrl } = await requireData(
    owner.api.GET('/collections/{id}', { params: { path: { id: requestId } } })
  );
  expect(decodeQrImage(dataUri)).toBe(upiUri);
  expect(message).toContain(paymentUrl);
});

test("the poster decodes to the shop's static URI", async ({
  app,
  page,
  owner,
  t,
}) => {
  await showShopQr(page, t);

  await page.getByRole('button', { name: 'Poster' }).click();

  await expect.poll(() => app.readShares()).toHaveLength(1);
  const [{ dataUri = '' } = {}] = await app.readShares();
  expect(decodeQrImage(dataUri)).toBe(
    `upi://pay?pa=${owner.business.vpa}&pn=Sharma%20Tea%20House&cu=INR`
  );
});

test('a payment to the shop QR appears below it', async ({
  page,
  owner,
  t,
}) => {
  await showShopQr(page, t);

  await owner.receiveStaticPayment(11_800);

  await expect(
    page.getByRole('button', { name: /Shop QR.*\+₹118\.00/ })
  ).toBeVisible();
});

test('the shop QR stays available offline', async ({
  context,
  page,
  owner,
  t,
}) => {
  await expect(page.getByTestId('wallet-balance')).toBeVisible();
  await context.setOffline(true);

  await showShopQr(page, t);

  await expect(
    page.getByText('Customers can still pay this QR.')
  ).toBeVisible();
  expect(await readQr(page.getByTestId('qr-panel'))).toBe(
    owner.business.staticUpiUri
  );
});
