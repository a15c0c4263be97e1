import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { AppProviders } from '@/providers/app-providers';

import { useVoiceLifecycle } from './use-voice-lifecycle';
import { startApp } from '../../../test/jest/render-app';

test('speech stops when the app goes to the background', async () => {
  const listeners: ((state: AppStateStatus) => void)[] = [];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.push(listener);
    return { remove: () => undefined };
  });
  const app = await startApp();
  const stopSpeech = jest.spyOn(app.services.speech, 'stop');
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders runtime={app}>{children}</AppProviders>
  );
  renderHook(useVoiceLifecycle, { wrapper });

  for (const listener of listeners) listener('background');

  expect(stopSpeech).toHaveBeenCalledTimes(1);
});
