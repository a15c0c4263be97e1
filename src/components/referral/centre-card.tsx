import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceCard, Icon, Picture, spacing, Text } from '@/design-system';
import type { RankedCentre } from '@domain/centre-selection';

import { roundDistanceKm } from './centre-prompt';

interface CentreCardProps {
  centre: RankedCentre;
  isSelected: boolean;
  isSuggested: boolean;
  onPress: () => void;
}

export function CentreCard({
  centre,
  isSelected,
  isSuggested,
  onPress,
}: CentreCardProps): ReactElement {
  const { t } = useTranslation();
  const { distanceKm, services } = centre;
  return (
    <ChoiceCard
      label={centre.name}
      picture={
        <Picture
          name={services?.includes('inpatientCare') ? 'hospital' : 'healthCentre'}
          size={56}
        />
      }
      selected={isSelected}
      onPress={onPress}
    >
      <View style={styles.facts}>
        {distanceKm === null ? (
          <Text variant="caption" tone="muted" scaleLimit="control">
            {t('referral.distanceUnknown')}
          </Text>
        ) : (
          <View style={styles.fact}>
            <Icon name="distance" size={20} />
            <Text variant="label">
              {t('referral.distance', { distanceKm: roundDistanceKm(distanceKm) })}
            </Text>
          </View>
        )}
        {isSuggested && (
          <View style={styles.fact}>
            <Icon name="star" size={20} />
            <Text variant="captionStrong" tone="brand" style={styles.factText}>
              {t('referral.suggested')}
            </Text>
          </View>
        )}
      </View>
      {services === null && (
        <Text variant="caption" tone="muted" scaleLimit="control">
          {t('referral.servicesUnknown')}
        </Text>
      )}
      {services?.map((service) => (
        <View key={service} style={styles.fact}>
          <Picture name={service} size={28} />
          <Text variant="caption" tone="muted" scaleLimit="control" style={styles.factText}>
            {t(`referral.services.${service}`)}
          </Text>
        </View>
      ))}
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 2,
  },
  factText: { flexShrink: 1 },
});
