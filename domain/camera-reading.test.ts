import { getConfirmationKind } from './camera-reading';

it.each([112, 114, 115, 117, 122, 124, 125, 127])('asks for the colour at %d mm', (muacMm) => {
  expect(getConfirmationKind({ muacMm, confidence: 0.8 })).toBe('colour');
});

it.each([70, 111, 118, 121, 128, 250])('asks for the value at %d mm', (muacMm) => {
  expect(getConfirmationKind({ muacMm, confidence: 0.8 })).toBe('value');
});

it('offers no reading below a confidence of 0.8', () => {
  expect(getConfirmationKind({ muacMm: 140, confidence: 0.79 })).toBeNull();
});
