import Constants from 'expo-constants';

import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/create-device-services';

// The phone reaches the server on the host that served it this bundle.
const apiUrl = new URL(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000');
const [bundlerHost] = Constants.expoConfig?.hostUri?.split(':') ?? [];

void registerApp(createDeviceServices(`http://${bundlerHost ?? apiUrl.hostname}:${apiUrl.port}`));
