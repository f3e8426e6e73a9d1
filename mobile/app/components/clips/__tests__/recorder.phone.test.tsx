import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { signOut } from '../../../../store/sessionActions';
import { aMe, moveApp, renderScreen, settle } from '../../../../testing';
import { ClipsMount } from '../../../mounts/ClipsMount';
import { RecorderScreen } from '../../../screens/RecorderScreen';
import { ClipPlayer } from '../ClipPlayer';
import { ClipRecorder } from '../ClipRecorder';
import { filesOnPhone, phone, resetPhone } from './natives';

jest.mock('expo-camera', () => jest.requireActual('./natives').camera);
jest.mock('expo-video', () => jest.requireActual('./natives').video);
// Drawing the ring frame by frame is slow here; the browser tests see it move.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  withTiming: target => target,
}));

const CLIP = { id: 'clip-1', kind: 'lounge', status: 'pending' };
const button = name => screen.getByRole('button', { name });
const routeOf = app => app.navigation.getCurrentRoute().name;

beforeEach(resetPhone);

async function run(action) {
  await act(async () => void action());
  await settle();
}
const press = name => run(() => fireEvent.press(button(name)));

const wait = ms => run(() => jest.advanceTimersByTime(ms));

async function recorded(Screen = RecorderScreen) {
  const app = await renderScreen(Screen);
  await press('Start recording');
  await run(phone.recordings[0].finish);
  return app;
}

