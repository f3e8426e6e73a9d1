import { aPerson } from '../../testing/samples';
import { startApp } from '../../testing/startApp';

test('a partner is told of a Knock Knock sent in their name', async () => {
  const app = await startApp();
  const [by, to] = ['Sample Bo', 'Sample Cy'].map(displayName =>
    aPerson({ displayName })
  );
  await app.emit('team:knocked', { teamId: 't', by, to });
  expect(app.store.getState().toast.current.text).toMatch(
    /Sample Bo sent Sample Cy a Knock Knock/
  );
});
