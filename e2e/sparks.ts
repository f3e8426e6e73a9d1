import { giveClip } from '../server/testing/clips';

const SCENES = ['sunset', 'balloon', 'city', 'orbit'];

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });
export const composer = page => page.getByRole('textbox', { name: 'Message' });
export const likeButton = page => page.getByRole('button', { name: /^Like,/ });
export const celebration = page => page.getByTestId('spark-celebration');
export const rows = page =>
  page.getByTestId('spark-row').filter({ visible: true });
/** Newest first, as the list is laid out from the bottom up. */
export const bubbles = page =>
  page.getByTestId('message').filter({ visible: true });

export async function say(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** Members called "Sample <name>", each with a different clip. */
export function named(server, ...names) {
  return Promise.all(
    names.map(async (name, at) => {
      const member = await server.signUp({ name: `Sample ${name}` });
      const sample = SCENES[at % SCENES.length];
      return { ...member, clipId: await giveClip(server, member, { sample }) };
    })
  );
}
