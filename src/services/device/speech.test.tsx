import * as ExpoSpeech from 'expo-speech';

import {
  createExpoSpeech,
  END_TIMEOUT_MS_PER_CHARACTER,
  RETRY_DELAY_MS,
  START_TIMEOUT_MS,
  VOICE_LIST_TIMEOUT_MS,
} from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
}));

const engine = jest.mocked(ExpoSpeech);
const getUtterance = () => engine.speak.mock.lastCall![1] as Record<string, () => void>;

function installVoices(languagesById: Record<string, string>) {
  const voices = Object.entries(languagesById).map(([identifier, language]) => ({
    identifier,
    language,
  }));
  engine.getAvailableVoicesAsync.mockResolvedValue(voices as ExpoSpeech.Voice[]);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  installVoices({ english: 'en-US', swahili: 'sw_KE' });
});

test('finds a voice whatever its region', async () => {
  expect(await createExpoSpeech().findVoice('sw')).toBe('swahili');
});

test('finds no voice for a language that the phone lacks', async () => {
  expect(await createExpoSpeech().findVoice('lg')).toBeNull();
});

test('skips a voice that needs the network', async () => {
  installVoices({ 'sw-ke-x-swm-network': 'sw-KE' });
  expect(await createExpoSpeech().findVoice('sw')).toBeNull();
});

test('finds no voice when the engine does not list its voices', async () => {
  engine.getAvailableVoicesAsync.mockReturnValue(new Promise(() => undefined));
  const voiceId = createExpoSpeech().findVoice('en');
  await jest.advanceTimersByTimeAsync(VOICE_LIST_TIMEOUT_MS);
  expect(await voiceId).toBeNull();
});

test('resolves when the utterance ends', async () => {
  const utterance = createExpoSpeech().speak('leo', 'sw', 'swahili');
  getUtterance().onDone!();
  await expect(utterance).resolves.toBeUndefined();
});

test('resolves when it is stopped before the utterance starts', async () => {
  const speech = createExpoSpeech();
  const utterance = speech.speak('leo', 'sw', 'swahili');
  await speech.stop();
  await expect(utterance).resolves.toBeUndefined();
});

test('rejects and stops the engine when the utterance does not start', async () => {
  const utterance = createExpoSpeech().speak('leo', 'sw', 'swahili');
  jest.advanceTimersByTime(START_TIMEOUT_MS);
  await expect(utterance).rejects.toThrow('timed out');
  expect(engine.stop).toHaveBeenCalled();
});

test('rejects when the utterance does not end', async () => {
  const utterance = createExpoSpeech().speak('leo', 'sw', 'swahili');
  getUtterance().onStart!();
  jest.advanceTimersByTime(START_TIMEOUT_MS + 3 * END_TIMEOUT_MS_PER_CHARACTER);
  await expect(utterance).rejects.toThrow('timed out');
});

test('skips a voice that failed until the retry delay has passed', async () => {
  const speech = createExpoSpeech();
  const utterance = speech.speak('leo', 'sw', 'swahili');
  getUtterance().onError!();
  await utterance.catch(() => undefined);
  expect(await speech.findVoice('sw')).toBeNull();

  jest.advanceTimersByTime(RETRY_DELAY_MS);
  expect(await speech.findVoice('sw')).toBe('swahili');
});