describe('the recorder', () => {
  it('records H.264 at 720p once, however fast it is tapped, and uploads the file', async () => {
    const app = await renderScreen(RecorderScreen);
    await press('Flip camera');
    expect(screen.getByTestId('camera').props).toMatchObject({
      mode: 'video',
      facing: 'back',
      videoQuality: '720p',
    });
    expect(phone.camera).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('free-mark')).toBeNull();
    const start = button('Start recording');
    await run(() => [fireEvent.press(start), fireEvent.press(start)]);
    expect(phone.recordings.map(each => each.options)).toEqual([
      { maxDuration: 10, codec: 'avc1' },
    ]);
    expect(button('Stop recording')).toBeDisabled();
    await wait(2100);
    await press('Stop recording');
    expect(screen.queryByTestId('camera')).toBeNull();
    const [uri] = filesOnPhone();
    expect(phone.players).toMatchObject([{ uri, playing: true, loop: true }]);

    await press('Use this clip');
    const [upload] = phone.uploads;
    expect(upload).toMatchObject({
      uri,
      headers: { authorization: 'Bearer test-token' },
    });
    expect(upload.url).toMatch(/\/v1\/clips\?kind=lounge$/);
    await run(() => upload.answer(200, CLIP));
    expect(routeOf(app)).toBe('Below');
    expect(filesOnPhone()).toEqual([]);
  });

  it('cannot be swiped away while it holds a recording', async () => {
    const { navigation } = await recorded();
    expect(navigation.getCurrentOptions().gestureEnabled).toBe(false);
    await press('Retake');
    await press('Discard');
    expect(navigation.getCurrentOptions().gestureEnabled).toBe(true);
  });

  it('gives Plus 20 s and marks the first 10', async () => {
    await renderScreen(RecorderScreen, {
      me: aMe({ limits: { clipMaxSec: 20 } }),
    });
    expect(screen.getByTestId('free-mark')).toHaveStyle({
      transform: [{ rotate: '180deg' }],
    });
    await press('Start recording');
    expect(phone.recordings[0].options.maxDuration).toBe(20);
    await wait(10_300);
    expect(
      screen.getByText('Only Plus members see this part.')
    ).toBeOnTheScreen();
  });

  it('explains a refusal, and asks again only after Settings', async () => {
    phone.microphone.mockResolvedValueOnce({ granted: false });
    const openSettings = jest
      .spyOn(Linking, 'openSettings')
      .mockResolvedValue();
    await renderScreen(RecorderScreen);
    await moveApp('active');
    expect(screen.getByText('Camera and microphone are off')).toBeOnTheScreen();
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
    await moveApp('active');
    expect(button('Start recording')).toBeEnabled();
  });

  it('says when the camera fails, and records again', async () => {
    await renderScreen(RecorderScreen);
    await press('Start recording');
    await run(() => phone.recordings[0].reject(new Error('Interrupted')));
    expect(
      screen.getByText("That didn't record. Try again.")
    ).toBeOnTheScreen();
    await press('Start recording');
    expect(phone.recordings).toHaveLength(2);
  });

  it.each([
    [
      'the app goes to the background',
      () => moveApp('background').then(() => moveApp('active')),
    ],
    [
      'a screen opens above',
      app =>
        run(() => app.navigation.navigate('Above')).then(() =>
          run(app.navigation.goBack)
        ),
    ],
    [
      'the member goes back, then keeps it',
      app => run(app.navigation.goBack).then(() => press('Keep it')),
    ],
  ])('stops and keeps the recording when %s', async (_, interrupt) => {
    const app = await renderScreen(RecorderScreen);
    await press('Start recording');
    await interrupt(app);
    expect(button('Use this clip')).toBeEnabled();
    expect(filesOnPhone()).toHaveLength(1);
  });

  it('offers a recording again after the app was closed, for its own purpose and account alone', async () => {
    const close = async () => {
      await moveApp('background');
      screen.unmount();
      await moveApp('active');
    };
    await recorded();
    await close();
    await renderScreen(() => (
      <ClipRecorder kind='knock' sparkId='s' maxSec={10} submitLabel='Send' />
    ));
    expect(button('Start recording')).toBeEnabled();
    await close();

    const app = await renderScreen(RecorderScreen);
    await press('Use this clip');
    expect([phone.uploads[0].uri]).toEqual(filesOnPhone());
    await close();
    await app.store.dispatch(signOut());
    expect(filesOnPhone()).toEqual([]);
  });

  it('keeps the recording and the progress through a silent link and a failing proxy', async () => {
    const app = await recorded();
    await press('Use this clip');
    await run(() =>
      phone.uploads[0].onProgress({ bytesSent: 60, totalBytes: 100 })
    );
    await wait(30_000);
    expect(screen.getAllByText("You're offline")).not.toEqual([]);
    await press('Retry');
    await run(() =>
      phone.uploads[1].onProgress({ bytesSent: 10, totalBytes: 100 })
    );
    expect(screen.getByText('60%')).toBeOnTheScreen();
    await run(() => phone.uploads[1].answer(502, '<html>Bad Gateway</html>'));
    await press('Retry');
    await run(() => phone.uploads[2].answer(200, CLIP));
    expect(routeOf(app)).toBe('Below');
  });

  it('never retries a clip that is invalid', async () => {
    await recorded();
    await press('Use this clip');
    await run(() =>
      phone.uploads[0].answer(422, { code: 'CLIP_INVALID', message: '' })
    );
    expect(screen.getByText(/can't be played/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    expect(phone.uploads).toHaveLength(1);
  });

  it.each(['Remove', 'Close'])(
    'sends nothing while %s waits for its answer',
    async way => {
      const app = await recorded();
      await press('Use this clip');
      await press(way);
      expect(phone.uploads[0].signal.aborted).toBe(true);
      await press('Keep it');
      await press('Use this clip');
      await run(() => phone.uploads[1].answer(200, CLIP));
      expect(routeOf(app)).toBe('Below');
    }
  );

  it('deletes the file on Remove, after asking', async () => {
    await recorded();
    await press('Use this clip');
    await press('Remove');
    expect(filesOnPhone()).toHaveLength(1);
    await press('Discard');
    expect(filesOnPhone()).toEqual([]);
    expect(button('Start recording')).toBeEnabled();
    expect(screen.queryByText("You're offline")).toBeNull();
  });

  it('does not upload again when only the step after it failed', async () => {
    const onUploaded = jest
      .fn()
      .mockRejectedValueOnce({ code: 'KNOCK_LIMIT', message: '' });
    await recorded(() => (
      <ClipRecorder
        kind='knock'
        maxSec={10}
        submitLabel='Send'
        onUploaded={onUploaded}
        onClose={() => {}}
      />
    ));
    await press('Send');
    await run(() => phone.uploads[0].answer(200, CLIP));
    expect(screen.getByText(/used today's Knock Knocks/)).toBeOnTheScreen();
    await press('Retry');
    expect(onUploaded.mock.calls).toEqual([[CLIP], [CLIP]]);
    expect(phone.uploads).toHaveLength(1);
  });

  it('tells the member when their clip is held, and when it is live', async () => {
    const app = await renderScreen(ClipsMount, { me: aMe({ clip: CLIP }) });
    for (const [change, text] of [
      [{ underReview: true }, /A moderator will look/],
      [{ status: 'live' }, /Your clip is live/],
    ]) {
      app.http.routes['GET /v1/me'] = {
        ...app.me,
        clip: { ...CLIP, ...change },
      };
      await app.emit('me:changed', {});
      await settle(2500);
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('the player', () => {
  const Screen = () => <ClipPlayer videoUrl='/media/1/video.mp4' />;

  it('offers Replay at the end, and Retry after a failure', async () => {
    await renderScreen(Screen);
    const [player] = phone.players;
    player.currentTime = 10;
    await run(() => player.emit('playToEnd'));
    expect(player.playing).toBe(false);
    await press('Replay');
    expect(player).toMatchObject({ playing: true, currentTime: 0 });
    await run(() => player.emit('statusChange', { status: 'error' }));
    await press('Retry');
    expect(phone.players).toMatchObject([
      { released: true },
      { playing: true },
    ]);
  });

  it('is silent in the background, and released under another screen', async () => {
    const app = await renderScreen(Screen);
    await moveApp('background');
    expect(phone.players[0].playing).toBe(false);
    await run(() => app.navigation.navigate('Above'));
    expect(phone.players[0].released).toBe(true);
  });
});
