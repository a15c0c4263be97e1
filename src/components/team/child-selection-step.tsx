import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { ChildAvatar } from '@/components/common/child-avatar';
import { Screen, screenContentStyle } from '@/components/common/screen';
import { VillageLandmark } from '@/components/common/village-landmark';
import { Button, Chip, ChoiceCard, Text } from '@/design-system';
import { useChildAgeMonths } from '@/hooks/children/use-child-age-months';
import { useChildName } from '@/hooks/children/use-child-name';
import { useNotice } from '@/hooks/voice/use-notice';
import type { Child } from '@domain/records';
import type { Village } from '@domain/team';

import { listStyles } from './list-styles';

interface ChildChoiceProps {
  child: Child;
  villageName?: string;
  selected: boolean;
  onPress: () => void;
}

function ChildChoice({ child, villageName, ...choiceProps }: ChildChoiceProps): ReactElement {
  const { t } = useTranslation();
  const ageText = t('common.ageMonths', { count: useChildAgeMonths(child) });
  return (
    <ChoiceCard
      {...choiceProps}
      role="checkbox"
      label={useChildName(child)}
      description={[ageText, villageName].filter(Boolean).join(' · ')}
      picture={<ChildAvatar child={child} size={48} />}
    />
  );
}

interface ChildSelectionStepProps {
  workerChildren: Child[];
  villages: Village[];
  selectedIds: string[];
  onChange: (childIds: string[]) => void;
  onNext: () => void;
}

export function ChildSelectionStep({
  workerChildren,
  villages,
  selectedIds,
  onChange,
  onNext,
}: ChildSelectionStepProps): ReactElement {
  const { t } = useTranslation();
  const { showNotice } = useNotice();
  const selection = new Set(selectedIds);

  /** Returns the props of a control that selects all of `group`, or clears it if it is selected. */
  function getToggleProps(group: Child[]): { selected: boolean; onPress: () => void } {
    const selected = group.every(({ id }) => selection.has(id));
    function toggleGroup(): void {
      const groupIds = new Set(group.map(({ id }) => id));
      const otherIds = selectedIds.filter((id) => !groupIds.has(id));
      onChange(selected ? otherIds : [...otherIds, ...groupIds]);
    }
    return { selected, onPress: toggleGroup };
  }

  const villageIds = new Set(workerChildren.map(({ villageId }) => villageId));
  const villageChoices = villageIds.size > 1 ? villages.filter(({ id }) => villageIds.has(id)) : [];

  return (
    <Screen
      title={t('team.move.title')}
      prompt="team.voice.chooseChildren"
      isScrollable={false}
      footer={
        <Button
          icon="next"
          label={
            selection.size > 0 ? t('team.move.count', { count: selection.size }) : t('common.next')
          }
          onPress={
            selection.size > 0 ? onNext : () => showNotice('team.voice.chooseChildren', 'child')
          }
        />
      }
    >
      <FlatList
        data={workerChildren}
        extraData={selectedIds}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={
          <View style={listStyles.header}>
            <Text role="heading" variant="heading">
              {t('team.move.whichChildren')}
            </Text>
            <View style={listStyles.chips}>
              <Chip
                icon="all"
                role="checkbox"
                label={t('team.move.all')}
                {...getToggleProps(workerChildren)}
              />
              {villageChoices.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="checkbox"
                  picture={<VillageLandmark villageId={id} size={32} />}
                  label={name}
                  {...getToggleProps(workerChildren.filter(({ villageId }) => villageId === id))}
                />
              ))}
            </View>
          </View>
        }
        renderItem={({ item }) => (
          <ChildChoice
            child={item}
            villageName={villages.find(({ id }) => id === item.villageId)?.name}
            {...getToggleProps([item])}
          />
        )}
      />
    </Screen>
  );
}
