import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { expoAudioPlayer, PLAYBACK_STALL_TIMEOUT_MS } from './audio-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({}));

function startClip() {
  const player = {
    currentTime: 0,
    addListener: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  const controller = new AbortController();
  const playback = expoAudioPlayer.playClip(1, controller.signal);
  const emitStatus = (status: object) => player.addListener.mock.lastCall[1](status);
  return { player, controller, playback, emitStatus };
}

beforeEach(() => jest.useFakeTimers());

test('frees the player when the clip ends', async () => {
  const { player, playback, emitStatus } = startClip();
  emitStatus({ didJustFinish: true });
  await playback;
  expect(player.remove).toHaveBeenCalledTimes(1);
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('stops the clip when its signal aborts', async () => {
  const { player, controller, playback } = startClip();
  controller.abort();
  await playback;
  expect(player.pause).toHaveBeenCalled();
});

test('rejects when the player reports an error', async () => {
  const { playback, emitStatus } = startClip();
  emitStatus({ error: 'Source error' });
  await expect(playback).rejects.toThrow('Source error');
});

test('rejects when the position does not advance', async () => {
  const { playback } = startClip();
  jest.advanceTimersByTime(PLAYBACK_STALL_TIMEOUT_MS);
  await expect(playback).rejects.toThrow('stalled');
});

test('plays a clip that is longer than the stall timeout', async () => {
  const { player, playback, emitStatus } = startClip();
  for (const positionSec of [3, 6]) {
    player.currentTime = positionSec;
    await jest.advanceTimersByTimeAsync(PLAYBACK_STALL_TIMEOUT_MS);
  }
  emitStatus({ didJustFinish: true });
  await expect(playback).resolves.toBeUndefined();
});

test('plays in silent mode', async () => {
  await expoAudioPlayer.enableSilentModePlayback();
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
});
