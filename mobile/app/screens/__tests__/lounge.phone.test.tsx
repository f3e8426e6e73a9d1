import { DAY_MS } from '@lvm/core';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { useReducedMotion } from 'react-native-reanimated';
import { forgetSession } from '../../../store/sessionActions';
import { aMe, aPerson, moveApp, renderScreen, settle } from '../../../testing';
import { players } from '../../../testing/fakeVideo';
import { ProgressRing } from '../../components/ProgressRing';
import { LoungeScreen } from '../LoungeScreen';

jest.mock('expo-video', () => jest.requireActual('../../../testing/fakeVideo'));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function moments(count, prefix = 'clip') {
  return Array.from({ length: count }, (_, n) => ({
    clipId: `${prefix}${n}`,
    videoUrl: `/media/${prefix}${n}/video.mp4`,
    posterUrl: `/media/${prefix}${n}/poster.jpg`,
    durationSec: 4,
    author: aPerson({ displayName: `Sample ${n}` }),
  }));
}

/** Opens the Lounge on a server that offers `pool`, less what was viewed or would not play. */
async function openLounge(pool, { me = aMe(), ...options } = {}) {
  const account = { ...me };
  const viewed = [];
  const spent = new Set();
  const app = await renderScreen(LoungeScreen, {
    name: 'Lounge',
    me,
    routes: {
      'GET /v1/me': account,
      'GET /v1/lounge': ({ query }) => {
        spent.add(query.unplayable);
        const left = pool.filter(moment => !spent.has(moment.clipId));
        return { moments: left.slice(0, query.limit), limits: account.limits };
      },
      'POST /v1/lounge/views': ({ body }) => {
        for (const { clipId } of body.views) {
          viewed.push(clipId);
          spent.add(clipId);
        }
        return { limits: account.limits };
      },
    },
    ...options,
  });
  await settle(100);
  return { ...app, account, viewed };
}

const onScreen = () => screen.getByRole('heading').props.children;
const playing = () => players.filter(player => player.playing);
const shelf = () => new Directory(Paths.cache, 'lounge');
const shelved = () => (shelf().exists ? shelf().list() : []).map(e => e.name);
const onNetwork = type => NetInfo.fetch.mockResolvedValue({ type });

async function swipe(translationY, velocityY = 0) {
  act(() =>
    fireGestureHandler(getByGestureTestId('lounge-swipe'), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY },
    ])
  );
  await settle();
}

/** Jumps in one go: `settle` would yield at each of the ring's frames. */
async function pass(ms) {
  act(() => jest.advanceTimersByTime(ms));
  await settle(0);
}

beforeEach(() => {
  onNetwork('wifi');
  // Drawing the ring frame by frame is slow here, so one test alone does.
  useReducedMotion.mockReturnValue(true);
});
afterEach(() => jest.restoreAllMocks());

