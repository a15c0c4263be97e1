import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { expoAudioPlayer } from './audio-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(),
}));

function startNarration() {
  const listeners = [];
  const player = {
    isLoaded: false,
    addListener: (_, listener) => listeners.push(listener),
    seekTo: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const controller = new AbortController();
  const onPosition = jest.fn();
  const playback = expoAudioPlayer.playNarration('file:///a.mp3', controller.signal, {
    startSec: 12,
    onPosition,
  });
  const emitStatus = (status) => listeners.forEach((listener) => listener(status));
  return { player, controller, onPosition, playback, emitStatus };
}

test('a narration seeks only once it has loaded', async () => {
  const { player, emitStatus } = startNarration();
  await Promise.resolve();
  expect(player.seekTo).not.toHaveBeenCalled();

  emitStatus({ isLoaded: true });

  await waitFor(() => expect(player.seekTo).toHaveBeenCalledWith(12));
});

test('positions are reported from the seek onwards', async () => {
  const { player, emitStatus, onPosition } = startNarration();
  emitStatus({ isLoaded: true, currentTime: 0 });
  await waitFor(() => expect(player.play).toHaveBeenCalled());

  emitStatus({ isLoaded: true, currentTime: 12.5 });

  expect(onPosition.mock.calls).toEqual([[12.5]]);
});

test('an aborted narration releases the player and lets the screen sleep', async () => {
  const { player, controller, playback } = startNarration();
  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall;

  controller.abort();
  await playback;

  expect(player.release).toHaveBeenCalled();
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
});
