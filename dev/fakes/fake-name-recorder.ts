import type { NameRecorder } from '@/services/device/name-recorder';

/** A short tone, as an ADTS stream. */
export const FAKE_RECORDING_BASE64 =
  '//FgQBLf/AEcTynJApX9vN1v156nN1JJIiSQda7D6N6L6N1n0brPVuq9W6r1bqvWuw8a6rxrqoQIQJoyaMtmr9Iv0jHTrZ9w2o1LPP+vU9z1PT6NKuaxylstNKTSk0ZKBgYGBgYGBjZs2blRSyym5ZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZZe//FgQBH//AEelNi7sl1ZLqyXT8/9v8fz51euJ/+3/b/T9/PGr1x//F/0/x/PnjV8e3/8X/x/j+fPGr4GGCDdHR0GoFA2L3FAsz6O5tfStYQQMTKOLKPk9R8nqPlxeFFHy4vCijPvH2E6a5i9FOhIWAQVEyeJ6eJ6eJ6eeKJ56eeKL6PXt6Bgg1FFFFFFFHD/8WBAET/8ARiVsYlhdkurJdWS6f0/6f4/fzwvXn/6/9P9P388XrXX/9j9v364vUv/7//1avzrUvQwxO7HA6XVrQRGhI0N1Hyu1kQiCKRfzMV29n7hp0JCwCComTxPTxPTxPTqiieenEUTzxDDSCcDG1oI2JtPUUdxKtsSXAse1z5WsmfJnfzv8P/xYEABn/wBGIG0cA==';

export class FakeNameRecorder implements NameRecorder {
  isPermitted = true;
  base64 = FAKE_RECORDING_BASE64;

  /** `isRealTime` makes a recording last its full duration, for the browser preview. */
  constructor(private readonly isRealTime = false) {}

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async record(durationMs: number, onStart: () => void): Promise<string> {
    onStart();
    if (this.isRealTime) await new Promise((resolve) => setTimeout(resolve, durationMs));
    return this.base64;
  }
}
