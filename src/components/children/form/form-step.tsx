import type { ComponentType, ReactElement } from 'react';

import type { ChildFormField } from '@/services/children/child-form';

import { BirthStep } from './birth-step';
import { ConsentStep } from './consent-step';
import { LanguageStep } from './language-step';
import { NameStep } from './name-step';
import { PhoneStep } from './phone-step';
import { PhotoStep } from './photo-step';
import { SexStep } from './sex-step';
import type { StepProps } from './step-screen';
import { VillageStep } from './village-step';

const STEP_COMPONENTS: Record<ChildFormField, ComponentType<StepProps>> = {
  photo: PhotoStep,
  name: NameStep,
  sex: SexStep,
  birth: BirthStep,
  caregiver: NameStep,
  phone: PhoneStep,
  language: LanguageStep,
  villageId: VillageStep,
  consentAt: ConsentStep,
};

export function FormStep(props: StepProps): ReactElement {
  const Step = STEP_COMPONENTS[props.step];
  return <Step key={props.step} {...props} />;
}
