import { record } from './recorder';
import { expect, shot, test } from './fixtures';
import { bubbles, button, celebration, likeButton, say } from './sparks';

/** Both clips are converted and screened, on a machine that may have no ffmpeg. */
const BOTH_LIVE_MS = 150_000;

async function signUpAndRecord(page, name) {
  const fill = (label, text) =>
    page.getByRole('textbox', { name: label }).fill(text);
  await page.getByRole('radio', { name: 'Email' }).click();
  await fill('Email address', `${name}@example.com`);
  await button(page, 'Send code').click();
  await button(page, 'Fill in').click();
  await button(page, 'Continue').click();
  await fill('Day', '20');
  await fill('Month', '5');
  await fill('Year', '1995');
  await button(page, 'Continue').click();
  await fill('Display name', `Sample ${name}`);
  await button(page, 'Continue').click();
  await button(page, 'I agree').click();
  await record(page);
  await button(page, 'Use this clip').click();
}

test('two windows sign up, record, meet in the Lounge, Like and chat', async ({
  openAs,
}) => {
  test.setTimeout(2 * BOTH_LIVE_MS);
  const [ana, bo] = await Promise.all(
    ['Ana', 'Bo'].map(async name => {
      const page = await openAs(null);
      await signUpAndRecord(page, name);
      await likeButton(page).click({ timeout: BOTH_LIVE_MS });
      return page;
    })
  );

  await expect(celebration(ana)).toContainText('You and Sample Bo Liked each');
  await shot(bo, 'celebration');
  await button(ana, 'Say hello to Sample Bo').click();
  await say(ana, 'Hello Bo');

  await button(bo, 'Keep watching').click();
  await button(bo, 'Sparks, 1 new').click();
  await bo.getByRole('button', { name: /Sample Ana .* Hello Bo/ }).click();
  await say(bo, 'Hello Ana');
  for (const page of [ana, bo]) {
    await expect(bubbles(page)).toContainText(['Hello Ana', 'Hello Bo']);
  }
});
