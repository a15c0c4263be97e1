import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceCard, Picture, Text, useSizeByHeight } from '@/design-system';

import { OedemaTimer } from './oedema-timer';
import { type StepProps, StepScreen } from './step-screen';
import { stepStyles } from './step-styles';

export function OedemaStep({ form, onNext, ...frame }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'oedema' });
  const pictureSize = useSizeByHeight({ compact: 96, regular: 116, tall: 132 });

  const renderAnswer = (oedema: boolean): ReactElement => (
    <ChoiceCard
      layout="column"
      label={t(oedema ? 'common.yes' : 'common.no')}
      picture={<Picture name={oedema ? 'oedemaYes' : 'oedemaNo'} size={pictureSize} />}
      selected={field.value === oedema}
      onPress={() => {
        field.onChange(oedema);
        onNext();
      }}
    />
  );

  return (
    <StepScreen {...frame} prompt="assessment.voice.oedema">
      <View style={stepStyles.stage}>
        <Text role="heading" variant="heading" align="center">
          {t('assessment.oedema.title')}
        </Text>
        <OedemaTimer />
      </View>
      <Text variant="label" align="center">
        {t('assessment.oedema.question')}
      </Text>
      <View role="radiogroup" style={stepStyles.row}>
        {renderAnswer(true)}
        {renderAnswer(false)}
      </View>
    </StepScreen>
  );
}
