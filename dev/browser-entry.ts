import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

import { registerApp } from '@/register-app';

import { createBrowserServices } from './create-browser-services';
import { Gallery } from './gallery/gallery';
import type { PreviewHandle } from './preview-handle';

// The web build of expo-audio drops the promise of play(), which rejects if a clip is stopped early.
const { play } = HTMLMediaElement.prototype;
HTMLMediaElement.prototype.play = function () {
  return play.call(this).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
};

if (new URLSearchParams(location.search).has('gallery')) {
  registerRootComponent(Gallery);
} else {
  const services = createBrowserServices(process.env.EXPO_PUBLIC_API_URL ?? '/api');
  void registerApp({ ...services, ...window.kulaServiceOverrides }).then((runtime) => {
    window.kula = { ...runtime, router } satisfies PreviewHandle;
  });
}
