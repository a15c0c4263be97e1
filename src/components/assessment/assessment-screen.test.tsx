import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  answerByPad,
  answerNoSigns,
  saveAssessment,
  startAppWithChild,
  submitNumber,
} from '../../../test/jest/assessment-actions';
import { pressControl, pressDigits, waitUntilSpoken } from '../../../test/jest/user-actions';

describe('saving', () => {
  it('stores a typed MUAC as manual, with its result', async () => {
    const app = await startAppWithChild();
    app.openAssessment();

    await answerByPad('112');
    await saveAssessment();

    expect(await app.listAssessments()).toMatchObject([
      {
        muacMm: 112,
        muacSource: 'manual',
        ocrConfidence: null,
        ageMonths: 20,
        status: 'red',
        nextVisit: '2026-08-03',
      },
    ]);
  });

  it('stores one record when Save is tapped three times', async () => {
    const app = await startAppWithChild();
    app.openAssessment();
    await answerByPad('140');

    const saveButton = await screen.findByLabelText('Save');
    await act(async () => [1, 2, 3].forEach(() => fireEvent.press(saveButton)));
    await screen.findByText('Green');

    expect(await app.listAssessments()).toHaveLength(1);
  });

  it('neither shows nor speaks the result before Save', async () => {
    const app = await startAppWithChild();
    app.openAssessment();

    await answerByPad('112');
    await screen.findByText('Red', { includeHiddenElements: true });

    expect(screen.queryByText('Red')).toBeNull();
    expect(app.getSpokenText()).not.toContain('Red');
  });

  it('shows the result of the saved record when the date changes during the review', async () => {
    const app = await startAppWithChild({ child: { birthDate: '2026-02-02' } });
    app.openAssessment();
    await answerByPad('112');
    await screen.findByLabelText('Save');

    app.setToday('2026-08-02');
    await saveAssessment();

    expect(screen.getByText('Red')).toBeOnTheScreen();
  });

  it('does not take a double tap on Save for Refer', async () => {
    const app = await startAppWithChild();
    app.openAssessment();
    await answerByPad('112');
    await saveAssessment();

    fireEvent.press(screen.getByLabelText('Refer'));

    expect(screen).toHavePathname(`/assess/${app.child.id}`);
  });

  it('says that a failed write was not saved, and shows no result', async () => {
    const app = await startAppWithChild();
    app.openAssessment();
    await answerByPad('112');
    app.services.sqlite.isStorageFull = true;

    await pressControl('Save');

    await waitUntilSpoken(app, 'This was not saved.');
    expect(screen.queryByText('Red')).toBeNull();
  });

  it('keeps the answers for another try after a failed write', async () => {
    const app = await startAppWithChild();
    app.openAssessment();
    app.services.sqlite.isStorageFull = true;
    await answerByPad('112');
    await pressControl('Save');
    await screen.findByText(/This was not saved/);

    app.services.sqlite.isStorageFull = false;
    await saveAssessment();

    expect(await app.listAssessments()).toMatchObject([{ muacMm: 112 }]);
  });

  it('stores the danger signs that stay selected', async () => {
    const app = await startAppWithChild();
    app.openAssessment();

    for (const label of ['No', 'Fits', 'Very sleepy', 'Fits', 'Next', 'Type the number'])
      await pressControl(label);
    await submitNumber('140');
    await saveAssessment();

    expect(await app.listAssessments()).toMatchObject([{ dangerSigns: ['unusuallySleepy'] }]);
  });
});

describe('the oedema check', () => {
  it('counts three seconds aloud', async () => {
    const app = await startAppWithChild();
    app.openAssessment();

    fireEvent.press(await screen.findByRole('button', { name: 'Count 3 seconds' }));

    await waitFor(() => expect(app.getSpokenText()).toContain('Press now. 1 2 3 Let go.'), {
      timeout: 6000,
    });
  });
});

it('does not take a double tap on the oedema answer for "no danger sign"', async () => {
  const app = await startAppWithChild();
  app.openAssessment();
  await pressControl('No');

  fireEvent.press(screen.getByLabelText('None of these'));

  expect(screen.getByText('Any danger sign?')).toBeOnTheScreen();
});

