import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName, ListGroup, ListRow } from '@/design-system';
import { useChildName } from '@/hooks/children/use-child-name';
import { useSpeakChildName } from '@/hooks/children/use-speak-child-name';
import {
  useSyncStatus,
  useUnsentAttachmentCount,
  useUnsyncedItems,
} from '@/hooks/records/use-sync-status';
import type { VoiceKey } from '@/locales';
import { useVoice } from '@/providers/voice-provider';
import type { UnsyncedItem } from '@/services/database/sync-item-repository';
import type { Child } from '@domain/records';
import type { SyncEntity } from '@domain/sync-protocol';

import { ChildAvatar } from './child-avatar';

/** A restore can queue thousands of items, and the list is not virtualized. */
const MAX_ROW_COUNT = 20;

const ENTITY_ICONS: Record<SyncEntity, IconName> = {
  child: 'child',
  assessment: 'tape',
  referral: 'clinic',
  moduleProgress: 'training',
  quizAttempt: 'quiz',
  signOff: 'verified',
};

function getEntityKey({ entity, op }: UnsyncedItem): VoiceKey {
  return `sync.voice.entities.${op === 'delete' ? 'deletedChild' : entity}`;
}

function getReasonKey({ lastError }: UnsyncedItem): VoiceKey {
  return `sync.voice.reasons.${lastError ?? 'pending'}`;
}

/** The work that exists only on this phone, failed items first. Renders nothing if there is none. */
export function UnsyncedItemList({ title }: { title?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: items = [] } = useUnsyncedItems(MAX_ROW_COUNT);
  const { unsyncedCount } = useSyncStatus();
  const { data: attachmentCount = 0 } = useUnsentAttachmentCount();
  if (items.length === 0 && attachmentCount === 0) return null;

  const hiddenCount = unsyncedCount - MAX_ROW_COUNT;

  return (
    <ListGroup title={title}>
      {items.map((item) =>
        item.child ? (
          <ChildItemRow key={item.id} item={item} child={item.child} />
        ) : (
          <TrainingItemRow key={item.id} item={item} />
        ),
      )}
      {hiddenCount > 0 && (
        <ListRow icon="more" label={t('sync.moreItems', { count: hiddenCount })} />
      )}
      {attachmentCount > 0 && (
        <ListRow icon="gallery" label={t('sync.attachments')} value={String(attachmentCount)} />
      )}
    </ListGroup>
  );
}

function ChildItemRow({ item, child }: { item: UnsyncedItem; child: Child }): ReactElement {
  const { t } = useTranslation();
  const speakChildName = useSpeakChildName();
  const descriptionKeys = [getEntityKey(item), ...(item.lastError ? [getReasonKey(item)] : [])];
  return (
    <ListRow
      picture={<ChildAvatar child={child} size={44} />}
      label={useChildName(child)}
      description={descriptionKeys.map((key) => t(key)).join('\n')}
      trailing={<Icon name={item.lastError ? 'syncFailed' : ENTITY_ICONS[item.entity]} />}
      onPress={() => speakChildName(child, [getEntityKey(item), getReasonKey(item)])}
    />
  );
}

function TrainingItemRow({ item }: { item: UnsyncedItem }): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  return (
    <ListRow
      icon={ENTITY_ICONS[item.entity]}
      label={t(getEntityKey(item))}
      description={t(getReasonKey(item))}
      trailing={<Icon name={item.lastError ? 'syncFailed' : 'pending'} />}
      onPress={() => voice.speak([getEntityKey(item), getReasonKey(item)])}
    />
  );
}
