import { MINUTE_MS } from '@lvm/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { billing } from '../../../services/billing';
import { renderScreen, settle } from '../../../testing';
import { PlusScreen } from '../PlusScreen';

const READ = 'GET /v1/subscription';
const REDEEM = 'POST /v1/subscription';

const subscription = status => ({
  plan: 'monthly',
  status,
  currentPeriodEnd: '2030-04-10T12:00:00.000Z',
  providerRef: 'ref',
  onSale: true,
});

it('sends a receipt again until the store answers, with no reconnection', async () => {
  const { http } = await renderScreen(PlusScreen, {
    routes: {
      [READ]: subscription('expired'),
      [REDEEM]: { code: 'UNAVAILABLE', message: '' },
    },
  });
  fireEvent.press(screen.getByLabelText('Get Plus Monthly'));
  await settle(MINUTE_MS);
  expect(screen.getByText(/Your purchase is saved/)).toBeTruthy();

  http.routes[REDEEM] = () => (http.routes[READ] = subscription('active'));
  await settle(MINUTE_MS);
  expect(screen.getByText('Plus is active')).toBeTruthy();
  expect(screen.queryByText(/Your purchase is saved/)).toBeNull();
  const sent = http.callsTo(REDEEM).length;
  await settle(MINUTE_MS);
  expect(http.callsTo(REDEEM)).toHaveLength(sent);
});

it.each([
  ['active', 'Your purchase is restored.'],
  ['expired', /nothing to restore/],
])('says what Restore did for a purchase that is %s', async (status, text) => {
  await billing.purchase('monthly');
  await renderScreen(PlusScreen, {
    routes: { [READ]: subscription(status), [REDEEM]: subscription(status) },
  });
  fireEvent.press(screen.getByLabelText('Restore purchase'));
  await settle();
  expect(screen.getByText(text)).toBeTruthy();
});
