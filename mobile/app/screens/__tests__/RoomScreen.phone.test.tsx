import {
  callManager,
  phone,
  webRtcModule,
} from '../../../testing/nativeWebRtc';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler, Linking, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { aMe, aPerson, moveApp, renderScreen, settle } from '../../../testing';
import { aRoom, aSeat, renderRoom, sentAs } from '../../../testing/rooms';
import { RoomScreen } from '../RoomScreen';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'data:image/jpeg;base64,AAAA'),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const me = aMe();
const ben = aPerson({ displayName: 'Sample Ben' });
const room = aRoom([aSeat(me), aSeat(ben)]);
const SEND = { maxBitrate: 5e5, maxFramerate: 24, scaleResolutionDownBy: 1.5 };
const OFFER =
  'a=mid:audio a=mid:video a=mid:audio0 a=mid:video0 a=mid:audio1 a=mid:video1';

const press = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
};
const devices = () => [...phone.capturing].map(id => id.split('-')[0]).sort();
const videos = () =>
  screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && node.props.streamURL
  ).map(node => node.props);

/** The session that iOS is given: none, until the binding knows that no script sets it. */
function appleSound() {
  const scripted = webRtcModule.audioDeviceModuleSetWillEnableEngineActive;
  const given =
    webRtcModule.audioDeviceModuleSetAutomaticAudioSessionConfiguration;
  return scripted.mock.lastCall?.[0] === false ? given.mock.lastCall[0] : {};
}

/** Plays the relay's part for the newest link. */
async function relay(
  app,
  slots = [{ slot: 1, userId: ben.id, paused: false }]
) {
  const { linkId } = sentAs(app, 'live:connect').at(-1);
  if (!sentAs(app, 'live:answer').some(answer => answer.linkId === linkId)) {
    await app.emit('live:offer', { linkId, sdp: OFFER, iceServers: [] });
    await settle();
  }
  await app.emit('live:view', { linkId, slots, speakingIds: [], send: SEND });
}

async function enter(live = true) {
  const app = await renderRoom(me, room, live);
  await relay(app);
  return app;
}

beforeEach(() => {
  jest.clearAllMocks();
  phone.allowed = true;
});

it('sends camera and microphone at the rate asked for, and shows the others', async () => {
  const app = await enter();
  expect(phone.sending).toEqual({
    'sender-audio': expect.stringMatching(/^microphone/),
    'sender-video': expect.stringMatching(/^user/),
  });
  expect(sentAs(app, 'live:answer')).toMatchObject([{ sdp: 'the answer' }]);
  expect(sentAs(app, 'room:devices').at(-1)).toMatchObject({
    microphone: true,
    camera: true,
  });
  expect(webRtcModule.senderSetParameters.mock.lastCall[2].encodings).toEqual([
    { active: true, ...SEND },
  ]);
  expect(videos()).toMatchObject([
    { streamURL: 'slot1', mirror: false },
    { streamURL: phone.sending['sender-video'], mirror: true },
  ]);

  await press('Flip camera');
  expect(devices()).toEqual(['environment', 'microphone']);
  expect(videos()[1].mirror).toBe(false);
});

it('uses the loudspeaker, and gives everything back on leaving', async () => {
  const app = await enter();
  const android = Platform.OS === 'android';
  if (android) expect(callManager.start.mock.lastCall[0]).toBe('video');
  else
    expect(appleSound()).toMatchObject({
      recording: {
        audioCategoryOptions: expect.arrayContaining(['defaultToSpeaker']),
      },
      playout: { audioCategoryOptions: [] },
    });

  await press('Leave');
  expect(devices()).toEqual([]);
  expect(webRtcModule.peerConnectionClose).toHaveBeenCalledTimes(1);
  expect(callManager.stop).toHaveBeenCalledTimes(android ? 1 : 0);
  expect(sentAs(app, 'room:leave')).toMatchObject([{ roomId: room.id }]);
});

if (Platform.OS === 'android') {
  it('asks before the back button hangs up', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const app = await enter();
    // The newest listener is asked first.
    await act(async () => listen.mock.lastCall[1]());
    expect(sentAs(app, 'room:leave')).toEqual([]);
    await press('Leave room');
    expect(sentAs(app, 'room:leave')).toHaveLength(1);
    expect(devices()).toEqual([]);
  });
}

it('opens no device before the tap, nor after leaving while being asked', async () => {
  await enter(false);
  expect(webRtcModule.getUserMedia).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Go live' }));
  await press('Leave');
  expect(webRtcModule.getUserMedia).toHaveBeenCalledTimes(2);
  expect(devices()).toEqual([]);
});

it('records only while the microphone is on, also on a new link', async () => {
  const app = await enter(false);
  expect(phone.recording).toBe(false);
  await press('Go live');
  expect(phone.recording).toBe(true);
  await press('Mute');
  expect(phone.recording).toBe(false);

  await app.emit('live:reset', { roomId: room.id });
  await settle();
  await relay(app);
  expect(sentAs(app, 'live:answer')).toHaveLength(2);
  expect(phone.recording).toBe(false);
  await press('Unmute');
  expect(phone.recording).toBe(true);
});

