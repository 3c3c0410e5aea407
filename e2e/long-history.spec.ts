import type { Page } from '@playwright/test';
import { expect, requireData, test } from './support';
import { chooseFilter, getKolkataDay, openHistory } from './support/history';
import { openTab, pressButton } from './support/page';

function scrollHistory(page: Page, distance: number) {
  return page
    .getByTestId('transaction-list')
    .evaluate((list, top) => list.scrollBy({ top }), distance);
}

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
  const firstDay = new Date(String(days[0]?.date)).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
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

test('an unscrolled ledger shows a new entry without moving', async ({
  app,
  page,
  owner,
}) => {
  await app.open(owner);
  await openTab(page, 'Wallet');
  await expect(page.getByTestId('ledger-row').first()).toBeVisible();

  await owner.receiveStaticPayment(12_345);

  await expect(
    page.getByTestId('ledger-row').filter({ hasText: '+₹123.45' })
  ).toBeInViewport();
  await expect(page.getByTestId('ledger-list')).toHaveJSProperty(
    'scrollTop',
    0
  );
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