describe('the MUAC', () => {
  it.each(['69', '251', '11', ''])(
    'is refused with a spoken warning when it is "%s"',
    async (text) => {
      const app = await startAppWithChild();
      app.openAssessment();

      await answerByPad(text);

      expect(await screen.findByRole('alert')).toHaveTextContent(/from 70 to 250/);
      expect(app.getSpokenText()).toContain('from 70 to 250');
      expect(screen.queryByLabelText('Save')).toBeNull();
    },
  );

  it.each(['70', '250'])('is accepted at the limit of %s mm', async (text) => {
    const app = await startAppWithChild();
    app.openAssessment();

    await answerByPad(text);

    expect(await screen.findByLabelText('Save')).toBeOnTheScreen();
  });

  it.each([
    ['Too thin for the tape', { missingMuacReason: 'tooThin', status: 'red' }],
    ['Cannot measure', { missingMuacReason: 'cannotMeasure', status: null }],
  ])('is stored as null for "%s", even after digits were typed', async (label, expectedFields) => {
    const app = await startAppWithChild();
    app.openAssessment();
    await answerNoSigns();
    await pressControl('Type the number');
    await pressDigits('130');

    await pressControl('Problem');
    await pressControl(label);
    await saveAssessment();

    expect(await app.listAssessments()).toMatchObject([{ muacMm: null, ...expectedFields }]);
  });
});

describe('a change of more than 20 mm within 14 days', () => {
  async function enterConflictingMuac() {
    const app = await startAppWithChild();
    await app.addAssessment('2026-07-25', { muacMm: 140 });
    app.openAssessment();
    await answerByPad('112');
    return app;
  }

  it('can be kept', async () => {
    const app = await enterConflictingMuac();

    await pressControl('It is right');
    await saveAssessment();

    expect(await app.listAssessments()).toContainEqual(expect.objectContaining({ muacMm: 112 }));
  });

  it('can be measured again', async () => {
    await enterConflictingMuac();

    await pressControl('Measure again');
    await submitNumber('138');

    expect(await screen.findByLabelText('138 millimetres. Change')).toBeOnTheScreen();
  });
});

describe('going back', () => {
  it('keeps every answer', async () => {
    const app = await startAppWithChild();
    app.openAssessment();
    await answerByPad('118');

    for (const label of ['Back', 'Back', 'Back']) await pressControl(label);
    expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
    await answerNoSigns();

    expect(await screen.findByText('118')).toBeOnTheScreen();
  });

  it("opens the previous step on the system's back action", async () => {
    const app = await startAppWithChild();
    app.render('/');
    await screen.findByLabelText('Listen');
    act(() => router.push(`/assess/${app.child.id}`));
    await answerByPad('118');

    act(() => router.back());

    expect(await screen.findByLabelText('Delete digit')).toBeOnTheScreen();
  });
});

describe('a correction', () => {
  it('replaces the assessment and keeps its time', async () => {
    const app = await startAppWithChild();
    const original = await app.addAssessment('2026-07-30', { muacMm: 142, weightKg: 9.5 });
    app.render(`/results/${original.id}`);

    await pressControl('Correct a mistake');
    await pressControl('Change the answers');
    await answerNoSigns();
    await pressControl('Delete digit');
    await pressControl('Delete digit');
    await submitNumber('12');
    await saveAssessment();

    expect(await app.listAssessments()).toContainEqual(
      expect.objectContaining({
        replacesId: original.id,
        takenAt: original.takenAt,
        muacMm: 112,
        weightKg: 9.5,
        status: 'red',
      }),
    );
  });

  it('starts from the result of an assessment that was just saved', async () => {
    const app = await startAppWithChild();
    app.openAssessment();
    await answerByPad('140');
    await saveAssessment();

    for (const label of ['Correct a mistake', 'Change the answers', 'Yes', 'None of these', 'Next'])
      await pressControl(label);
    await saveAssessment();

    expect(await app.listAssessments()).toContainEqual(
      expect.objectContaining({ replacesId: expect.any(String), oedema: true }),
    );
  });

  it('is not offered twice for one assessment', async () => {
    const app = await startAppWithChild();
    const original = await app.addAssessment('2026-07-30', { muacMm: 142 });
    await app.addAssessment('2026-07-30', { muacMm: 124, replacesId: original.id });

    app.render(`/assess/${app.child.id}?replacesId=${original.id}`);

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });

  it('is not found for an assessment that the child does not have', async () => {
    const app = await startAppWithChild();

    app.render(`/assess/${app.child.id}?replacesId=unknown`);

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});
