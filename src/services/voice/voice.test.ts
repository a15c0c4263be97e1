import { createI18n, setPackTexts } from '@/locales';

import type { Prompt } from './prompt';
import { createVoice } from './voice';
import { findFakeBundledClip } from '../../../dev/fakes/fake-bundled-clips';

interface Options {
  language?: string;
  voiceLanguages?: string[];
  recordedKeys?: string[];
  packTexts?: Record<string, string>;
  /** Output that starts with this fails. */
  failingPrefix?: string;
}

const waitForIdle = () => new Promise((resolve) => setImmediate(resolve));

/** `outputs` lists recordings as `recording:KEY`, utterances as `voice LANGUAGE:TEXT`, and clips as `LANGUAGE/KEY`. */
function createTestVoice(options: Options = {}) {
  const { language = 'sw', voiceLanguages = [], recordedKeys = [], failingPrefix } = options;
  const i18n = createI18n();
  if (options.packTexts) setPackTexts(i18n, language, options.packTexts);
  void i18n.changeLanguage(language);
  const outputs: string[] = [];

  async function addOutput(output: string) {
    if (failingPrefix && output.startsWith(failingPrefix)) throw new Error('Playback failed');
    outputs.push(output);
  }
  const speech = {
    findVoice: async (code: string) => (voiceLanguages.includes(code) ? code : null),
    speak: (text: string, _language: string, id: string) => addOutput(`voice ${id}:${text}`),
    stop: async () => undefined,
  };
  const voice = createVoice(
    {
      audioPlayer: { playClip: (source) => addOutput(String(source)) },
      speech,
      findRecording: (code, key) =>
        code === language && recordedKeys.includes(key) ? `recording:${key}` : undefined,
      findBundledClip: findFakeBundledClip,
    },
    i18n,
  );
  return { voice, speech, outputs };
}

async function listOutput(prompt: Prompt, options: Options) {
  const { voice, outputs } = createTestVoice(options);
  voice.speak(prompt);
  await waitForIdle();
  return outputs;
}

const TODAY = 'common.voice.today';

describe('the order of sources', () => {
  test("prefers a recording to the phone's voice", async () => {
    const options = { voiceLanguages: ['sw'], recordedKeys: [TODAY] };
    expect(await listOutput(TODAY, options)).toEqual([`recording:${TODAY}`]);
  });

  test("prefers the phone's voice to a bundled clip", async () => {
    expect(await listOutput(TODAY, { voiceLanguages: ['sw'] })).toEqual(['voice sw:leo']);
  });

  test('plays the bundled clip when the phone has only a voice for another language', async () => {
    expect(await listOutput(TODAY, { voiceLanguages: ['en'] })).toEqual([`sw/${TODAY}`]);
  });

  test("uses the phone's voice when a recording fails", async () => {
    const options = { voiceLanguages: ['sw'], recordedKeys: [TODAY], failingPrefix: 'recording' };
    expect(await listOutput(TODAY, options)).toEqual(['voice sw:leo']);
  });

  test("plays every clip of an utterance when the phone's voice fails", async () => {
    const options = { voiceLanguages: ['sw'], failingPrefix: 'voice' };
    expect(await listOutput([TODAY, 7], options)).toEqual([`sw/${TODAY}`, 'sw/numbers.voice.7']);
  });

  test('plays clips when the speech engine never answers a stop', async () => {
    const { voice, speech, outputs } = createTestVoice();
    speech.stop = () => new Promise(() => undefined);
    voice.speak(TODAY);
    await waitForIdle();
    expect(outputs).toEqual([`sw/${TODAY}`]);
  });

  test('does not play a number that is only partly recorded', async () => {
    const options = { voiceLanguages: ['sw'], recordedKeys: ['numbers.voice.100'] };
    expect(await listOutput(112, options)).toEqual(['voice sw:112']);
  });
});

