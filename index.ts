import { registerApp } from './src/register-app';
import { createDeviceServices } from './src/services/create-device-services';
import { scheduleBackgroundTask } from './src/services/device/background-task';

// app.config.ts fails a release build that has no HTTPS address.
const apiUrl = process.env.EXPO_PUBLIC_API_URL!;
const pendingRuntime = registerApp(createDeviceServices(apiUrl));

// The task shares the app's engine, so the database still has one connection and one sync.
scheduleBackgroundTask(async () => {
  const { sessionStore } = await pendingRuntime;
  const syncEngine = sessionStore.getState().session?.syncEngine;
  await syncEngine?.requestSync();
  await syncEngine?.waitUntilIdle();
});
