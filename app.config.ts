import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

// A release build sends tokens and children's records, so it is built only for an HTTPS server.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${apiUrl}"`);
}

const PAGE_COLOR = { light: '#F7F3EA', dark: '#1A1713' };
const CAMERA_PERMISSION = 'Kula uses the camera to read the arm tape and to take a child’s photo.';
const MICROPHONE_PERMISSION = 'Kula uses the microphone to record a name instead of typing it.';

const config: ExpoConfig = {
  name: 'Kula',
  slug: 'kula',
  scheme: 'kula',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: 'app.kula.screening' },
  android: {
    package: 'app.kula.screening',
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#303A8C',
    },
    // expo-secure-store's plugin covers phone-to-phone transfer, and modules/backup-exclusion iOS.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: before Android 10, expo-image-picker opens no camera without it.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-asset',
    'expo-status-bar',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    // Only emulators need the x86 libraries, which would enlarge the APK.
    ['expo-build-properties', { android: { buildArchs: ['armeabi-v7a', 'arm64-v8a'] } }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
        photosPermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Kula uses your location to find the nearest health centre.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: PAGE_COLOR.light,
        dark: { backgroundColor: PAGE_COLOR.dark },
      },
    ],
  ],
};

/**
 * React Native's defaults, and no function names: with them, most functions overflow Hermes's small
 * function header. The build's source map is then needed to read a stack trace.
 */
export const HERMES_FLAGS = ['-O', '-output-source-map', '-fstrip-function-names'];

const withHermesFlags: ConfigPlugin = (expoConfig) =>
  withAppBuildGradle(expoConfig, (modConfig) => {
    const block = `\nreact { hermesFlags = ${JSON.stringify(HERMES_FLAGS)} }\n`;
    if (!modConfig.modResults.contents.includes(block)) modConfig.modResults.contents += block;
    return modConfig;
  });

export default withHermesFlags(config);
