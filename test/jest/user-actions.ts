import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with this accessible label, then presses it. */
export async function pressControl(label: string | RegExp): Promise<void> {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

export async function pressDigits(digits: string): Promise<void> {
  for (const digit of digits) await pressControl(digit);
}
