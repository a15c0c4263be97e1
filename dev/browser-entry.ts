import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

import { registerApp } from '@/register-app';

import { createBrowserServices } from './create-browser-services';
import { Gallery } from './gallery/gallery';
import type { PreviewHandle } from './preview-handle';

// In a browser, expo-audio ignores the promise of `play()`, which a quick `pause()` rejects.
window.addEventListener('unhandledrejection', (event) => {
  if (String(event.reason).includes('The play() request was interrupted')) event.preventDefault();
});

// The web build of expo-audio drops the promise of play(), which rejects if a clip is stopped early.
window.addEventListener('unhandledrejection', (event) => {
  const { name, message } = event.reason ?? {};
  if (name === 'AbortError' && message.includes('play()')) event.preventDefault();
});

if (new URLSearchParams(location.search).has('gallery')) {
  registerRootComponent(Gallery);
} else {
  const services = createBrowserServices(process.env.EXPO_PUBLIC_API_URL ?? '/api');
  void registerApp({ ...services, ...window.kulaServiceOverrides }).then((runtime) => {
    window.kula = { ...runtime, router } satisfies PreviewHandle;
  });
}
