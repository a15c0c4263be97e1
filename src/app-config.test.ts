import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Loads app.config.ts as Expo's build commands do. */
function loadConfig(environment) {
  const script = "require('expo/config').getConfig('.', { skipPlugins: true })";
  return promisify(execFile)(process.execPath, ['--eval', script], { env: environment });
}

it('accepts an HTTPS address for a release build', async () => {
  const environment = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://kula.example' };

  await expect(loadConfig(environment)).resolves.toMatchObject({ stderr: '' });
});

it.each(['http://kula.example', undefined])('fails a release build for %p', async (apiUrl) => {
  const environment = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl };

  await expect(loadConfig(environment)).rejects.toThrow('must be an https:// URL');
});

it('needs no address for a development build', async () => {
  await expect(loadConfig({ NODE_ENV: 'development' })).resolves.toMatchObject({ stderr: '' });
});
