import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { XML } from 'expo/config-plugins';
import { beforeAll, describe, expect, test } from 'vitest';

async function runForJson(...args: string[]) {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...args, '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  return JSON.parse(stdout);
}

test('the iOS build links the subscriber that excludes Documents from backups', async () => {
  const { modules } = await runForJson(
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    'apple',
  );

  expect(modules.find(({ packageName }) => packageName === 'backup-exclusion')).toMatchObject({
    pods: [{ podName: 'BackupExclusion' }],
    appDelegateSubscribers: ['BackupExclusionSubscriber'],
  });
});

describe('the Android manifest', () => {
  let attributes;

  beforeAll(async () => {
    const config = await runForJson('expo', 'config', '--type', 'introspect');
    attributes = config._internal.modResults.android.manifest.manifest.application[0].$;
  });

  test('turns backup off', () => {
    expect(attributes['android:allowBackup']).toBe('false');
  });

  // From Android 12, allowBackup does not stop a transfer. expo-secure-store's plugin sets the rules.
  test('leaves files and the secure store out of a phone-to-phone transfer', async () => {
    const resourceName = attributes['android:dataExtractionRules'].slice('@'.length);
    const path = `node_modules/expo-secure-store/android/src/main/res/${resourceName}.xml`;
    const rules = await XML.parseXMLAsync(await readFile(path, 'utf8'));

    expect(rules['data-extraction-rules']['device-transfer']).toEqual([
      {
        include: [{ $: { domain: 'sharedpref', path: '.' } }],
        exclude: [{ $: { domain: 'sharedpref', path: 'SecureStore' } }],
      },
    ]);
  });
});
