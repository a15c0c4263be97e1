import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system';
import { useNotice } from '@/hooks/voice/use-notice';
import { useServices } from '@/providers/services-provider';

interface CallButtonProps {
  /** In E.164 format. With null, the button says that there is no number. */
  phone: string | null;
  /** Who answers, for screen readers. */
  name: string;
}

export function CallButton({ phone, name }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const { dialer } = useServices();
  const { showNotice } = useNotice();

  if (phone === null) {
    return (
      <IconButton
        icon="noPhone"
        label={t('visits.noPhone', { name })}
        onPress={() => showNotice('visits.voice.noPhone', 'noPhone')}
      />
    );
  }
  return (
    <IconButton
      icon="call"
      variant="secondary"
      label={t('visits.call', { name })}
      onPress={() =>
        dialer.dial(phone).catch(() => showNotice('visits.voice.cannotCall', 'noPhone'))
      }
    />
  );
}
