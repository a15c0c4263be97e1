import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { loadRuntime } from './providers/runtime';
import { registerApp } from './register-app';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('./app-root', () => ({ App: () => null }));
jest.mock('./providers/runtime', () => ({ loadRuntime: jest.fn() }));

it('locks the session when the window closes and the process lives on', async () => {
  const lock = jest.fn();
  loadRuntime.mockResolvedValue({ sessionStore: { getState: () => ({ lock }) } });
  const pendingRuntime = registerApp({});
  const [Root] = registerRootComponent.mock.calls[0];

  render(<Root />).unmount();
  await pendingRuntime;

  expect(lock).toHaveBeenCalledTimes(1);
});