describe('a moment', () => {
  it('lasts 10 s of playing time, however long it buffers', async () => {
    const { viewed } = await openLounge(moments(3, 'slow'));
    await pass(5000);
    expect(viewed).toEqual([]);
    const [player] = players;
    act(() => player.setStatus('readyToPlay'));
    await pass(4000);
    act(() => player.setStatus('loading'));
    await settle(200);
    await pass(8000);
    act(() => player.setStatus('readyToPlay'));
    await pass(5000);
    expect(screen.getByLabelText('Pause, 1 second left')).toBeTruthy();
    expect([onScreen(), player.loop]).toEqual(['Sample 0', true]);
    await pass(1100);
    expect(onScreen()).toBe('Sample 1');
    expect(viewed).toEqual(['slow0']);
  });

  it('keeps its length when Plus lapses, and the next is shorter', async () => {
    const me = aMe({ limits: { momentSec: 20, viewsLeft: null } });
    const app = await openLounge(moments(3), { me });
    app.account.limits = aMe().limits;
    await app.emit('me:changed', {});
    await pass(19_000);
    expect(onScreen()).toBe('Sample 0');
    await pass(1100);
    expect(screen.getByLabelText('Pause, 10 seconds left')).toBeTruthy();
  });

  it.each([
    ['sweeps', false, 0.85],
    ['steps, with reduced motion,', true, 0.9],
  ])(
    'has a ring that %s and stands still in a pause',
    async (_, reduced, left) => {
      useReducedMotion.mockReturnValue(reduced);
      await openLounge(moments(1, 'slow'));
      const { progress } = screen.UNSAFE_getByType(ProgressRing).props;
      act(() => players[0].setStatus('readyToPlay'));
      await pass(1500);
      expect(progress.get()).toBeCloseTo(left, 2);
      fireEvent.press(screen.getByLabelText('Pause, 9 seconds left'));
      await pass(2000);
      expect(progress.get()).toBeCloseTo(left, 2);
    }
  );

  it('shows as paused when the system stops its player, and plays on at a tap', async () => {
    await openLounge(moments(2));
    act(() => players[0].pause());
    await settle(200);
    await pass(1000);
    fireEvent.press(screen.getByLabelText('Play, 10 seconds left'));
    await settle();
    expect(playing()).toEqual([players[0]]);
  });

  it('ends on a swipe or a flick up, and not on a nudge or a pull down', async () => {
    await openLounge(moments(4));
    await swipe(-30);
    await swipe(400);
    expect(onScreen()).toBe('Sample 0');
    await swipe(-400);
    expect(onScreen()).toBe('Sample 1');
    await swipe(-40, -2500);
    expect(onScreen()).toBe('Sample 2');
  });

  it('is skipped at no cost when its clip will not play', async () => {
    const { viewed, http } = await openLounge(moments(3, 'slow'));
    act(() => players[0].setStatus('error'));
    await settle(100);
    expect(onScreen()).toBe('Sample 1');
    expect(viewed).toEqual([]);
    expect(http.callsTo('GET /v1/lounge').at(-1).query.unplayable).toBe(
      'slow0'
    );
  });

  it('is kept for later when it is the server that fails', async () => {
    onNetwork('cellular');
    const { http } = await openLounge([...moments(1, 'slow'), ...moments(5)]);
    const health = http.routes['GET /health'];
    http.routes['GET /health'] = { code: 'UNAVAILABLE', message: '' };
    act(() => players[0].setStatus('error'));
    await settle(100);
    expect(playing()[0].uri).toMatch(/^file:.*clip0/);

    http.routes['GET /health'] = health;
    await settle(2000);
    fireEvent.press(screen.getByLabelText('Skip'));
    await settle(100);
    const pages = http.callsTo('GET /v1/lounge');
    expect(pages.filter(({ query }) => query.unplayable)).toEqual([]);
    expect(players[2].uri).toMatch(/slow0/);
  });

  it('that runs out under the finger still gets the Like', async () => {
    const { http } = await openLounge(moments(2));
    const like = () => screen.getByLabelText(/^Like,/);
    fireEvent(like(), 'pressIn');
    await pass(10_100);
    expect(onScreen()).toBe('Sample 1');
    fireEvent.press(like());
    // A screen reader presses with no touch before it.
    fireEvent.press(like());
    await settle(100);
    const liked = http.callsTo('POST /v1/likes').map(({ body }) => body.clipId);
    expect(liked).toEqual(['clip0', 'clip1']);
  });
});

describe('the players', () => {
  it('are the same three, of which one plays, however fast the swipes', async () => {
    const { viewed } = await openLounge(moments(11));
    const pool = [...players];
    for (let turn = 1; turn <= 10; turn += 1) {
      fireEvent.press(screen.getByLabelText('Skip'));
      await settle(100);
      expect(players).toHaveLength(3);
      expect(playing()).toEqual([pool[turn % 3]]);
      expect(playing()[0].uri).toBe(
        new File(shelf(), `clip${turn}`, 'video.mp4').uri
      );
    }
    expect(viewed).toEqual(moments(11).map(moment => moment.clipId));
  });

  async function skip(times) {
    for (let turn = 0; turn < times; turn += 1) {
      fireEvent.press(screen.getByLabelText('Skip'));
      await settle();
    }
  }

  it("neither show, play nor count a clip on the last one's say", async () => {
    const { viewed } = await openLounge([...moments(3), ...moments(1, 'late')]);
    const [reused] = players;
    await skip(3);
    act(() => reused.setStatus('error'));
    act(() => reused.setStatus('readyToPlay'));
    await settle(100);
    expect(reused).toMatchObject({ opacity: 0, playing: false });
    expect(viewed).not.toContain('late0');

    await act(async () => reused.land());
    await settle(100);
    expect(reused).toMatchObject({ opacity: 1, playing: true });
    expect(viewed).toContain('late0');
  });

  it('keep their clip when an older load lands on top of it', async () => {
    await openLounge([...moments(1, 'late'), ...moments(3)]);
    const [reused] = players;
    await skip(3);
    await act(async () => reused.land());
    expect(playing()[0].uri).toMatch(/clip2/);
  });

  it('stay silent off screen when a loop restarts one just as its moment ends', async () => {
    await openLounge(moments(4));
    const [left, front] = players;
    await skip(1);
    act(() => left.play());
    await pass(500);
    expect(left.uri).toMatch(/clip3/);
    expect(playing()).toEqual([front]);
  });

  it("leave other apps' sound alone while muted", async () => {
    await openLounge(moments(2));
    fireEvent.press(screen.getByLabelText('Mute'));
    await settle();
    expect(playing()).toMatchObject([{ muted: true, audioMixingMode: 'auto' }]);
  });

  it('are silent in the background, where the moment waits', async () => {
    await openLounge(moments(2));
    await moveApp('background');
    await pass(30_000);
    expect(playing()).toEqual([]);
    await moveApp('active');
    expect([onScreen(), playing()]).toEqual(['Sample 0', [players[0]]]);
  });

  it('are released on another screen, and the moment picks up where it was', async () => {
    const { navigation, viewed } = await openLounge(moments(3));
    await pass(5000);
    act(() => navigation.navigate('Above'));
    await pass(30_000);
    expect(players).toEqual([]);
    act(() => navigation.goBack());
    await settle();
    expect(playing()[0].currentTime).toBeGreaterThan(1);
    expect(viewed).toEqual(['clip0']);
  });
});

