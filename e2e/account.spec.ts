import { randomUUID } from 'node:crypto';
import { makeSpark } from '../server/testing/sparks';
import { expect, goOffline, goOnline, shot, test } from './fixtures';
import { button, rows } from './sparks';

const field = (page, name) => page.getByRole('textbox', { name });
const heading = (page, name) => page.getByRole('heading', { name });

async function askCode(page, email = `${randomUUID()}@example.com`) {
  await page.getByRole('radio', { name: 'Email' }).click();
  await field(page, 'Email address').fill(email);
  await button(page, 'Send code').click();
}

async function enterCode(page) {
  await button(page, 'Fill in').click();
  await button(page, 'Continue').click();
}

async function enterBirthDate(page, day, month, year) {
  await field(page, 'Day').fill(day);
  await field(page, 'Month').fill(month);
  await field(page, 'Year').fill(String(year));
  await button(page, 'Continue').click();
}

test('acceptance check 1: 17 is blocked with an age message, 25 reaches profile setup', async ({
  server,
  openAs,
}) => {
  const year = server.platform.clock.now().getUTCFullYear();
  const page = await openAs(null);
  await expect(heading(page, 'Ten seconds to a Spark')).toBeVisible();
  await shot(page, 'welcome');
  await askCode(page);
  await expect(button(page, 'Fill in')).toBeVisible();
  await shot(page, 'code');
  await enterCode(page);

  await expect(field(page, 'Year')).toHaveValue('');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('Enter the day, month');

  await enterBirthDate(page, '1', '1', year - 17);
  await expect(page.getByRole('alert')).toContainText('18 or older');
  await shot(page, 'under-18');

  await enterBirthDate(page, '1', '1', year - 25);
  await expect(heading(page, 'Set up your profile')).toBeVisible();
  await expect(field(page, 'Date of birth')).toHaveValue(
    `1 January ${year - 25}`
  );
  await field(page, 'Display name').fill('A');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('at least 2');
  await field(page, 'Display name').fill('Sample Ana');
  await shot(page, 'profile-setup');
  await button(page, 'Continue').click();

  await expect(heading(page, 'Before you go on camera')).toBeVisible();
  await shot(page, 'terms');
  await button(page, 'I agree').click();
  await expect(button(page, 'I agree')).toBeHidden();
  await expect(page).toHaveURL(/\/record/);
  await expect(button(page, 'Start recording')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Start recording')).toBeHidden();
  await expect(button(page, 'Settings')).toBeVisible();
});

test('a local number signs in with the chosen country, and the link that was opened follows', async ({
  server,
  openAs,
}) => {
  await server.signUp({ name: 'Sample Bo', contact: '+447700900123' });
  const page = await openAs(null, '/profile', {
    viewport: { width: 360, height: 640 },
  });
  await field(page, 'Phone number').fill('077');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('whole phone number');
  await shot(page, 'welcome-small');

  await page.getByRole('button', { name: /^Country/ }).click();
  await field(page, 'Search').fill('united');
  await shot(page, 'countries');
  await page.getByRole('button', { name: /United Kingdom/ }).click();
  await field(page, 'Phone number').fill('07700 900-123');
  await button(page, 'Send code').click();

  const [code] = (await page.getByText(/here is your code/).innerText()).match(
    /\d{6}/
  );
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Continue').click();
  await expect(field(page, 'Display name')).toHaveValue('Sample Bo');
});

test('after a revoked session, signing in again brings live events with no restart', async ({
  server,
  openAs,
}) => {
  const [member, friend] = await server.members(2);
  const sparkId = await makeSpark(server, member, friend);
  const page = await openAs(member, '/terms');
  await expect(heading(page, 'Before you go on camera')).toBeVisible();
  await shot(page, 'terms-agreed');

  await member.post('/v1/auth/sign-out');
  await expect(page.getByText('You were signed out')).toBeVisible();
  await askCode(page, member.contact);
  await enterCode(page);
  await page.getByRole('button', { name: /^Sparks/ }).click();
  await expect(rows(page)).toContainText([friend.name]);

  const socket = await friend.connect();
  await socket.send('message:send', { id: randomUUID(), sparkId, body: 'Hi' });
  await rows(page).click();
  await expect(
    page.getByText('Hi', { exact: true }).filter({ visible: true })
  ).toBeVisible();
  await socket.send('message:send', {
    id: randomUUID(),
    sparkId,
    body: 'Still there?',
  });
  await expect(
    page.getByText('Still there?').filter({ visible: true })
  ).toBeVisible();
  socket.close();
});

test('profile edits outlast a failed save, and are not dropped without a question', async ({
  server,
  openAs,
}) => {
  const member = await server.signUp();
  const page = await openAs(member, '/profile', {
    timezoneId: 'Asia/Kolkata',
    viewport: { width: 900, height: 700 },
  });
  await field(page, 'Display name').fill('  ليلى <b>🎷</b> ');
  await expect
    .poll(async () => (await member.get('/v1/me')).timezone)
    .toMatch(/Kolkata|Calcutta/);

  await goOffline(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await button(page, 'Back').click();
  await expect(heading(page, 'Discard your changes?')).toBeVisible();
  await shot(page, 'profile-discard');
  await button(page, 'Keep editing').click();

  await goOnline(page);
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/');
  expect(await member.get('/v1/me')).toMatchObject({
    displayName: 'ليلى <b>🎷</b>',
  });
});

test('two windows of one browser stay signed in as two people', async ({
  server,
  openAs,
}) => {
  const members = await server.members(2);
  const first = await openAs(null);
  const second = await first.context().newPage();
  await second.goto('/');
  const pages = [first, second];
  for (const [at, page] of pages.entries()) {
    await askCode(page, members[at].contact);
    await enterCode(page);
    await expect(button(page, 'Settings')).toBeVisible();
  }
  for (const [at, page] of pages.entries()) {
    await page.goto('/profile');
    await expect(field(page, 'Display name')).toHaveValue(members[at].name);
  }

  await first.goto('/settings');
  await button(first, 'Sign out').click();
  await expect(button(first, 'Send code')).toBeVisible();
  await second.reload();
  await expect(field(second, 'Display name')).toHaveValue(members[1].name);
});

test('a start that fails offers Retry, and a crash offers Restart', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp(), '/health');
  await page.route('**/v1/me', route =>
    route.fulfill({ status: 429, json: { code: 'RATE_LIMITED', message: '' } })
  );
  await page.goto('/');
  await expect(button(page, 'Retry')).toBeVisible();
  await shot(page, 'starting-failed');

  await page.unroute('**/v1/me');
  await page.route('**/v1/party', route =>
    route.fulfill({ json: { open: true } })
  );
  await page.goto('/party');
  await expect(button(page, 'Restart')).toBeVisible();
  await shot(page, 'crash');
  await page.unroute('**/v1/party');
  await button(page, 'Restart').click();
  await expect(heading(page, 'Party Time').first()).toBeVisible();
});
