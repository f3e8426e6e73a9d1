import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { selectGate } from '../../../store/session';
import { aMe, renderScreen, settle } from '../../../testing';
import { BirthDateScreen } from '../BirthDateScreen';
import { CodeScreen } from '../CodeScreen';
import { WelcomeScreen } from '../WelcomeScreen';

const VERIFY = 'POST /v1/auth/verify';
const request = { contact: 'sam@example.com', country: 'US' };

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

test('Welcome keeps what was typed while offline, and then sends it', async () => {
  const app = await renderScreen(WelcomeScreen, {
    me: null,
    offline: true,
    routes: { 'POST /v1/auth/code': {} },
  });
  await press('Email', 'radio');
  await press('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter your email address.'
  );
  type('Email address', ' sam@example.com ');
  await press('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent("You're offline");

  await app.goOnline();
  await press('Send code');
  expect(app.navigated).toMatchObject([{ name: 'Code', params: { request } }]);
});

test('a pasted code signs a known member in', async () => {
  const me = aMe();
  const app = await renderScreen(CodeScreen, {
    me: null,
    params: { request },
    routes: { [VERIFY]: { token: 't', me }, 'GET /v1/me': me },
  });
  expect(screen.queryByText(/local mode/)).toBeNull();
  type('Code', '123 456');
  await press('Continue');
  expect(app.http.callsTo(VERIFY)[0].body).toEqual({
    ...request,
    code: '123456',
    timezone: 'UTC',
  });
  expect(selectGate(app.store.getState())).toBe('member');
});

test('a time zone that the server does not know keeps no one out', async () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'GMT+03:00' }]);
  const me = aMe();
  const app = await renderScreen(CodeScreen, {
    me: null,
    params: { request },
    routes: {
      'GET /v1/me': me,
      [VERIFY]: ({ body }) =>
        body.timezone === 'Etc/GMT-3'
          ? { token: 't', me }
          : { code: 'INVALID_INPUT', message: '' },
    },
  });
  const offset = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  offset.mockReturnValue(-180);
  type('Code', '123456');
  await press('Continue');
  offset.mockRestore();
  expect(selectGate(app.store.getState())).toBe('member');
});

test('a birth date outlasts a code that expired while it was typed', async () => {
  const app = await renderScreen(BirthDateScreen, {
    me: null,
    params: { request, code: '123456' },
    routes: { [VERIFY]: { code: 'BAD_CODE', message: '' } },
  });
  type('Day', '5');
  type('Month', '3');
  type('Year', '1998');
  await press('Continue');
  await press('Get a new code');
  expect(app.navigated).toMatchObject([
    { name: 'Code', params: { typed: { day: '5', month: '3', year: '1998' } } },
  ]);
});
