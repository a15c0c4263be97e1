import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

export interface ControlFeedback {
  /** Called on every press, before the handler of the control. */
  onPress?: () => void;
  /** Called instead of the handler of the control, with its accessible label. */
  onLongPress?: (label: string) => void;
}

const ControlFeedbackContext = createContext<ControlFeedback>({});

interface ControlFeedbackProviderProps {
  /** Memoise this value: every control re-renders when it changes. */
  value: ControlFeedback;
  children: ReactNode;
}

export function ControlFeedbackProvider({
  value,
  children,
}: ControlFeedbackProviderProps): ReactElement {
  return <ControlFeedbackContext value={value}>{children}</ControlFeedbackContext>;
}

export function useControlFeedback(): ControlFeedback {
  return useContext(ControlFeedbackContext);
}
