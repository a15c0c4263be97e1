import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture, TextField } from '@/design-system';
import { useFormField } from '@/hooks/children/use-form-field';
import { useNameRecording } from '@/hooks/children/use-name-recording';
import { MAX_NAME_LENGTH } from '@domain/limits';

import { DraftPortrait } from './draft-portrait';
import { NameRecorderCard } from './name-recorder-card';
import { type StepProps, StepScreen, stepStyles, useStepPictureSize } from './step-screen';

/** Asks for the name of the child or of the caregiver, which is recorded, typed or both. */
export function NameStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const { form, action } = props;
  const field = props.step === 'caregiver' ? 'caregiver' : 'name';
  const { value: name, setValue, error } = useFormField(form, field);
  // Text may be typed while a recording runs, so the name is read when it ends.
  const { phase, startRecording } = useNameRecording((recording) =>
    setValue({ ...form.methods.getValues(field), recording }),
  );
  const size = useStepPictureSize();

  return (
    <StepScreen {...props} action={{ ...action, disabled: phase !== 'idle' }}>
      <View style={stepStyles.picture}>
        {field === 'name' ? (
          <DraftPortrait draft={form.draft} size={size} />
        ) : (
          <Picture name="caregiver" size={size} />
        )}
      </View>
      <NameRecorderCard
        childId={form.draft.childId}
        recording={name.recording}
        phase={phase}
        onRecord={startRecording}
        onRemove={() => setValue({ ...name, recording: null })}
      />
      <TextField
        icon="keyboard"
        label={t('children.form.typeName')}
        aria-label={t(`children.form.steps.${field}`)}
        value={name.text}
        error={error}
        onChangeText={(text) => setValue({ ...name, text })}
        onSubmitEditing={action.onPress}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
      />
    </StepScreen>
  );
}
