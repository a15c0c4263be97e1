import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, ListGroup, ListRow, Picture, SwitchRow } from '@/design-system';
import { useLanguage } from '@/hooks/locale/use-language';
import { useContent } from '@/hooks/records/use-content';
import { useCurrentWorker } from '@/hooks/session/use-current-worker';
import { useSession } from '@/hooks/session/use-session';

import { SignOutSheet } from './sign-out-sheet';
import { LanguagePicker } from '../common/language-picker';
import { Screen } from '../common/screen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const worker = useCurrentWorker();
  const teamName = useContent().data?.team.name;
  const { lock } = useSession();
  const { isAutoplayEnabled, update } = useLanguage();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen title={t('settings.title')} prompt="settings.voice.prompt">
      <ListGroup>
        <ListRow
          label={worker.name}
          description={teamName ?? t(`settings.roles.${worker.role}`)}
          picture={
            <Picture
              name={worker.role === 'supervisor' ? 'supervisor' : 'healthWorker'}
              size={56}
            />
          }
        />
      </ListGroup>
      <Field label={t('settings.language')}>
        <LanguagePicker />
      </Field>
      <ListGroup>
        <SwitchRow
          icon="speaker"
          label={t('settings.autoplay')}
          value={isAutoplayEnabled}
          onChange={(value) => update({ isAutoplayEnabled: value })}
        />
        <ListRow icon="upload" label={t('settings.sync')} onPress={() => router.push('/sync')} />
        <ListRow icon="lock" label={t('settings.lock')} onPress={lock} />
        <ListRow
          icon="signOut"
          label={t('settings.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
      </ListGroup>
      {isSigningOut && <SignOutSheet onCancel={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
