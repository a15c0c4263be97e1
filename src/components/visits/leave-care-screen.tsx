import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildHeader } from '@/components/common/child-header';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { QueryScreen } from '@/components/common/query-screen';
import { Screen } from '@/components/common/screen';
import {
  Button,
  ChoiceCard,
  EmptyState,
  Picture,
  type PictureName,
  Text,
  useSizeByHeight,
} from '@/design-system';
import { useChildAgeMonths } from '@/hooks/children/use-child-age-months';
import { useChild } from '@/hooks/records/use-child';
import { useLocalMutation } from '@/hooks/records/use-local-mutation';
import { useNotice } from '@/hooks/voice/use-notice';
import { useVoice } from '@/providers/voice-provider';
import { SCREENING_AGE_RANGE_MONTHS } from '@domain/limits';
import { CARE_EXIT_REASONS, type CareExitReason, type Child } from '@domain/records';

const REASON_PICTURES: Record<CareExitReason, PictureName> = {
  moved: 'moved',
  died: 'died',
  agedOut: 'tooOld',
};

export function LeaveCareScreen(): ReactElement {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const { t } = useTranslation();
  const router = useRouter();
  const { showNotice } = useNotice();
  const setCareExit = useLocalMutation((database, careExitReason: CareExitReason | null) =>
    database.children.update(childId, { careExitReason }),
  );

  function saveReason(reason: CareExitReason | null): void {
    setCareExit.mutate(reason, {
      onSuccess() {
        showNotice(`visits.voice.leaveCare.${reason === null ? 'resumed' : 'stopped'}`, 'check');
        router.dismissTo(`/children/${childId}`);
      },
    });
  }

  const stepProps = { isPending: setCareExit.isPending, onSave: saveReason };
  return (
    <QueryScreen title={t('visits.leaveCare.title')} query={useChild(childId)}>
      {(child) =>
        child.careExitReason === null ? (
          <ReasonStep child={child} {...stepProps} />
        ) : (
          <ResumeStep child={child} reason={child.careExitReason} {...stepProps} />
        )
      }
    </QueryScreen>
  );
}

interface StepProps {
  child: Child;
  isPending: boolean;
  onSave: (reason: CareExitReason | null) => void;
}

function ReasonStep({ child, isPending, onSave }: StepProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const { showNotice } = useNotice();
  const pictureSize = useSizeByHeight({ compact: 80, regular: 96, tall: 128 });
  const isOverAge = useChildAgeMonths(child) > SCREENING_AGE_RANGE_MONTHS.max;
  const [selectedReason, setSelectedReason] = useState<CareExitReason | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function selectReason(reason: CareExitReason): void {
    if (reason === 'agedOut' && !isOverAge) {
      return showNotice('visits.voice.leaveCare.notAgedOut', 'birthday');
    }
    setSelectedReason(reason);
    voice.speak(`visits.voice.leaveCare.reasons.${reason}`);
  }

  return (
    <Screen
      title={<ChildHeader child={child} />}
      prompt="visits.voice.leaveCare.intro"
      footer={
        <Button
          icon="next"
          label={t('common.next')}
          onPress={() =>
            selectedReason
              ? setIsConfirming(true)
              : showNotice('visits.voice.leaveCare.chooseReason')
          }
        />
      }
    >
      <Text role="heading" variant="heading">
        {t('visits.leaveCare.question')}
      </Text>
      {CARE_EXIT_REASONS.map((reason) => (
        <ChoiceCard
          key={reason}
          label={t(`visits.leaveCare.reasons.${reason}`)}
          picture={<Picture name={REASON_PICTURES[reason]} size={pictureSize} />}
          selected={reason === selectedReason}
          onPress={() => selectReason(reason)}
        />
      ))}
      {selectedReason && (
        <ConfirmSheet
          visible={isConfirming}
          title={t(`visits.leaveCare.reasons.${selectedReason}`)}
          messageKey="visits.voice.leaveCare.confirm"
          picture={<Picture name={REASON_PICTURES[selectedReason]} size={96} />}
          confirmLabel={t('visits.leaveCare.title')}
          confirmIcon="check"
          isPending={isPending}
          onConfirm={() => {
            setIsConfirming(false);
            onSave(selectedReason);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function ResumeStep({
  child,
  reason,
  isPending,
  onSave,
}: StepProps & { reason: CareExitReason }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={<ChildHeader child={child} />}
      prompt={['visits.voice.leaveCare.stopped', 'visits.voice.leaveCare.resumeHint']}
      footer={
        <Button
          icon="undo"
          variant="outline"
          label={t('visits.leaveCare.resume')}
          loading={isPending}
          onPress={() => onSave(null)}
        />
      }
    >
      <EmptyState
        picture={<Picture name={REASON_PICTURES[reason]} size={160} />}
        title={t('visits.leaveCare.stoppedTitle')}
        message={t('visits.voice.leaveCare.resumeHint')}
      />
    </Screen>
  );
}
