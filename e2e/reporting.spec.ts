import { meet } from '../server/testing/lounge';
import { newModerator, queueOf } from '../server/testing/safety';
import {
  likeInLounge,
  makeSpark,
  makeTeam,
  sparkedWith,
} from '../server/testing/sparks';
import { expect, shot, test } from './fixtures';
import { button, celebration, named } from './sparks';

test.use({ freshServer: true });

async function reportForSpam(page, name) {
  await button(page, `Report ${name}`).filter({ visible: true }).last().click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();
}

test('a member reports from the celebration and the partner list, and blocks from Chat and Team activity', async ({
  server,
  openAs,
}) => {
  const moderator = await newModerator(server);
  const reported = async () =>
    (await queueOf(moderator)).map(item => item.subject.displayName).sort();
  const [ana, bo, cy, di, eli, fen] = await named(
    server,
    'Ana',
    'Bo',
    'Cy',
    'Di',
    'Eli',
    'Fen'
  );
  const page = await openAs(ana, '/blocked');
  await expect(page.getByText('No one is blocked')).toBeVisible();
  await shot(page, 'blocked-empty');
  await page.goto('/recently-met');
  await expect(page.getByText('No one in the last 7 days')).toBeVisible();
  await shot(page, 'recently-met-empty');

  await page.goto('/');
  await likeInLounge(ana, bo);
  await likeInLounge(bo, ana);
  await expect(celebration(page)).toContainText('Sample Bo');
  await reportForSpam(page, 'Sample Bo');
  await expect.poll(reported).toEqual(['Sample Bo']);
  await expect(celebration(page)).toBeHidden();

  await makeSpark(server, ana, cy);
  const sparkId = await makeSpark(server, ana, di);
  await page.goto('/team');
  await reportForSpam(page, 'Sample Cy');
  await expect.poll(reported).toEqual(['Sample Bo', 'Sample Cy']);
  await expect(button(page, 'Invite Sample Cy')).toBeHidden();

  await page.goto(`/sparks/${sparkId}`);
  await button(page, 'More options').click();
  await page.getByRole('button', { name: /Block/ }).click();
  await shot(page, 'chat-block');
  await button(page, 'Block').click();
  await expect.poll(() => sparkedWith(ana)).toEqual([]);

  const teamId = await makeTeam(server, ana, eli);
  await likeInLounge(eli, fen, teamId);
  await page.goto('/team');
  await button(page, 'Block someone named here').click();
  await page.getByRole('button', { name: /Block Sample Fen/ }).click();
  await expect(page.getByText('Nothing yet.')).toBeVisible();
  await expect.poll(() => meet(fen, ana)).toBeUndefined();
});
