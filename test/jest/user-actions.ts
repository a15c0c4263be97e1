import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

function isTouchable(element: ReactTestInstance | null): boolean {
  if (!element) return true;
  return (
    StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none' && isTouchable(element.parent)
  );
}

/** Waits until the control with this accessible label takes touches, then presses it. */
export async function pressControl(label: string | RegExp): Promise<void> {
  const control = await screen.findByLabelText(label);
  if (!isTouchable(control)) await waitFor(() => expect(isTouchable(control)).toBe(true));
  await act(async () => fireEvent.press(control));
}

export async function pressDigits(digits: string): Promise<void> {
  for (const digit of digits) await pressControl(digit);
}

export async function emitAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(appState)));
}

export async function waitUntilSpoken(app: { getSpokenText(): string }, expected: string | RegExp) {
  await waitFor(() => expect(app.getSpokenText()).toMatch(expected));
}
