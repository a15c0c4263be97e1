import { buildAssessment, buildChild } from '../../../test/factories/records';
import { openTestDatabase } from '../../../test/factories/worker-database';

test('a child who is moved back keeps the assessments pulled on an earlier page', async () => {
  const { children, assessments, outbox, pullStore } = await openTestDatabase();
  const child = await children.save(buildChild());
  const assessment = buildAssessment({ childId: child.id });
  await pullStore.applyPage({ cursor: '0.1', removedChildIds: [child.id] });
  const [{ id }] = await outbox.listEntries();
  await outbox.acknowledge([{ id, isSuperseded: false }]);

  await pullStore.applyPage({ cursor: '0.2', changes: { assessment: [assessment] } });
  await pullStore.applyPage({ cursor: '0.3', changes: { child: [child] } });

  expect(await assessments.listByChild(child.id)).toEqual([assessment]);
});
