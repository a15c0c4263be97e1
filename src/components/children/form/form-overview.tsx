import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VillageLandmark } from '@/components/common/village-landmark';
import { ListGroup, ListRow, Picture } from '@/design-system';
import type { ChildForm } from '@/hooks/children/use-child-form';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import { useContent } from '@/hooks/records/use-content';
import { useToday } from '@/hooks/records/use-today';
import type { ChildFormField, PersonName } from '@/services/children/child-form';
import { calculateAgeMonths } from '@domain/child-age';

import { DraftPortrait } from './draft-portrait';

const PICTURE_SIZE = 48;

export function FormOverview({ form }: { form: ChildForm }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const { values, initialValues } = form.draft;
  const { birth, sex } = values;
  const village = useContent().data?.villages.find(({ id }) => id === values.villageId);

  const describeName = ({ text, recording }: PersonName): string =>
    text || (recording ? t('children.recordedName') : '');

  function describeBirth(): string {
    if (!birth) return '';
    const count = calculateAgeMonths(birth.date, today);
    return birth.isEstimated ? t('common.ageMonths', { count }) : formatDate(birth.date);
  }

  const renderRow = (field: ChildFormField, picture: ReactElement, value = ''): ReactElement => (
    <ListRow
      label={t(`children.form.steps.${field}`)}
      description={value || undefined}
      picture={picture}
      onPress={() => form.showStep(field)}
    />
  );

  return (
    <>
      <ListGroup>
        {renderRow(
          'photo',
          values.photo ? (
            <DraftPortrait draft={form.draft} size={PICTURE_SIZE} />
          ) : (
            <Picture name="camera" size={PICTURE_SIZE} />
          ),
          t(values.photo ? 'children.form.hasPhoto' : 'children.form.noPhoto'),
        )}
        {renderRow(
          'name',
          <Picture name="microphone" size={PICTURE_SIZE} />,
          describeName(values.name),
        )}
        {renderRow(
          'sex',
          <Picture name={sex === 'M' ? 'boy' : 'girl'} size={PICTURE_SIZE} />,
          sex ? t(`children.sex.${sex}`) : '',
        )}
        {renderRow('birth', <Picture name="birthday" size={PICTURE_SIZE} />, describeBirth())}
      </ListGroup>
      <ListGroup>
        {renderRow(
          'caregiver',
          <Picture name="caregiver" size={PICTURE_SIZE} />,
          describeName(values.caregiver),
        )}
        {renderRow(
          'phone',
          <Picture name="phoneCall" size={PICTURE_SIZE} />,
          values.phone || t('children.form.noPhone'),
        )}
        {renderRow(
          'language',
          <Picture name="sms" size={PICTURE_SIZE} />,
          t('common.voice.languageName', { lng: values.language }),
        )}
        {renderRow(
          'villageId',
          <VillageLandmark villageId={values.villageId ?? ''} size={PICTURE_SIZE} />,
          village?.name,
        )}
        {initialValues.consentAt === null &&
          renderRow(
            'consentAt',
            <Picture name="consent" size={PICTURE_SIZE} />,
            t(values.consentAt ? 'children.form.consentGiven' : 'children.form.consentMissing'),
          )}
      </ListGroup>
    </>
  );
}
