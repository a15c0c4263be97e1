import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MISSING_MUAC_REASONS, type MissingMuacReason } from '@domain/records';
import { SpokenSheet } from '@/components/common/spoken-sheet';
import { ChoiceCard, Picture } from '@/design-system';

interface MuacProblemSheetProps {
  visible: boolean;
  onSelect: (reason: MissingMuacReason) => void;
  onClose: () => void;
}

export function MuacProblemSheet({ onSelect, ...sheetProps }: MuacProblemSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SpokenSheet
      {...sheetProps}
      title={t('assessment.muac.problemTitle')}
      prompt="assessment.voice.muacProblem"
    >
      {MISSING_MUAC_REASONS.map((reason) => (
        <ChoiceCard
          key={reason}
          label={t(`assessment.muac.${reason}`)}
          picture={<Picture name={reason} size={104} />}
          onPress={() => onSelect(reason)}
        />
      ))}
    </SpokenSheet>
  );
}
