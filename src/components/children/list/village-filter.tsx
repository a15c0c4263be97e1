import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpokenSheet } from '@/components/common/spoken-sheet';
import { VillageLandmark } from '@/components/common/village-landmark';
import { ChoiceCard, Control, IconDisc, Picture, touchTarget } from '@/design-system';
import { useContent } from '@/hooks/records/use-content';
import type { ChildFilter, ChildListItem } from '@/services/children/child-list';
import type { Village } from '@domain/team';

import { VillageChoices } from '../village-choices';

interface VillageFilterProps {
  items: ChildListItem[];
  villageId: string | null;
  onChange: (changes: Partial<ChildFilter>) => void;
}

/** Renders nothing while all of `items` live in one village. */
export const VillageFilter = memo(function VillageFilter({
  items,
  villageId,
  onChange,
}: VillageFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const teamVillages = useContent().data?.villages ?? [];
  const hasSeveralVillages = items.some(
    ({ child }) => child.villageId !== items[0]?.child.villageId,
  );
  if (!hasSeveralVillages && villageId === null) return null;

  function listUsedVillages(): Village[] {
    const usedIds = new Set(items.map(({ child }) => child.villageId));
    return teamVillages.filter(({ id }) => usedIds.has(id));
  }

  function selectVillage(selectedId: string | null): void {
    setIsOpen(false);
    onChange({ villageId: selectedId });
  }

  const villageName = teamVillages.find(({ id }) => id === villageId)?.name;
  return (
    <>
      <Control
        label={`${t('children.village')}: ${villageName ?? t('children.allVillages')}`}
        onPress={() => setIsOpen(true)}
      >
        {villageId === null ? (
          <Picture name="village" size={touchTarget.minimum} />
        ) : (
          <VillageLandmark villageId={villageId} size={touchTarget.minimum} />
        )}
      </Control>
      <SpokenSheet
        visible={isOpen}
        title={t('children.village')}
        prompt="children.voice.chooseVillage"
        onClose={() => setIsOpen(false)}
      >
        <ChoiceCard
          label={t('children.allVillages')}
          picture={<IconDisc icon="all" />}
          selected={villageId === null}
          onPress={() => selectVillage(null)}
        />
        {isOpen && (
          <VillageChoices
            villages={listUsedVillages()}
            villageId={villageId}
            onSelect={selectVillage}
          />
        )}
      </SpokenSheet>
    </>
  );
});
