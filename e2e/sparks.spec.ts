import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@lvm/core';
import { sendKnock } from '../server/testing/knocks';
import { meet } from '../server/testing/lounge';
import { filmed, like, makeSpark } from '../server/testing/sparks';
import { expect, goOffline, goOnline, shot, test } from './fixtures';
import { bubbles, button, composer, named, rows, say } from './sparks';

const SMALL = { viewport: { width: 360, height: 640 } };
const retryMark = page => button(page, 'Not sent. Tap to retry');

/** Sends messages as `member`, with no browser. */
async function writer(member, sparkId) {
  const socket = await member.connect();
  return body =>
    socket.send('message:send', { id: randomUUID(), sparkId, body });
}

async function stored(member, sparkId) {
  const page = await member.get(`/v1/sparks/${sparkId}/messages`);
  return page.messages.map(message => message.body);
}

test('acceptance check 4: a returned Like shows in both Sparks lists within 5 s', async ({
  server,
  openAs,
}) => {
  const [ana, bo] = await named(server, 'Ana', 'Bo');
  await like(ana, await meet(ana, bo));
  const moment = await meet(bo, ana);
  const pages = [await openAs(ana, '/sparks'), await openAs(bo, '/sparks')];
  for (const page of pages) {
    await expect(page.getByText('No Sparks yet')).toBeVisible();
  }
  await shot(pages[0], 'sparks-empty');

  await like(bo, moment);
  await Promise.all([
    expect(rows(pages[0])).toContainText(['Sample Bo'], { timeout: 5000 }),
    expect(rows(pages[1])).toContainText(['Sample Ana'], { timeout: 5000 }),
  ]);
});

test('acceptance check 11: a message sent offline is marked, then delivered on reconnect', async ({
  server,
  openAs,
}) => {
  const [ana, bo] = await named(server, 'Ana', 'Bo');
  const sparkId = await makeSpark(server, ana, bo);
  const boWrites = await writer(bo, sparkId);
  await boWrites('Loved the sunset clip. Where was that?');
  const page = await openAs(ana, '/sparks');
  await rows(page).click();
  await say(page, 'The pier, last Sunday 🌅');
  await expect.poll(() => stored(bo, sparkId)).toHaveLength(2);
  await expect(page.getByText('Sending')).toBeHidden();

  await goOffline(page);
  await say(page, 'Are you at Party Time tonight?');
  await expect(retryMark(page)).toBeVisible();
  await shot(page, 'chat-offline');
  await boWrites('Written while you were away');
  await button(page, 'Back').click();
  await expect(rows(page)).toContainText(['Not sent']);
  await rows(page).click();
  await expect(bubbles(page)).toHaveCount(3);

  await goOnline(page);
  await expect(retryMark(page)).toBeHidden();
  await expect(bubbles(page)).toContainText([
    'Are you at Party Time tonight?',
    'Written while you were away',
    'The pier',
    'Loved the sunset',
  ]);
  expect(await stored(bo, sparkId)).toHaveLength(4);
});

test('a message whose acknowledgement is lost is resent, and stays one', async ({
  server,
  openAs,
}) => {
  const [ana, bo] = await filmed(server, 2);
  const sparkId = await makeSpark(server, ana, bo);
  const page = await openAs(ana, '/health');
  let sends = 0;
  await page.routeWebSocket(/socket\.io/, app => {
    const real = app.connectToServer();
    let cut = false;
    app.onMessage(frame => {
      if (frame.includes('message:send')) cut = ++sends === 1;
      real.send(frame);
    });
    real.onMessage(frame => (cut ? app.close() : app.send(frame)));
  });
  await page.goto(`/sparks/${sparkId}`);
  await say(page, 'Only once');

  await expect.poll(() => sends).toBe(2);
  await expect(bubbles(page)).toHaveText([/^Only once\d/]);
  expect(await stored(bo, sparkId)).toEqual(['Only once']);
});

