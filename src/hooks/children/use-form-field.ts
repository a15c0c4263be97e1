import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type {
  ChildFormErrorKey,
  ChildFormField,
  ChildFormValues,
} from '@/services/children/child-form';

import type { ChildForm } from './use-child-form';

interface FormField<Value> {
  value: Value;
  setValue(value: Value): void;
  /** The translated validation error. */
  error: string | undefined;
}

export function useFormField<Name extends ChildFormField>(
  form: ChildForm,
  name: Name,
): FormField<ChildFormValues[Name]> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.methods.control, name });
  return {
    value: form.draft.values[name],
    setValue: field.onChange,
    error: fieldState.error && t(fieldState.error.message as ChildFormErrorKey),
  };
}
