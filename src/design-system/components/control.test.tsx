import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './button';
import { ControlFeedbackProvider } from './control-feedback';

function renderButton(props = {}) {
  const feedback = { onPress: jest.fn(), onLongPress: jest.fn() };
  const onPress = jest.fn();
  render(
    <ControlFeedbackProvider value={feedback}>
      <Button icon="check" label="Save" onPress={onPress} {...props} />
    </ControlFeedbackProvider>,
  );
  return { feedback, onPress };
}

const findButton = () => screen.findByRole('button', { name: 'Save' });

test('a press gives feedback and calls the handler', async () => {
  const { feedback, onPress } = renderButton();
  fireEvent.press(await findButton());
  expect(feedback.onPress).toHaveBeenCalledTimes(1);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a long press reports the label and does not call the handler', async () => {
  const { feedback, onPress } = renderButton();
  fireEvent(await findButton(), 'longPress');
  expect(feedback.onLongPress).toHaveBeenCalledWith('Save');
  expect(onPress).not.toHaveBeenCalled();
});

test('a loading button is disabled', async () => {
  renderButton({ loading: true });
  expect(await findButton()).toBeDisabled();
});
