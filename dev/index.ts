import { Platform } from 'react-native';

// Each entry imports modules that throw on the other platform, so only one of them is loaded.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') require('./browser-entry');
else require('./phone-entry');
