import { screen } from '@testing-library/react-native';
import { buildMe, createFakeServer, renderApp } from '../../testing';
import type { Business } from '../../types';

function renderProfile(business: Partial<Business>) {
  return renderApp({
    server: createFakeServer().on('get', '/me', buildMe({ business })),
    route: { name: 'Profile' },
  });
}

async function submitCurrentVpa(business: Partial<Business>) {
  const { user } = await renderProfile(business);
  await user.press(screen.getByText('UPI ID'));
  await user.paste(
    await screen.findByLabelText('New UPI ID'),
    'SharmaTea@okbank'
  );
  await user.press(screen.getByRole('button', { name: 'Continue' }));
}

test("shows the provider's reason for a failed UPI ID", async () => {
  await renderProfile({
    vpaStatus: 'failed',
    vpaFailureReason: 'Name mismatch',
  });

  expect(screen.getByText(/Name mismatch/)).toBeOnTheScreen();
});

test('offers a suspended business no change of UPI ID', async () => {
  await renderProfile({ status: 'suspended' });

  expect(screen.getByText('UPI ID')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /UPI ID/ })).toBeNull();
});

test('refuses the current UPI ID before asking for the PIN', async () => {
  await submitCurrentVpa({ vpaStatus: 'verified' });

  expect(
    await screen.findByText('This is the same as the current one.')
  ).toBeOnTheScreen();
});

test('lets a failed UPI ID be submitted again', async () => {
  await submitCurrentVpa({ vpaStatus: 'failed' });

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});