it('turns the camera off in the background, and on again only if it was on', async () => {
  const app = await enter();
  await moveApp('background');
  expect(devices()).toEqual(['microphone']);
  expect(sentAs(app, 'room:devices').at(-1)).toMatchObject({ camera: false });
  await moveApp('active');
  expect(devices()).toEqual(['microphone', 'user']);

  await press('Turn camera off');
  await moveApp('background');
  await moveApp('active');
  expect(devices()).toEqual(['microphone']);
});

it('turns the camera off while another screen covers the room', async () => {
  const app = await enter();
  act(() => app.navigation.navigate('Above'));
  await settle();
  expect(devices()).toEqual(['microphone']);
  act(() => app.navigation.goBack());
  await settle();
  expect(devices()).toEqual(['microphone', 'user']);
});

it('asks once for the camera, though the question sends the app to the background', async () => {
  await enter(false);
  let answer;
  phone.allowed = new Promise(resolve => (answer = resolve));
  await press('Turn camera on');
  await moveApp('background');
  await moveApp('active');
  answer(true);
  await settle();
  expect(webRtcModule.getUserMedia).toHaveBeenCalledTimes(1);
  expect(devices()).toEqual(['user']);
});

it('keeps the screen awake until the room closes', async () => {
  const app = await enter();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await app.emit('room:out', { roomId: room.id, reason: 'closed' });
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('lets a member who refused watch, and leads them to Settings', async () => {
  phone.allowed = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await enter();
  expect(screen.getByText(/can't use your camera or microphone/)).toBeVisible();
  expect(videos()).toMatchObject([{ streamURL: 'slot1' }]);
  await press('Settings');
  expect(openSettings).toHaveBeenCalled();
});

it('keeps asking for a link until a relay answers, with the devices as they were', async () => {
  const app = await enter();
  await press('Mute');
  await app.emit('live:reset', { roomId: room.id });
  await settle(5000);
  expect(sentAs(app, 'live:connect')).toHaveLength(3);
  expect(screen.getByText('Connecting video and sound…')).toBeVisible();
  await relay(app);
  expect(phone.sending).toEqual({
    'sender-audio': null,
    'sender-video': expect.any(String),
  });
  expect(videos()).toHaveLength(2);
});

it('suggests another network when no link gets through', async () => {
  await renderRoom(me, room, true);
  await settle(20_000);
  expect(screen.getByText(/Try another network/)).toBeVisible();
});

it('shows a member whose media stops as Reconnecting, until it returns', async () => {
  const app = await enter();
  await relay(app, []);
  expect(screen.getByLabelText('Sample Ben, Reconnecting')).toBeVisible();
  await relay(app, [{ slot: 0, userId: ben.id, paused: false }]);
  expect(screen.queryByText('Reconnecting')).toBeNull();
  expect(videos()[0].streamURL).toBe('slot0');
  await relay(app, [{ slot: 0, userId: ben.id, stalled: true }]);
  expect(screen.getByLabelText('Sample Ben, Reconnecting')).toBeVisible();
});

it('gives up its seat and devices after 30 s offline', async () => {
  const app = await enter();
  await app.goOffline();
  await settle(29_000);
  expect(devices()).toHaveLength(2);
  await settle(2000);
  expect(screen.getByText('The connection was lost')).toBeVisible();
  expect(devices()).toEqual([]);
  await app.goOnline();
  expect(sentAs(app, 'room:join')).toHaveLength(1);
});

it('does not go live on a tap that was made long ago, offline', async () => {
  const params = { roomId: room.id, live: true };
  const options = { name: 'Room', params, me, offline: true };
  const app = await renderScreen(RoomScreen, options);
  await settle(31_000);
  expect(screen.getByRole('button', { name: 'Rejoin' })).toBeVisible();
  app.emitter.answer('room:join', () => room);
  await app.goOnline();
  expect(sentAs(app, 'room:join')).toEqual([]);
  expect(devices()).toEqual([]);
});

it('frees a seat that it asked for too late', async () => {
  const app = await enter();
  await app.goOffline();
  await settle(29_000);
  app.emitter.answer('room:join', () => new Promise(() => {}));
  await app.goOnline();
  await settle(2000);
  expect(screen.getByText('The connection was lost')).toBeVisible();
  expect(sentAs(app, 'room:leave')).toMatchObject([{ roomId: room.id }]);
});

it('reports with a still of the tile', async () => {
  const app = await enter();
  await press('Report');
  expect(captureRef).toHaveBeenCalledTimes(1);
  expect(app.navigated.at(-1)).toMatchObject({
    name: 'Report',
    params: {
      people: [ben],
      contextId: room.id,
      stills: { [ben.id]: 'data:image/jpeg;base64,AAAA' },
    },
  });
});
