import { registerApp } from './src/register-app';
import { parseReleaseApiUrl } from './src/services/api/release-api-url';
import { createDeviceServices } from './src/services/create-device-services';
import { scheduleBackgroundTask } from './src/services/device/background-task';

const apiUrl = parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
const pendingRuntime = registerApp(createDeviceServices(apiUrl));

// The task shares the app's engine, so the database still has one connection and one sync.
scheduleBackgroundTask(async () => {
  const { sessionStore } = await pendingRuntime;
  const syncEngine = sessionStore.getState().session?.syncEngine;
  await syncEngine?.requestSync();
  await syncEngine?.waitUntilIdle();
});
