import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Picture, SegmentedControl } from '@/design-system';
import { URGENCIES, type Urgency } from '@domain/records';

interface UrgencyPickerProps {
  urgency: Urgency;
  /** True when the findings require an urgent referral. */
  isFixed: boolean;
  onChange: (urgency: Urgency) => void;
}

export function UrgencyPicker({ urgency, isFixed, onChange }: UrgencyPickerProps): ReactElement {
  const { t } = useTranslation();
  if (isFixed) {
    return (
      <Callout
        picture={<Picture name="urgent" size={44} />}
        title={t('referral.urgency.urgent')}
        message={t('referral.urgentHint')}
      />
    );
  }
  return (
    <SegmentedControl
      label={t('referral.urgencyLabel')}
      options={URGENCIES.map((value) => ({
        value,
        label: t(`referral.urgency.${value}`),
        picture: <Picture name={value} size={36} />,
      }))}
      value={urgency}
      onChange={onChange}
    />
  );
}
