import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Callout, NumberPad, Picture, spacing, useSizeByHeight } from '@/design-system';
import { useSession } from '@/hooks/session/use-session';
import type { VoiceKey } from '@/locales';
import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';
import { isApiError } from '@/services/api/api-error';
import { SIGN_IN_CODE_LENGTH } from '@domain/team';

import { CodeDigits } from './code-digits';
import { Screen } from '../common/screen';

function getErrorKey(error: unknown): VoiceKey {
  if (isApiError(error, 'unauthorized', 'invalid', 'forbidden')) return 'signIn.voice.wrongCode';
  if (isApiError(error, 'rateLimited')) return 'signIn.voice.tooManyAttempts';
  return isApiError(error) ? 'signIn.voice.noNetwork' : 'common.voice.error';
}

export function CodeScreen({ onSignedIn }: { onSignedIn?: () => void }): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const { haptics } = useServices();
  const { signIn } = useSession();
  const pictureSize = useSizeByHeight({ compact: 56, regular: 80, tall: 200 });
  const [code, setCode] = useState('');
  const request = useMutation({
    mutationFn: signIn,
    onError(error) {
      haptics.play('error');
      voice.speak(getErrorKey(error));
    },
  });

  function changeCode(nextCode: string): void {
    if (nextCode.length > code.length) voice.speak({ digits: nextCode.slice(-1) });
    setCode(nextCode);
    request.reset();
  }

  // Unlike the option above, this callback is skipped if a change of phase closed the screen.
  const submitCode = (): void => request.mutate(code, { onSuccess: onSignedIn });

  return (
    <Screen
      title={t('signIn.codeTitle')}
      prompt={['signIn.voice.enterCode', { digits: code }]}
      footer={
        <>
          <NumberPad
            value={code}
            onChange={changeCode}
            maxLength={SIGN_IN_CODE_LENGTH}
            deleteLabel={t('common.deleteDigit')}
            disabled={request.isPending}
          />
          <Button
            icon="next"
            label={t('common.next')}
            disabled={code.length < SIGN_IN_CODE_LENGTH}
            loading={request.isPending}
            onPress={submitCode}
          />
        </>
      }
    >
      <View style={styles.entry}>
        {!request.isError && (
          <View style={styles.picture}>
            <Picture name="key" size={pictureSize} />
          </View>
        )}
        <CodeDigits code={code} label={t('signIn.codeTitle')} />
        {request.isError && (
          <Callout
            variant="alert"
            icon={isApiError(request.error, 'timeout', 'unreachable') ? 'offline' : 'error'}
            message={t(getErrorKey(request.error))}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  picture: { alignItems: 'center', paddingBottom: spacing.xs },
});
