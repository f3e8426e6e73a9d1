import { act, screen } from '@testing-library/react-native';
import { showError, showToast } from '../../../store/toast';
import { renderScreen, settle } from '../../../testing';

it('shows toasts that come together one after another, each once', async () => {
  const { store } = await renderScreen(() => null);
  const refusal = showError({ code: 'NO_TEAM', message: '' });
  for (const action of [refusal, showToast('News'), refusal, showToast('News')])
    act(() => void store.dispatch(action));

  expect(screen.getByTestId('toast')).toHaveTextContent(/Team has ended/);
  await settle(2000);
  expect(screen.getByTestId('toast')).toHaveTextContent(/News/);
  await settle(4500);
  expect(screen.queryByTestId('toast')).toBeNull();
});