describe('segments', () => {
  test('consecutive texts are one utterance', async () => {
    const prompt: Prompt = ['common.voice.armSize', 112, 'common.voice.millimetres'];
    expect(await listOutput(prompt, { voiceLanguages: ['sw'] })).toEqual([
      'voice sw:Kipimo cha mkono milimita 112',
    ]);
  });

  test('a recording divides an utterance', async () => {
    const options = { voiceLanguages: ['sw'], recordedKeys: [TODAY] };
    expect(await listOutput([1, TODAY, 2], options)).toEqual([
      'voice sw:1',
      `recording:${TODAY}`,
      'voice sw:2',
    ]);
  });

  test('a recorded name that fails does not silence the rest', async () => {
    const prompt: Prompt = [{ recordingUri: 'data:name' }, TODAY];
    expect(await listOutput(prompt, { failingPrefix: 'data' })).toEqual([`sw/${TODAY}`]);
  });

  test('a label plays the clip of the key with that text', async () => {
    expect(await listOutput({ text: 'leo' }, {})).toEqual([`sw/${TODAY}`]);
  });

  test('a Swahili label is never given to the English voice', async () => {
    expect(await listOutput({ text: 'Mpigie Amina' }, { voiceLanguages: ['en'] })).toEqual([]);
  });

  test('a name is read by the English voice when there is no other', async () => {
    expect(await listOutput({ name: 'Amina' }, { voiceLanguages: ['en'] })).toEqual([
      'voice en:Amina',
    ]);
  });

  test("a language's name is spoken in that language", async () => {
    const options = { language: 'en', voiceLanguages: ['en'] };
    expect(await listOutput({ name: 'Kiswahili', language: 'sw' }, options)).toEqual([
      'sw/common.voice.languageName',
    ]);
  });
});

describe('a pack that lacks a text', () => {
  const options = { language: 'lg', voiceLanguages: ['en', 'lg'], packTexts: { [TODAY]: 'leero' } };

  test('gives the English fallback to the English voice', async () => {
    expect(await listOutput([TODAY, 'common.voice.tomorrow'], options)).toEqual([
      'voice lg:leero',
      'voice en:tomorrow',
    ]);
  });

  test('gives an English label to the English voice', async () => {
    expect(await listOutput({ text: 'Save' }, options)).toEqual(['voice en:Save']);
  });

  test('does not speak a text whose language is unknown', async () => {
    expect(await listOutput({ text: 'Call Amina' }, options)).toEqual([]);
  });
});

describe('interruption', () => {
  test('a new prompt stops the last', async () => {
    const { voice, outputs } = createTestVoice({ voiceLanguages: ['sw'] });
    voice.speak(1);
    voice.speak(2);
    await waitForIdle();
    expect(outputs).toEqual(['voice sw:2']);
  });

  test("a screen's prompt waits for a notice", async () => {
    const { voice, outputs } = createTestVoice({ voiceLanguages: ['sw'] });
    voice.speakNotice(1);
    voice.speakOnArrival(() => 2);
    await waitForIdle();
    expect(outputs).toEqual(['voice sw:1', 'voice sw:2']);
  });

  test("a screen's prompt is read when the notice ends, not when the screen opens", async () => {
    const { voice, outputs } = createTestVoice({ voiceLanguages: ['sw'] });
    let prompt = 2;
    voice.speakNotice(1);
    voice.speakOnArrival(() => prompt);
    prompt = 3;
    await waitForIdle();
    expect(outputs).toEqual(['voice sw:1', 'voice sw:3']);
  });

  test('a lesson stops a prompt', async () => {
    const { voice, outputs } = createTestVoice();
    voice.speak(TODAY);
    voice.yieldAudio();
    await waitForIdle();
    expect(outputs).toEqual([]);
  });

  test('a prompt stops a lesson', () => {
    const { voice } = createTestVoice();
    const lessonSignal = voice.yieldAudio();
    voice.speak(TODAY);
    expect(lessonSignal.aborted).toBe(true);
  });
});
