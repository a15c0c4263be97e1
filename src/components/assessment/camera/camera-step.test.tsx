import { fireEvent, screen } from '@testing-library/react-native';

import {
  answerNoSigns,
  saveAssessment,
  startAppWithChild,
  submitNumber,
} from '../../../../test/jest/assessment-actions';
import { pressControl, waitUntilSpoken } from '../../../../test/jest/user-actions';

async function openCamera(camera = {}) {
  const app = await startAppWithChild();
  Object.assign(app.services.tapeCamera, camera);
  app.openAssessment();
  await answerNoSigns();
  return app;
}

async function takePhoto(sampleName) {
  const app = await openCamera({ sampleName });
  await pressControl('Take the photo');
  return app;
}

async function readKulaSample(sampleName) {
  const app = await takePhoto(sampleName);
  await pressControl('It fits exactly');
  return app;
}

async function reopenMuacStep(app) {
  await saveAssessment();
  screen.unmount();
  app.openAssessment();
  await answerNoSigns();
}

describe('a confident reading', () => {
  it('is said aloud', async () => {
    const app = await readKulaSample('Kula 111');

    await waitUntilSpoken(app, 'Arm size 111 millimetres');
  });

  it('is stored with its source and confidence after one tap', async () => {
    const app = await readKulaSample('Kula 111');

    await pressControl('Yes, that is right');
    await saveAssessment();

    const [assessment] = await app.listAssessments();
    expect(assessment).toMatchObject({ muacMm: 111, muacSource: 'camera' });
    expect(assessment.ocrConfidence).toBeGreaterThanOrEqual(0.8);
  });

  it('becomes manual once it is edited', async () => {
    const app = await readKulaSample('Kula 111');
    await pressControl('Yes, that is right');

    await pressControl('Back');
    await pressControl('Delete digit');
    await submitNumber('0');
    await saveAssessment();

    expect(await app.listAssessments()).toMatchObject([
      { muacMm: 110, muacSource: 'manual', ocrConfidence: null },
    ]);
  });

  it('leaves no photo on the phone', async () => {
    const app = await readKulaSample('Kula 111');

    expect(app.services.tapeCamera.fileUris.size).toBe(0);
  });
});

describe('a reading within 3 mm of a cut-off', () => {
  it('is confirmed by the colour at the mark', async () => {
    await readKulaSample('Kula 124');

    expect(screen.queryByLabelText('Yes, that is right')).toBeNull();
    await pressControl('Yellow');

    expect(await screen.findByLabelText('124 millimetres. Change')).toBeOnTheScreen();
  });

  it('falls back to an empty pad when the colour disagrees', async () => {
    await readKulaSample('Kula 124');

    await pressControl('Green');

    expect(await screen.findByLabelText('Delete digit')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/do not agree/);
    expect(screen.queryByText('124')).toBeNull();
  });
});

describe('the print check', () => {
  it('is asked only once', async () => {
    const app = await readKulaSample('Kula 111');
    await pressControl('Yes, that is right');
    await reopenMuacStep(app);

    await pressControl('Take the photo');

    expect(await screen.findByLabelText('Yes, that is right')).toBeOnTheScreen();
  });

  it('offers no reading of a tape that fails it', async () => {
    await takePhoto('Kula 111');

    for (const label of ['It does not fit', 'Use another tape', 'Take the photo'])
      await pressControl(label);

    expect(await screen.findByLabelText('It fits exactly')).toBeOnTheScreen();
  });
});

describe('a standard tape', () => {
  it('is read at the tapped mark, with no print check', async () => {
    await takePhoto('Standard 158');
    const photo = await screen.findByLabelText('Photo of the tape');

    // At this size the enlarged photo has 0.7 points to the pixel; its mark is at (453, 375).
    fireEvent(photo, 'layout', { nativeEvent: { layout: { width: 360, height: 360 } } });
    fireEvent(photo, 'responderRelease', { nativeEvent: { locationX: 161, locationY: 190 } });

    expect(await screen.findByText(/^15[7-9]$/)).toBeOnTheScreen();
  });
});

describe('a poor photo', () => {
  it.each([
    ['Blurred', 'The tape was not read.'],
    ['Two numerals', 'The number is not clear.'],
  ])('of sample "%s" gets spoken help and no value', async (sampleName, message) => {
    const app = await takePhoto(sampleName);

    await waitUntilSpoken(app, `${message} Move closer.`);
    expect(screen.queryByText('mm')).toBeNull();
  });

  it('keeps the camera as the method when the value is typed instead', async () => {
    const app = await takePhoto('Blurred');
    await pressControl('Type the number');
    await submitNumber('140');

    await reopenMuacStep(app);

    expect(await screen.findByLabelText('Take the photo')).toBeOnTheScreen();
  });
});

describe('the number pad', () => {
  it.each([
    ['denied', 'The camera is not allowed.'],
    ['unavailable', 'The camera is not working.'],
  ])('opens with a spoken reason when the camera is %s', async (state, message) => {
    const app = await openCamera({ state });

    expect(await screen.findByLabelText('Delete digit')).toBeOnTheScreen();
    await waitUntilSpoken(app, message);
  });

  it('opens, and the photo is deleted, when text recognition fails', async () => {
    const app = await openCamera();
    app.services.textRecognizer.recognizeWords = () => Promise.reject(new Error('No model'));

    await pressControl('Take the photo');

    expect(await screen.findByLabelText('Delete digit')).toBeOnTheScreen();
    expect(app.services.tapeCamera.fileUris.size).toBe(0);
  });

  it('is remembered once the worker has chosen it', async () => {
    const app = await openCamera();
    await pressControl('Type the number');
    await submitNumber('140');

    await reopenMuacStep(app);

    expect(await screen.findByLabelText('Delete digit')).toBeOnTheScreen();
  });
});

it('offers "too thin" beside the camera', async () => {
  await openCamera();

  await pressControl('Problem');
  await pressControl('Too thin for the tape');
  await saveAssessment();

  expect(screen.getByText('Red')).toBeOnTheScreen();
});
