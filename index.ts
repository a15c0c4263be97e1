import { registerApp } from './src/register-app';
import { createDeviceServices } from './src/services/create-device-services';
import { parseReleaseApiUrl } from './src/services/api/release-api-url';

registerApp(createDeviceServices(parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL)));
