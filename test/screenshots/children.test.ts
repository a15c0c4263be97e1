import { markTeamContentChanged } from '../../server/src/content/content-changes';
import { seedTeam, seedVillage, seedWorker } from '../../server/test/seeds';
import { captureScreenshot } from '../browser/capture-screenshot';
import { enterAge, fillChildForm, takePhoto, typeName } from '../browser/child-actions';
import { test } from '../browser/fixtures';

const LONG_NAME = 'Nabukenya Immaculate Kyomuhendo Ssebugwawo';

async function seedVillages(server, staff) {
  const teamId = staff.team.id;
  const villages = [];
  for (const name of ['Barlonyo', 'Teobwolo', 'Akia Central']) {
    villages.push(await seedVillage(server.database, { teamId, name }));
  }
  await markTeamContentChanged(server.database, teamId);
  return villages;
}

async function seedChildren(worker, villageId) {
  const mercy = worker.buildChild();
  const child = [
    mercy,
    worker.buildChild({
      name: 'Okello Sam',
      sex: 'M',
      birthDate: '2022-11-02',
      householdId: mercy.householdId,
    }),
    worker.buildChild({ name: 'Apio Faith', birthDate: '2025-04-20', villageId }),
    worker.buildChild({
      name: 'Ayo Daniel',
      sex: 'M',
      birthDate: '2026-02-10',
      caregiverPhone: null,
    }),
    worker.buildChild({ name: LONG_NAME, villageId }),
    worker.buildChild({ name: 'Ojok Peter', sex: 'M', careExitReason: 'moved' }),
  ];
  const assessment = [
    ...[138, 141, 144, 145].map((muacMm, index) =>
      worker.buildAssessment(mercy, { muacMm, takenAt: `2026-0${index + 2}-14T09:00:00.000Z` }),
    ),
    worker.buildAssessment(mercy, { muacMm: 131 }),
    worker.buildAssessment(child[1], { muacMm: 121, takenAt: '2026-05-20T09:00:00.000Z' }),
    worker.buildAssessment(child[2], { muacMm: 112 }),
    worker.buildAssessment(child[3], {
      ageMonths: 4,
      muacMm: null,
      missingMuacReason: 'cannotMeasure',
    }),
    worker.buildAssessment(child[5]),
  ];
  await worker.client.push({ child, assessment });
  return child;
}

test('children list', async ({ phone, worker, server, staff }) => {
  const [village] = await seedVillages(server, staff);
  await phone.signIn(worker);
  await phone.tap('Children');
  await captureScreenshot(phone, 'children-empty');
  await seedChildren(worker, village.id);
  await phone.sync();
  await captureScreenshot(phone, 'children-list');
  await phone.tap('Village: All villages');
  await captureScreenshot(phone, 'children-village-filter');
  await phone.tap('Barlonyo');
  await captureScreenshot(phone, 'children-filtered');
  await phone.tap('Yellow');
  await captureScreenshot(phone, 'children-no-match');
  await phone.navigate('/children/choose');
  await captureScreenshot(phone, 'children-choose');
});

test('child profile', async ({ phone, worker, staff }) => {
  const [mercy, ...otherChildren] = await seedChildren(worker, staff.village.id);
  await phone.signIn(worker);
  for (const [index, state] of ['overdue', 'red', 'refer', 'unmeasured', 'left-care'].entries()) {
    await phone.navigate(`/children/${otherChildren[index].id}`);
    await phone.getText(otherChildren[index].name).waitFor();
    await captureScreenshot(phone, `children-profile-${state}`);
  }
  await phone.navigate(`/children/${mercy.id}`);
  await captureScreenshot(phone, 'children-profile-decline');
  await phone.getControl('Show all (5)').scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'children-profile-history');
  await phone.getControl('Stop visits').scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'children-profile-household');
  await phone.tap('Correct the result of 15 Jun 2026');
  await captureScreenshot(phone, 'children-profile-correct');
  await phone.tap('Cancel', 'Edit');
  await captureScreenshot(phone, 'children-edit');
  await phone.tap('Delete child');
  await captureScreenshot(phone, 'children-edit-delete');
});

test('add child', async ({ phone, worker, server, staff }) => {
  const capture = (name) => captureScreenshot(phone, `children-add-${name}`);
  await seedVillages(server, staff);
  await phone.signIn(worker);
  await phone.tap('Children', 'Add child');
  await capture('01-photo');
  await takePhoto(phone);
  await capture('02-photo-taken');
  await phone.tap('Next', 'Next');
  await capture('03-name-missing');
  await phone.tap('Record the name');
  await phone.page.getByRole('progressbar', { name: 'Say the name now' }).waitFor();
  // A recording ends before captureScreenshot could apply every variant.
  await phone.page.screenshot({ path: 'screenshots/light/children-add-03-recording.png' });
  await phone.getControl('Play the recording').waitFor();
  await capture('04-name-recorded');
  await phone.tap('Next', 'Girl');
  await capture('05-sex');
  await phone.tap('Next', 'Birth date');
  await capture('06-birth-date');
  await phone.tap('Guess age');
  await enterAge(phone, 20);
  await capture('07-age');
  await phone.tap('Next');
  await typeName(phone, 'Caregiver’s name', 'Auma Betty');
  await capture('08-caregiver');
  await phone.tap('Next');
  await capture('09-phone');
  await phone.tap(...'073000', 'Next');
  await capture('10-phone-invalid');
  await phone.tap('Change the number', ...'0000');
  await capture('11-phone-typed');
  await phone.tap('Next');
  await capture('12-phone-check');
  await phone.tap('Yes');
  await capture('13-language');
  await phone.tap('Next', 'Barlonyo');
  await capture('14-village');
  await phone.tap('Next', 'Does not agree');
  await capture('15-consent-refused');
  await phone.tap('Agrees');
  await capture('16-consent');
  await phone.tap('Close');
  await capture('17-discard');
  await phone.tap('Cancel', 'Save');
  await phone.getControl('Edit').waitFor();
  await capture('18-saved');
});

test('add child before the team has villages', async ({ phone, server }) => {
  const team = await seedTeam(server.database);
  await phone.signIn(await seedWorker(server.database, { teamId: team.id }));
  await phone.tap('Children', 'Add child');
  await phone.getText('No villages yet').waitFor();
  await captureScreenshot(phone, 'children-add-no-villages');
});

test('likely duplicate', async ({ phone, worker }) => {
  await worker.client.push({ child: [worker.buildChild({ name: 'Akelo Mercy' })] });
  await phone.signIn(worker);
  await phone.tap('Children');
  await fillChildForm(phone);
  await phone.tap('Save');
  await phone.getText('Already added?').waitFor();
  await captureScreenshot(phone, 'children-add-duplicate');
});
