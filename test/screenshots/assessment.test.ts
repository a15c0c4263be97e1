import { saveGrowthStandards } from '../../server/src/content/content-changes';
import { moveChildren } from '../../server/src/team/move-children';
import {
  assessByPad,
  showSample,
  signInWithChild,
  startAssessment,
  tapStandardMark,
  typeDecimal,
} from '../browser/assessment-actions';
import { captureScreenshot } from '../browser/capture-screenshot';
import { test } from '../browser/fixtures';
import { buildGrowthStandards } from '../factories/growth-standards';

const DELETE_THREE_DIGITS = Array(3).fill('Delete digit');

test('the steps by number pad', async ({ phone, server, worker }) => {
  await saveGrowthStandards(server.database, buildGrowthStandards());
  const history = [{ takenAt: '2026-06-08T09:00:00.000Z', muacMm: 142 }];
  const child = await signInWithChild(phone, worker, { history });
  await phone.sync();
  await startAssessment(phone, child);
  await captureScreenshot(phone, 'assessment-oedema');
  await phone.tap('No');
  await captureScreenshot(phone, 'assessment-danger-signs');
  await phone.tap('Vomits everything');
  await captureScreenshot(phone, 'assessment-danger-sign-selected');
  await phone.tap('Next', 'Type the number');
  await captureScreenshot(phone, 'assessment-pad-empty');
  await phone.tap('Problem');
  await captureScreenshot(phone, 'assessment-muac-problem');
  await phone.tap('Close', ...'300');
  await captureScreenshot(phone, 'assessment-pad-range-warning');
  await phone.tap(...DELETE_THREE_DIGITS, ...'118');
  await captureScreenshot(phone, 'assessment-pad');
  await phone.tap('Next');
  await captureScreenshot(phone, 'assessment-remeasure');
  await phone.tap('It is right');
  await captureScreenshot(phone, 'assessment-review');
  await phone.tap('Weight');
  await typeDecimal(phone, '27.5');
  await captureScreenshot(phone, 'assessment-weight');
  await phone.tap('Next');
  await captureScreenshot(phone, 'assessment-length');
  await phone.tap(...'82', 'Next');
  await captureScreenshot(phone, 'assessment-review-with-weight');
  await phone.tap('Save');
  await captureScreenshot(phone, 'assessment-implausible');
});

test('the camera', async ({ phone, worker }) => {
  await startAssessment(phone, await signInWithChild(phone, worker));
  await phone.tap('No', 'None of these');
  await captureScreenshot(phone, 'camera-aim');
  await phone.tap('Take the photo');
  await captureScreenshot(phone, 'camera-print-check');
  await phone.tap('It does not fit');
  await captureScreenshot(phone, 'camera-print-rejected');
  await phone.tap('Back', 'It fits exactly');
  await captureScreenshot(phone, 'camera-confirm-value');

  for (const [sampleName, screenshotName] of [
    ['Two numerals', 'camera-uncertain'],
    ['Blurred', 'camera-unreadable'],
    ['Standard 158', 'camera-tap-mark'],
  ]) {
    await phone.tap('Back');
    await showSample(phone, sampleName);
    await phone.tap('Take the photo');
    await captureScreenshot(phone, screenshotName);
  }
  await tapStandardMark(phone);
  await captureScreenshot(phone, 'camera-confirm-standard');
  await phone.tap('Retake');
  await showSample(phone, 'Kula 124');
  await phone.tap('Take the photo');
  await captureScreenshot(phone, 'camera-confirm-colour');
  await phone.tap('Green');
  await captureScreenshot(phone, 'camera-colour-mismatch');
});

test('a wrong clock', async ({ phone, worker }) => {
  const child = await signInWithChild(phone, worker);
  await phone.setOnline(false);
  await phone.page.evaluate(() => void (window.kula.services.clock.now = () => new Date(0)));
  await startAssessment(phone, child);
  await captureScreenshot(phone, 'assessment-date');
});

test('the quick check', async ({ phone }) => {
  await phone.navigate('/quick-check');
  await phone.tap(...'20');
  await captureScreenshot(phone, 'quick-check-age');
  await phone.tap('Next', 'No', 'None of these', ...'119', 'Next');
  await captureScreenshot(phone, 'quick-check-result');
  await phone.tap('Done');
  await phone.getControl('Sign in').waitFor();
});

test('the results', async ({ phone, worker }) => {
  const earlierVisit = { takenAt: '2026-05-15T09:00:00.000Z' };
  const wasting = { muacMm: 128, referralReasons: ['severeWasting'], nextVisit: '2026-06-17' };
  const historyByName = {
    green: [{ muacMm: 138 }],
    yellow: [{ muacMm: 120 }],
    red: [{ muacMm: 112 }],
    'red-oedema': [{ muacMm: 130, oedema: true, dangerSigns: ['cannotFeed'] }],
    'too-thin': [{ muacMm: null, missingMuacReason: 'tooThin' }],
    'cannot-measure': [{ muacMm: null, missingMuacReason: 'cannotMeasure' }],
    'outside-age-range': [{ ageMonths: 4, muacMm: 120 }],
    wasting: [{ ...wasting, weightKg: 7.5, heightCm: 82 }],
    'carried-wasting': [wasting],
    'closes-referral': [{ muacMm: 128 }, { ...earlierVisit, muacMm: 120 }],
    earlier: [{ ...earlierVisit, muacMm: 120 }, { muacMm: 128 }],
    decline: [{ muacMm: 129 }, { ...earlierVisit, muacMm: 141 }],
  };
  const cases = Object.entries(historyByName).map(([name, history]) => {
    const child = worker.buildChild();
    return {
      name,
      child,
      assessments: history.map((fields) => worker.buildAssessment(child, fields)),
    };
  });
  await worker.client.push({
    child: cases.map(({ child }) => child),
    assessment: cases.flatMap(({ assessments }) => assessments),
    referral: [
      worker.buildReferral(cases.find(({ name }) => name === 'closes-referral').assessments[1]),
    ],
  });
  await phone.signIn(worker);

  for (const { name, assessments } of cases) {
    await phone.navigate(`/results/${assessments[0].id}`);
    await phone.getText('Next visit').waitFor();
    await captureScreenshot(phone, `result-${name}`);
  }
  await phone.tap('Correct a mistake');
  await captureScreenshot(phone, 'result-correction');
});

test('the result of a child reassigned during the visit', async ({
  phone,
  server,
  worker,
  supervisor,
}) => {
  await startAssessment(phone, await signInWithChild(phone, worker));
  await moveChildren(server.database, { fromWorkerId: worker.id, toWorkerId: supervisor.id });
  await assessByPad(phone, 112);
  await phone.getText('This child is no longer on your list. Tell your supervisor.').waitFor();
  await captureScreenshot(phone, 'result-reassigned');
});
