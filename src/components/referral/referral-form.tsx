import { useRouter } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChildHeader } from '@/components/common/child-header';
import { Screen } from '@/components/common/screen';
import { Button, EmptyState, IconButton, Picture, spacing, Text } from '@/design-system';
import { useSyncStatus } from '@/hooks/records/use-sync-status';
import { usePhonePosition } from '@/hooks/referral/use-phone-position';
import { useReferralChoice } from '@/hooks/referral/use-referral-choice';
import type { ReferralSubject } from '@/hooks/referral/use-referral-subject';
import { useSaveReferral } from '@/hooks/referral/use-save-referral';
import { useNotice } from '@/hooks/voice/use-notice';
import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';
import type { PromptSegment } from '@/services/voice/prompt';
import { getRequiredService } from '@domain/centre-selection';
import type { Referral } from '@domain/records';

import { CentreCard } from './centre-card';
import { buildCentrePrompt } from './centre-prompt';
import { UrgencyPicker } from './urgency-picker';

export function ReferralForm({ subject }: { subject: ReferralSubject }): ReactElement {
  const { child, assessment, villagePosition } = subject;
  const { t } = useTranslation();
  const router = useRouter();
  const voice = useVoice();
  const { haptics } = useServices();
  const { showNotice } = useNotice();
  const syncStatus = useSyncStatus();
  const { position, locate, isLocating } = usePhonePosition();
  const choice = useReferralChoice(subject, position ?? villagePosition);
  const saveReferral = useSaveReferral(subject);
  const { centres, selectedCentre, urgency } = choice;

  const requiredService = getRequiredService(assessment);
  const centrePrompt: PromptSegment[] = selectedCentre
    ? ['referral.voice.selected', ...buildCentrePrompt(selectedCentre, requiredService)]
    : [];

  // The selection changes by a tap, and also when a late position changes the suggestion.
  const spokenCentreId = useRef(selectedCentre?.id);
  const speakCentre = useEffectEvent(() => voice.speak(centrePrompt));
  useEffect(() => {
    if (spokenCentreId.current !== selectedCentre?.id) speakCentre();
    spokenCentreId.current = selectedCentre?.id;
  }, [selectedCentre?.id]);

  function handleSaved({ smsState }: Referral): void {
    const canUpload = syncStatus.isOnline && !syncStatus.needsSignIn && !syncStatus.failure;
    haptics.play('success');
    if (smsState === 'noPhone') showNotice('referral.voice.saved.noPhone', 'noPhone');
    else if (smsState !== 'queued') showNotice(`referral.voice.sms.${smsState}`, 'message');
    else if (canUpload) showNotice('referral.voice.saved.sending', 'message');
    else showNotice('referral.voice.saved.offline', 'offline');
    router.dismissTo(`/children/${child.id}`);
  }

  const originName = position ? 'phone' : villagePosition ? 'village' : 'unknown';
  return (
    <Screen
      title={<ChildHeader child={child} />}
      prompt={[
        `referral.voice.urgency.${choice.isUrgencyFixed ? 'urgent' : 'optional'}`,
        ...centrePrompt,
        selectedCentre ? 'referral.voice.choose' : 'referral.voice.noCentres',
      ]}
      isScrollable={false}
      footer={
        <Button
          icon="check"
          label={t('referral.save')}
          loading={saveReferral.isPending}
          onPress={() =>
            saveReferral.mutate(
              { centreId: selectedCentre?.id ?? null, urgency },
              { onSuccess: handleSaved },
            )
          }
        />
      }
    >
      <FlatList
        data={centres}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <UrgencyPicker
              urgency={urgency}
              isFixed={choice.isUrgencyFixed}
              onChange={(newUrgency) => {
                choice.update({ urgency: newUrgency });
                voice.speak(`referral.voice.urgency.${newUrgency}`);
              }}
            />
            {selectedCentre && (
              <View style={styles.heading}>
                <View style={styles.headingText}>
                  <Text role="heading" variant="label">
                    {t('referral.centres')}
                  </Text>
                  <Text variant="caption" tone="muted" scaleLimit="control">
                    {t(`referral.origin.${originName}`)}
                  </Text>
                </View>
                {position === null && (
                  <IconButton
                    icon={isLocating ? 'pending' : 'location'}
                    variant="secondary"
                    label={t('referral.useLocation')}
                    disabled={isLocating}
                    onPress={locate}
                  />
                )}
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            picture={<Picture name="healthCentre" size={128} />}
            title={t('referral.noCentresTitle')}
            message={t('referral.voice.noCentres')}
          />
        }
        renderItem={({ item: centre, index }) => (
          <CentreCard
            centre={centre}
            isSelected={centre === selectedCentre}
            isSuggested={index === 0}
            onPress={() => {
              if (centre === selectedCentre) voice.speak(centrePrompt);
              choice.update({ centreId: centre.id });
            }}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: spacing.list,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  heading: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.md },
  headingText: { flex: 1, paddingHorizontal: spacing.xs },
});
