import { decodeQrImage, expect, test } from './support';
import {
  chooseFilter,
  getHistoryRows,
  getKolkataDay,
  openHistory,
} from './support/history';
import { pressButton } from './support/page';

test.describe('with a morning of payments', () => {
  test.beforeEach(async ({ app, owner, provider }) => {
    await owner.collectPayment(25_000, {
      note: 'Table 4',
      upiRef: '701044182093',
    });
    await owner.collectPayment(6_050, {
      note: '2 masala chai',
      upiRef: '555555555555',
      feePaise: 100,
    });
    const { id } = await owner.createCollection(42_000, 'Parcel');
    await provider.failPayment({ requestId: id, upiRef: '666666666666' });
    await openHistory(app, owner);
  });

  for (const [kind, search] of Object.entries({
    'a spaced UPI reference': '7010 4418 2093',
    'the last digits of a reference': '2093',
    'an amount': '₹250',
    'part of a note': 'table',
  })) {
    test(`search finds a payment by ${kind}`, async ({ page }) => {
      await page.getByLabel('Search transactions').fill(search);

      await expect(getHistoryRows(page)).toHaveText([/Table 4/]);
    });
  }

  test('the status filter keeps only failed payments', async ({ page }) => {
    await chooseFilter(page, 'Status', 'Failed');

    await expect(getHistoryRows(page)).toHaveText([/Parcel/]);
  });

  test('the type filter keeps only fees', async ({ page }) => {
    await chooseFilter(page, 'Type', 'Fees');

    await expect(getHistoryRows(page)).toHaveText([/−₹1\.00/]);
  });

  test('clearing a search and filter with no match restores the list', async ({
    page,
  }) => {
    await chooseFilter(page, 'Status', 'Failed');
    await page.getByLabel('Search transactions').fill('table');
    await expect(page.getByText('No matches')).toBeVisible();

    await pressButton(page, 'Clear filters');

    await expect(getHistoryRows(page)).toHaveCount(4);
  });

  test('a new payment joins the list and the totals', async ({
    page,
    owner,
  }) => {
    await expect(page.getByTestId('totals-amount')).toHaveText('₹310.50');

    await owner.receiveStaticPayment(10_000);

    await expect(
      getHistoryRows(page).filter({ hasText: 'Shop QR' })
    ).toBeVisible();
    await expect(page.getByTestId('totals-card')).toContainText(
      '₹410.503 payments'
    );
    await expect(page.getByTestId('day-header')).toHaveText('Today₹410.50');
  });

  test('getting help opens a ticket form linked to the payment', async ({
    page,
  }) => {
    await getHistoryRows(page).filter({ hasText: 'Parcel' }).click();

    await pressButton(page, 'Get help with this payment');

    await expect(page.getByLabel('Subject')).toBeVisible();
    await expect(
      page.getByText('Parcel', { exact: true }).filter({ visible: true })
    ).toHaveCount(1);
  });

  test('the statement reaches the share sheet as CSV', async ({
    app,
    page,
  }) => {
    await pressButton(page, 'Get statement');
    await pressButton(page, 'Share statement');

    await expect.poll(() => app.readShares()).toHaveLength(1);
    const [share] = await app.readShares();
    const csv = await (await fetch(String(share?.dataUri))).text();
    expect(share?.fileName).toMatch(
      new RegExp(`^bohni-statement-.+-01-to-${getKolkataDay(0)}\\.csv$`)
    );
    expect(csv).toContain('Table 4');
    expect(csv).toMatch(/Closing balance.*309\.50/);
  });

  test('a shared receipt carries a link and a QR that open its page', async ({
    app,
    page,
  }) => {
    await getHistoryRows(page).filter({ hasText: 'Table 4' }).click();

    await pressButton(page, 'Share receipt');

    await expect.poll(() => app.readShares()).toHaveLength(1);
    const [share] = await app.readShares();
    const url = String(decodeQrImage(String(share?.dataUri)));
    expect(share?.message).toBe(
      `Sharma Tea House received your payment of ₹250.00.\nReceipt: ${url}`
    );
    await page.goto(url);
    await expect(page.getByText('₹250.00').first()).toBeVisible();
  });
});

test("the owner sees today's total by cashier", async ({
  app,
  page,
  owner,
  cashier,
}) => {
  await cashier.collectPayment(30_000);
  await owner.collectPayment(20_000);
  await owner.receiveStaticPayment(5_000);
  await openHistory(app, owner);

  await chooseFilter(page, 'Date', 'Today');

  await expect(page.getByTestId('collector-total')).toHaveText([
    `${cashier.user.username}1 payment₹300.00`,
    'You1 payment₹200.00',
    'Shop QR1 payment₹50.00',
  ]);
});
