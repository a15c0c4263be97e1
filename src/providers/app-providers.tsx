import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { type ControlFeedback, ControlFeedbackProvider, ThemeProvider } from '@/design-system';

import { LanguagePacksProvider } from './language-packs-provider';
import { LanguageProvider } from './language-provider';
import type { Runtime } from './runtime';
import { ServicesProvider } from './services-provider';
import { SessionProvider } from './session-provider';
import { VoiceProvider } from './voice-provider';

export function AppProviders({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  const { services, voice } = runtime;
  const controlFeedback = useMemo<ControlFeedback>(
    () => ({
      onPress: () => services.haptics.play('press'),
      onLongPress: (text) => voice.speak({ text }),
    }),
    [services, voice],
  );

  return (
    <ServicesProvider value={services}>
      <SessionProvider value={runtime.sessionStore}>
        <LanguageProvider value={runtime.languageStore}>
          <LanguagePacksProvider value={runtime.languagePacks}>
            <VoiceProvider value={voice}>
              <QueryClientProvider client={runtime.queryClient}>
                <I18nextProvider i18n={runtime.i18n}>
                  <ControlFeedbackProvider value={controlFeedback}>
                    <ThemeProvider>{children}</ThemeProvider>
                  </ControlFeedbackProvider>
                </I18nextProvider>
              </QueryClientProvider>
            </VoiceProvider>
          </LanguagePacksProvider>
        </LanguageProvider>
      </SessionProvider>
    </ServicesProvider>
  );
}
