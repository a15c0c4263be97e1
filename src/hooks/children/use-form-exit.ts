import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { ChildForm } from './use-child-form';

export interface FormExit {
  /** Leaves at once if nothing was entered, and asks first otherwise. */
  requestExit(): void;
  isConfirming: boolean;
  /** Leaves and discards the draft. */
  exit(): void;
  cancelExit(): void;
}

/** `fallbackHref` is the destination when no route precedes the form, as after an unlock. */
export function useFormExit(form: ChildForm, fallbackHref: string): FormExit {
  const router = useRouter();
  const [isConfirming, setIsConfirming] = useState(false);

  function exit(): void {
    setIsConfirming(false);
    void form.discardDraft();
    if (router.canDismiss()) router.dismiss();
    else router.replace(fallbackHref);
  }

  return {
    requestExit: () => (form.isDirty ? setIsConfirming(true) : exit()),
    isConfirming,
    exit,
    cancelExit: () => setIsConfirming(false),
  };
}
