import type { Page } from '@playwright/test';
import { decodeQrImage, expect, requireData, test } from './support';
import type { App, Merchant } from './support';
import { getHistoryRows, openTab, pressButton } from './support/money';

async function openHistory(app: App, merchant: Merchant) {
  await app.open(merchant);
  await openTab(app.page, 'Transactions');
  await expect(app.page.getByTestId('totals-amount')).toBeVisible();
}

async function chooseFilter(page: Page, filter: string, option: string) {
  await pressButton(page, filter);
  await page.getByRole('radio', { name: option, exact: true }).click();
}

function getKolkataDay(daysAgo: number): string {
  return new Date(Date.now() - daysAgo * 86_400_000).toLocaleDateString(
    'en-CA',
    { timeZone: 'Asia/Kolkata' }
  );
}

function scrollHistory(page: Page, distance: number) {
  return page
    .getByTestId('transaction-list')
    .evaluate((list, top) => list.scrollBy({ top }), distance);
}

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

test.describe('with a week of payments', () => {
  test.slow();
  test.beforeEach(({ addWeekOfHistory }) => addWeekOfHistory());

  test("a custom range shows that range's total", async ({
    app,
    page,
    owner,
  }) => {
    const range = { from: getKolkataDay(4), to: getKolkataDay(2) };
    const expected = await requireData(
      owner.api.GET('/totals', { params: { query: range } })
    );
    await openHistory(app, owner);

    await chooseFilter(page, 'Date', 'Choose dates');
    for (const [label, day] of [
      ['From', range.from],
      ['To', range.to],
    ] as const) {
      await page.getByRole('button', { name: `${label}: ` }).click();
      await page.getByLabel(label, { exact: true }).fill(day);
      await pressButton(page, 'Done');
    }
    await pressButton(page, 'Show transactions');

    const rupees = (expected.amountPaise / 100).toLocaleString('en-IN', {
      style: 'currency',
      currency: 'INR',
    });
    await expect(page.getByTestId('totals-card')).toContainText(
      `${rupees}${expected.count} payments`
    );
  });

  test('scrolling loads pages back to the first day', async ({
    app,
    page,
    owner,
  }) => {
    const { days } = await requireData(owner.api.GET('/totals'));
    const firstDay = new Date(String(days[0]?.date)).toLocaleDateString(
      'en-GB',
      { day: 'numeric', month: 'short', timeZone: 'UTC' }
    );
    const header = page
      .getByTestId('day-header')
      .filter({ hasText: new RegExp(`^${firstDay.slice(0, 5)}`) });
    await openHistory(app, owner);

    await expect
      .poll(
        async () => {
          await scrollHistory(page, 800);
          return header.count();
        },
        { intervals: [100], timeout: 60_000 }
      )
      .toBe(1);
  });

  test('a scrolled list stays still when a payment arrives', async ({
    app,
    page,
    owner,
  }) => {
    const readRowAtCenter = () =>
      page.evaluate(() => {
        const row = document
          .elementFromPoint(195, 500)
          ?.closest('[data-testid="transaction-row"]');
        return (
          row && {
            text: row.textContent,
            top: Math.round(row.getBoundingClientRect().top),
          }
        );
      });
    await openHistory(app, owner);
    await expect
      .poll(async () => {
        await scrollHistory(page, 700);
        return readRowAtCenter();
      })
      .toBeTruthy();
    const totalBefore = await page.getByTestId('totals-amount').innerText();
    const expected = await readRowAtCenter();

    await owner.receiveStaticPayment(12_345);

    await expect(page.getByTestId('totals-amount')).not.toHaveText(totalBefore);
    expect(await readRowAtCenter()).toEqual(expected);
  });

  test('a cashier sees today alone, without date filter or statement', async ({
    app,
    page,
    cashier,
  }) => {
    await cashier.collectPayment(12_000, { note: 'Table 2' });
    await openHistory(app, cashier);

    await scrollHistory(page, 100_000);

    await expect(page.getByTestId('totals-card')).toContainText('Today');
    await expect(
      page.getByTestId('day-header').filter({ hasNotText: 'Today' })
    ).toHaveCount(0);
    await expect(
      page.getByRole('button', { name: /^(Date|Get statement)/ })
    ).toHaveCount(0);
  });
});