test('Unspark closes the Chat on both sides and leaves no composer', async ({
  server,
  openAs,
}) => {
  const [ana, bo] = await named(server, 'Ana', 'Bo');
  const path = `/sparks/${await makeSpark(server, ana, bo)}`;
  const pages = [await openAs(ana, path), await openAs(bo, path)];
  await composer(pages[1]).fill('Half a thought');
  await button(pages[0], 'More options').click();
  await shot(pages[0], 'chat-menu');
  await pages[0].getByRole('button', { name: /^Unspark/ }).click();
  await expect(pages[0].getByText('Unspark Sample Bo?')).toBeVisible();
  await shot(pages[0], 'chat-unspark');
  await button(pages[0], 'Unspark').click();

  for (const page of pages) {
    await expect(page.getByText('No Sparks yet')).toBeVisible();
    await expect(composer(page)).toHaveCount(0);
  }
  await pages[1].goto(path);
  await expect(pages[1]).toHaveURL('/sparks');
});

test('the list counts unread live; Chat pages its history and keeps a draft', async ({
  server,
  openAs,
}) => {
  const [ana, bo, long, rtl] = await named(
    server,
    'Ana',
    'Bo',
    'Maximiliana Wolfeschleg',
    'ليلى عبد الرحمن'
  );
  const now = server.platform.clock.now();
  await server.advance(-DAY_MS);
  const boWrites = await writer(bo, await makeSpark(server, ana, bo));
  for (let line = 1; line <= 60; line += 1) await boWrites(`Line ${line}.`);
  await makeSpark(server, ana, long);
  await server.setClock(now);
  const rtlWrites = await writer(rtl, await makeSpark(server, ana, rtl));
  await rtlWrites('مساء الخير! كيف كان يومك؟');
  const page = await openAs(ana, '/sparks', SMALL);
  await expect(rows(page)).toContainText(['ليلى', 'Maximiliana', 'Sample Bo']);

  await boWrites(`<b>Last</b> ${'w'.repeat(60)}`);
  await expect(rows(page).first()).toHaveAccessibleName(
    /Bo .* <b>Last.* 61 unread/
  );
  await shot(page, 'sparks');
  await rows(page).first().click();
  await expect(page.getByText('Today', { exact: true })).toBeVisible();
  await expect.poll(async () => (await ana.get('/v1/sparks')).unread).toBe(1);
  await composer(page).fill('x'.repeat(1001));
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('1001 / 1000');
  await shot(page, 'chat-small');

  await page.getByTestId('timeline').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Line 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });

  await composer(page).fill('A draft');
  await button(page, 'Back').click();
  await expect(rows(page).first()).toHaveAccessibleName(/Bo .* Draft: A draft/);
  await page.reload();
  await rows(page).first().click();
  await composer(page).press('Enter');
  await expect(bubbles(page).first()).toContainText('A draft');
  await expect(composer(page)).toHaveValue('');
});

test('a row shows a waiting Knock, and blocks in two taps; toasts cover no row and no sheet covers them', async ({
  server,
  openAs,
}) => {
  const [ana, bo, cy] = await named(server, 'Ana', 'Bo', 'Cy');
  await makeSpark(server, ana, cy);
  await sendKnock(server, bo, await makeSpark(server, ana, bo));
  const page = await openAs(ana, '/sparks', SMALL);
  await expect(rows(page)).toContainText(['Knocked for you', 'New Spark']);
  const firstRow = await rows(page).first().boundingBox();
  await button(page, 'Report Sample Bo').click();
  await button(page, 'Block').click();
  await expect(rows(page)).toHaveText([/Sample Cy/]);

  await rows(page).click();
  await button(page, 'More options').click();
  await expect.poll(() => server.platform.realtime.isOnline(ana.id)).toBe(true);
  const toast = page
    .getByRole('dialog')
    .getByTestId('toast')
    .filter({ hasText: 'invited you' });
  const [bottom] = await Promise.all([
    toast.evaluate(shown => shown.getBoundingClientRect().bottom),
    cy.post('/v1/teams', { partnerId: ana.id }),
  ]);
  expect(bottom).toBeLessThanOrEqual(firstRow.y);
});
