import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/common/call-button';
import { ChildRow } from '@/components/common/child-row';
import { Icon, ListGroup, ListRow, Picture } from '@/design-system';
import type { ChildProfile } from '@/hooks/children/use-child-profile';
import { useSpeakChildName } from '@/hooks/children/use-speak-child-name';
import { formatPhoneNumber } from '@domain/phone-number';

const PICTURE_SIZE = 52;

export function Household({ profile }: { profile: ChildProfile }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const speakName = useSpeakChildName();
  const { child, siblings, country } = profile;
  const caregiverName = child.caregiverName || t('children.profile.caregiver');
  const phoneText = child.caregiverPhone && formatPhoneNumber(child.caregiverPhone, country);

  const speakCaregiver = (): void =>
    speakName(
      { id: child.id, name: child.caregiverName, nameAudioPath: child.caregiverNameAudioPath },
      phoneText ? { digits: phoneText.replace(/\D/g, '') } : [],
    );

  return (
    <ListGroup title={t('children.profile.household')}>
      <ListRow
        label={caregiverName}
        description={phoneText ?? t('children.form.noPhone')}
        picture={<Picture name="caregiver" size={PICTURE_SIZE} />}
        onPress={speakCaregiver}
        action={<CallButton phone={child.caregiverPhone} name={caregiverName} />}
      />
      {siblings.map(({ child: sibling, status }) => (
        <ChildRow
          key={sibling.id}
          child={sibling}
          status={status}
          onPress={() => router.push(`/children/${sibling.id}`)}
        />
      ))}
      <ListRow
        label={t('children.profile.addSibling')}
        picture={<Picture name="siblings" size={PICTURE_SIZE} />}
        trailing={<Icon name="add" size={32} />}
        onPress={() => router.push(`/children/new?siblingId=${child.id}`)}
      />
    </ListGroup>
  );
}