describe('the clips kept on the phone', () => {
  it.each([
    ['wifi', 20],
    ['cellular', 3],
  ])('on %s are the next %i, until sign-out', async (network, count) => {
    onNetwork(network);
    const { store } = await openLounge(moments(30));
    const next = moments(count + 1).map(moment => moment.clipId);
    expect(shelved()).toEqual(next.slice(1));
    cleanup();
    await store.dispatch(forgetSession());
    await settle();
    expect(shelved()).toEqual([]);
  });

  it('leave no half file when a download breaks, and that clip streams', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, to) => {
      to.write('half');
      throw new Error('Connection reset');
    });
    await openLounge(moments(2));
    expect(shelved()).toEqual([]);
    expect(players[1].uri).toMatch(/^http.*clip1/);
  });

  it('lose a person who is hidden, also as a partner', async () => {
    const pool = moments(4);
    const [hidden] = pool;
    pool[2].team = { id: 'team', partner: hidden.author };
    const app = await openLounge(pool);
    await app.emit('person:hidden', { id: hidden.author.id });
    await settle(100);
    expect(onScreen()).toBe('Sample 1');
    expect(shelved()).toEqual(['clip1', 'clip3']);
  });

  async function restartOffline(limits, laterMs = 0) {
    await openLounge(moments(6), { me: aMe({ limits }) });
    cleanup();
    jest.setSystemTime(Date.now() + laterMs);
    await renderScreen(LoungeScreen, { me: null, offline: true });
    await settle(100);
  }

  it("play after a start with no network, within the day's views", async () => {
    await restartOffline({ viewsLeft: 2 });
    for (const name of ['Sample 1', 'Sample 2']) {
      expect(onScreen()).toBe(name);
      expect(playing()[0].uri).toMatch(/^file:/);
      await pass(10_100);
    }
    expect(screen.getByTestId('plus-upsell')).toBeTruthy();
  });

  it("do not end in yesterday's limit after midnight", async () => {
    await restartOffline({ viewsLeft: 0 }, DAY_MS);
    expect(screen.getByText('60 clips left')).toBeTruthy();
    expect(screen.getByText('No more saved clips')).toBeTruthy();
  });

  it('are gone after 24 hours', async () => {
    await restartOffline({}, DAY_MS);
    expect(screen.getByText('No more saved clips')).toBeTruthy();
    expect(shelved()).toEqual([]);
  });
});

it('says when a page fails, and tries again on Retry', async () => {
  const routes = { 'GET /v1/lounge': { code: 'RATE_LIMITED', message: '' } };
  const { http, me } = await openLounge([], { routes });
  http.routes['GET /v1/lounge'] = { moments: moments(1), limits: me.limits };
  fireEvent.press(screen.getByLabelText('Retry'));
  await settle(100);
  expect(onScreen()).toBe('Sample 0');
});

it.each([
  [{ status: 'pending', underReview: true }, /under review/],
  [{ status: 'removed' }, /Your clip was removed/],
])('tells a member whose own clip is %j', async (clip, notice) => {
  await openLounge([], { me: aMe({ clip }) });
  expect(screen.getByText(notice)).toBeTruthy();
});
