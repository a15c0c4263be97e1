import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, IconButton, ProgressRing, spacing, Text } from '@/design-system';
import { useFormAttachmentUri } from '@/hooks/children/use-form-attachment-uri';
import { RECORDING_DURATION_MS, type RecordingPhase } from '@/hooks/children/use-name-recording';
import { useVoice } from '@/providers/voice-provider';
import type { FormAttachment } from '@/services/children/child-form';

import { stepStyles } from './step-screen';

const BUTTON_SIZE = 80;

interface NameRecorderCardProps {
  childId: string;
  recording: FormAttachment | null;
  phase: RecordingPhase;
  onRecord: () => void;
  onRemove: () => void;
}

/** A microphone button, which becomes a filling ring while it records. */
export function NameRecorderCard({
  childId,
  recording,
  phase,
  onRecord,
  onRemove,
}: NameRecorderCardProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const recordingUri = useFormAttachmentUri(childId, recording);
  const isRecording = phase === 'recording';
  const recordLabel = t(recording ? 'children.form.recordAgain' : 'children.form.recordName');

  return (
    <Card variant={isRecording ? 'tint' : 'plain'} style={styles.card}>
      {phase === 'idle' ? (
        <IconButton
          icon="microphone"
          variant={recording ? 'secondary' : 'primary'}
          size={BUTTON_SIZE}
          label={recordLabel}
          onPress={onRecord}
        />
      ) : (
        <ProgressRing
          size={BUTTON_SIZE}
          progress={isRecording ? 1 : 0}
          animationMs={RECORDING_DURATION_MS}
          label={t('children.form.recording')}
        >
          <Icon name="speech" size={BUTTON_SIZE / 2} />
        </ProgressRing>
      )}
      {recording && phase === 'idle' ? (
        <>
          <IconButton
            icon="play"
            variant="primary"
            size={BUTTON_SIZE}
            label={t('children.form.playRecording')}
            onPress={() =>
              voice.speak(recordingUri ? { recordingUri } : 'children.voice.nameUnavailable')
            }
          />
          <IconButton
            icon="delete"
            variant="outline"
            label={t('children.form.removeRecording')}
            onPress={onRemove}
          />
        </>
      ) : (
        <Text variant="label" style={stepStyles.fill}>
          {isRecording ? t('children.form.recording') : recordLabel}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
});
