import { meet } from '../server/testing/lounge';
import {
  like,
  makeSpark,
  makeTeam,
  sparkedWith,
} from '../server/testing/sparks';
import { expect, goOffline, goOnline, shot, test } from './fixtures';
import {
  button,
  celebration,
  composer,
  likeButton,
  named,
  rows,
} from './sparks';

const SMALL = { viewport: { width: 360, height: 640 } };
const heading = (page, name) => page.getByRole('heading', { name });
const deeds = page => page.getByTestId('team-deed');

/** The Lounge, with `author`'s clip first. */
async function linkTo(author) {
  return `/?share=${(await author.post('/v1/share-link')).code}`;
}

test('two Sparks invite, decline, withdraw, accept and leave, live on both sides', async ({
  server,
  openAs,
}) => {
  const [ana, bo, long] = await named(
    server,
    'Ana',
    'Bo',
    'Maximiliana Wolfeschleg'
  );
  await makeSpark(server, ana, long);
  await makeSpark(server, ana, bo);
  const anas = await openAs(ana, '/team');
  const bos = await openAs(bo, '/team', SMALL);
  const invite = button(anas, 'Invite Sample Bo');
  const invitation = bos.getByText('can Like people and send Knock Knocks');

  await invite.click();
  await expect(invitation).toBeVisible();
  await shot(anas, 'team-invite');
  await shot(bos, 'team-invited');
  await bos.getByRole('button', { name: /^Decline/ }).click();
  await invite.click();
  await expect(invitation).toBeVisible();
  await anas.getByRole('button', { name: /^Withdraw/ }).click();
  await expect(invitation).toBeHidden();
  await invite.click();
  await bos.getByRole('button', { name: /^Accept/ }).click();
  await expect(heading(anas, 'You and Sample Bo')).toBeVisible();
  await expect(heading(bos, 'You and Sample Ana')).toBeVisible();

  await button(anas, 'Chat').click();
  await expect(composer(anas)).toBeVisible();
  await button(anas, 'Back').click();

  await button(bos, 'Leave Team').click();
  await shot(bos, 'team-leave');
  await button(bos.getByRole('dialog'), 'Leave Team').click();
  await expect(invite).toBeVisible();
  await expect(button(bos, 'Invite Sample Ana')).toBeVisible();
});

test('solo × Team: one Like each way makes two Sparks', async ({
  server,
  openAs,
}) => {
  const [ana, bo, sol] = await named(server, 'Ana', 'Bo', 'Sol');
  await makeTeam(server, ana, bo);
  const sols = await openAs(sol, await linkTo(ana));
  await expect(sols.getByTestId('team-badge').first()).toContainText(
    'Sample Bo'
  );
  await likeButton(sols).click();
  const bos = await openAs(bo, '/team');
  await expect(bos.getByText('Nothing yet.')).toBeVisible();

  const anas = await openAs(ana, await linkTo(sol));
  await expect(anas.getByRole('radio', { name: 'Duo' })).toBeChecked();
  await likeButton(anas).click();

  await expect(celebration(anas)).toContainText(
    'You and Sample Bo sparked with Sample Sol.'
  );
  await expect(celebration(sols)).toContainText('2 new Sparks!');
  await expect(deeds(bos)).toHaveCount(3);
  await expect(deeds(bos).last()).toContainText('Sample Ana Liked Sample Sol');
  await shot(bos, 'team-active');
  await button(sols, 'Keep watching').click();
  await button(sols, 'Sparks').click();
  await expect(rows(sols)).toHaveCount(2);
  await expect(sols.getByRole('img', { name: 'Met as a Team' })).toHaveCount(2);
});

test('Team × Team: one Like each way makes four Sparks', async ({
  server,
  openAs,
}) => {
  const [ana, bo, cy, di] = await named(server, 'Ana', 'Bo', 'Cy', 'Di');
  await makeTeam(server, ana, bo);
  await makeTeam(server, cy, di);
  const anas = await openAs(ana, await linkTo(cy), SMALL);
  await likeButton(anas).click();
  const dis = await openAs(di, await linkTo(bo));
  await likeButton(dis).click();

  await expect(celebration(anas)).toContainText(
    /You and Sample Bo sparked with Sample (Cy|Di) and Sample (Cy|Di)/
  );
  await expect(celebration(dis)).toContainText('2 new Sparks!');
  await shot(anas, 'celebration-teams');
  for (const member of [ana, bo, cy, di]) {
    expect(await sparkedWith(member)).toHaveLength(3);
  }
  await button(anas, 'Say hello to Sample Di').click();
  await expect(anas.getByText('You met as a Team')).toBeVisible();
});

test('a Team Like queued offline is dropped if the Team has changed', async ({
  server,
  openAs,
}) => {
  const [ana, bo, cy, sol] = await named(server, 'Ana', 'Bo', 'Cy', 'Sol');
  await like(sol, await meet(sol, ana));
  const teamId = await makeTeam(server, ana, bo);
  const page = await openAs(ana, await linkTo(sol));
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].some(video => video.currentTime > 0)
  );
  await goOffline(page);
  await likeButton(page).click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign out now?')).toBeVisible();
  await shot(page, 'sign-out-unsent');
  await button(page, 'Cancel').click();

  await bo.delete(`/v1/teams/${teamId}`);
  await makeTeam(server, ana, cy);
  await goOnline(page);
  await expect(page.getByText('That Team has ended.')).toBeVisible();
  expect(await sparkedWith(sol)).toEqual([]);
  expect((await ana.get('/v1/me')).limits.likesLeft).toBe(50);
});
