import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Referral } from '../../domain/records';
import { revokeSessions } from '../../server/src/auth/sessions';
import { moveChildren } from '../../server/src/team/move-children';
import type { Backup } from './database-backup';
import { findDisagreements, findLostRecords, findSkippedRecords } from './invariants';
import { type HeldRecord, Ledger } from './ledger';
import { MessageLedger } from './message-ledger';
import { REQUEST_FAULT_WEIGHTS, REQUEST_FAULTS } from './request-faults';
import { SeededRandom } from './seeded-random';
import { SimulatedPhone } from './simulated-phone';
import type { SimulatedServer } from './simulated-server';
import { performWorkerAction, WORKER_ACTION_WEIGHTS, type WorkerAction } from './worker-actions';

const YEAR_MS = 365 * millisecondsInDay;
const STEP_COUNT = 60;
const MAX_SETTLING_ROUND_COUNT = 4;
const STEP_WEIGHTS = {
  save: 40,
  sync: 32,
  reassign: 6,
  sendMessages: 5,
  deliverLateRequest: 4,
  setClock: 4,
  scheduleKill: 5,
  revokeSessions: 1,
  restartServer: 1,
  backUp: 2,
  restore: 1,
  loseSending: 1,
};
const CLOCK_ERRORS_MS = [
  0,
  ...[3 * millisecondsInHour, 40 * millisecondsInDay, 9 * YEAR_MS].flatMap((errorMs) => [
    errorMs,
    -errorMs,
  ]),
  -56 * YEAR_MS,
];

function selectReferrals(entries: HeldRecord[]): Referral[] {
  return entries.flatMap(({ entity, record }) => (entity === 'referral' ? record : []));
}

/** One actor proceeds at a time and every choice is drawn from `seed`, so a run can be replayed. */
export class SimulationRun {
  /** What happened, in order. The first word of each line is the kind of event. */
  readonly trace: string[] = [];

  private readonly random: SeededRandom;
  private readonly ledger = new Ledger();
  private readonly messages = new MessageLedger();
  private readonly phones: SimulatedPhone[] = [];
  private lateRequests: (() => Promise<Response>)[] = [];
  private backup!: Backup;

  constructor(
    private readonly server: SimulatedServer,
    seed: number,
  ) {
    this.random = new SeededRandom(seed);
  }

  /** Returns a description of each broken invariant. */
  async findFaults(): Promise<string[]> {
    await this.setUp();
    try {
      for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
        this.server.clock.advance({ seconds: this.random.pickItem([1, 20, 600, 14_400]) });
        const stepPhone = this.random.pickItem(this.phones)!;
        const step = this.random.pickWeighted(STEP_WEIGHTS);
        await this.runStep(step, stepPhone);
        if (step !== 'sync') continue;
        for (const phone of this.phones) {
          const faults = await findSkippedRecords(phone, this.server);
          if (faults.length > 0) return faults;
        }
      }
      return await this.settle();
    } finally {
      for (const phone of this.phones) await phone.dispose();
    }
  }

  private async setUp(): Promise<void> {
    await this.server.reset();
    for (const [workerIndex, worker] of this.server.fixture.workers.entries()) {
      const hasTwoPhones = workerIndex === 0 || this.random.getBoolean(0.25);
      for (const suffix of hasTwoPhones ? ['a', 'b'] : ['a']) {
        const name = `phone-${workerIndex}${suffix}`;
        const phone = new SimulatedPhone(name, worker, this.server, this.random, (referralId) =>
          this.messages.recordUpload(name, referralId),
        );
        if (this.random.getBoolean(0.2))
          phone.clockErrorMs = this.random.pickItem(CLOCK_ERRORS_MS)!;
        await phone.signIn();
        this.phones.push(phone);
      }
    }
    this.backup = await this.server.createBackup();
  }

  private async runStep(step: keyof typeof STEP_WEIGHTS, phone: SimulatedPhone): Promise<void> {
    const { random, server } = this;
    if (step === 'save') return this.saveRecord(phone);
    if (step === 'sync') return this.syncWithFaults(phone);
    if (step === 'reassign') return this.reassignChild(phone);
    if (step === 'sendMessages') return this.sendMessages();
    if (step === 'loseSending') return this.loseSending(phone);

    this.trace.push(`${step} ${phone.name}`);
    if (step === 'deliverLateRequest') await this.deliverLateRequest();
    else if (step === 'setClock') phone.clockErrorMs = random.pickItem(CLOCK_ERRORS_MS)!;
    else if (step === 'scheduleKill') phone.statementsUntilKill = random.getInteger(1, 50);
    else if (step === 'revokeSessions') await revokeSessions(server.database, phone.worker.id);
    else if (step === 'restartServer') server.restart();
    else if (step === 'backUp') this.backup = await server.createBackup();
    else await this.restoreBackup();
  }

  private async saveRecord(
    phone: SimulatedPhone,
    action: WorkerAction = this.random.pickWeighted(WORKER_ACTION_WEIGHTS),
  ): Promise<void> {
    const { random, server, ledger } = this;
    server.clock.advance({ seconds: 1 });
    try {
      const saveIndex = this.trace.length;
      const saved = await performWorkerAction(action, { phone, server, random, saveIndex });
      if (!saved) return;
      const { entity, record } = saved.entry;
      ledger.recordSave(saved.entry, saved.base, server.clock.now());
      const times = `at ${server.clock.now().toISOString()} stamped ${record.updatedAt}`;
      this.trace.push(`save ${phone.name} ${action} ${entity} ${record.id} ${times}`);
    } catch (error) {
      if (!phone.isKilled) throw error;
      if (!phone.isSyncing) await this.relaunch(phone);
    }
  }

  private async relaunch(phone: SimulatedPhone): Promise<void> {
    this.trace.push(`killed ${phone.name}`);
    await phone.launch();
  }

  private async syncWithFaults(phone: SimulatedPhone): Promise<void> {
    const isNested = this.phones.some(({ isSyncing }) => isSyncing);
    phone.transport.interceptor = (request, forward) => {
      const fault = phone.isKilled
        ? 'requestLost'
        : this.random.pickWeighted(REQUEST_FAULT_WEIGHTS);
      this.trace.push(`${fault} ${phone.name} ${request.method} ${new URL(request.url).pathname}`);
      if (isNested && fault.startsWith('activity')) return forward();
      return REQUEST_FAULTS[fault]({
        phone,
        forward,
        server: this.server,
        deliverLater: () => this.lateRequests.push(forward),
        saveRecord: () => this.saveRecord(phone),
        runOtherActivity: () => this.runOtherActivity(phone),
      });
    };
    phone.isSyncing = true;
    await (this.random.getBoolean() ? phone.engine.syncNow() : phone.engine.requestSync());
    phone.isSyncing = false;
    phone.transport.interceptor = null;

    const { failure, needsSignIn } = phone.engine.getStatus();
    if (phone.isKilled) return this.relaunch(phone);
    if (failure === 'device') throw new Error(`The sync engine of ${phone.name} threw`);
    await this.recordSyncOutcome(phone);
    if (needsSignIn) this.trace.push(`status401 ${phone.name}`);
    if (needsSignIn && this.random.getBoolean()) await phone.signIn();
  }

  private async recordSyncOutcome(phone: SimulatedPhone): Promise<void> {
    const isComplete =
      !phone.engine.getStatus().failure && (await phone.countUnsyncedItems()) === 0;
    if (isComplete) this.messages.recordCompleteSync(phone.name);
  }

  /** Mostly the same worker's other phone, whose cursor is the one that a race can mislead. */
  private async runOtherActivity(phone: SimulatedPhone): Promise<void> {
    const activity = this.random.pickWeighted({ sync: 4, reassign: 1, sendMessages: 1 });
    if (activity === 'reassign') return this.reassignChild(phone);
    if (activity === 'sendMessages') return this.sendMessages();
    const others = this.phones.filter((other) => other !== phone);
    const other = others.find(({ worker }) => worker === phone.worker);
    await this.syncWithFaults(other ?? this.random.pickItem(others)!);
  }

  private async reassignChild({ worker }: SimulatedPhone): Promise<void> {
    const { database, fixture } = this.server;
    const { rows } = await database.$client.query(
      'select id from children where owner_id = $1 order by id',
      [worker.id],
    );
    const childId = this.random.pickItem(rows)?.id;
    if (!childId) return;
    const target = this.random.pickItem(fixture.workers.filter((other) => other !== worker))!;
    this.trace.push(`reassign child ${childId} to worker ${fixture.workers.indexOf(target)}`);
    const move = { fromWorkerId: worker.id, toWorkerId: target.id, childIds: [childId] };
    await moveChildren(database, move);
  }

  private async sendMessages(): Promise<void> {
    const messages = await this.server.sendMessages();
    messages.forEach((message) => this.messages.recordMessage(message, this.server.clock.now()));
    const lines = messages.map(({ referralId, kind }) => `sms ${referralId} ${kind}`);
    this.trace.push(...lines.sort());
  }

  private async deliverLateRequest(): Promise<void> {
    const forward = this.lateRequests.shift();
    if (!forward) return;
    this.ledger.recordLateArrival();
    await forward();
  }

  private async restoreBackup(): Promise<void> {
    this.lateRequests = [];
    await this.server.restore(this.backup);
    const restored = await this.server.listRecords();
    const copies = await Promise.all(this.phones.map((phone) => phone.listRecords()));
    this.ledger.recordRestore([...restored, ...copies.flat()]);
    this.messages.recordRestore(
      selectReferrals(restored),
      new Map(this.phones.map(({ name }, index) => [name, selectReferrals(copies[index]!)])),
      this.server.clock.now(),
    );
  }

  /** Restores a backup taken just before an SMS went, an order that random steps seldom produce. */
  private async loseSending(phone: SimulatedPhone): Promise<void> {
    const { random, server } = this;
    await phone.signIn();
    await phone.engine.syncNow();
    // Without a child or an assessment to refer, the action saves that instead.
    const firstIndex = this.ledger.versions.length;
    while (
      !this.ledger.versions.slice(firstIndex).some(({ entry }) => entry.entity === 'referral')
    ) {
      await this.saveRecord(phone, 'refer');
    }
    await phone.engine.syncNow();
    this.trace.push(`backUp ${phone.name}`);
    this.backup = await server.createBackup();
    // After two days the referral is missed, and the message is its reminder.
    if (random.getBoolean()) server.clock.advance({ days: 2 });
    await this.sendMessages();
    await this.syncWithFaults(phone);
    this.trace.push(`restore ${phone.name}`);
    await this.restoreBackup();
    await this.sendMessages();
    if (random.getBoolean(0.25)) return;
    await this.syncWithFaults(phone);
    await this.sendMessages();
  }

  /** Stops the faults, and syncs until the invariants hold or the rounds run out. */
  private async settle(): Promise<string[]> {
    while (this.lateRequests.length > 0) await this.deliverLateRequest();
    for (const phone of this.phones) await phone.signIn();
    let faults: string[] = [];
    for (let roundIndex = 0; roundIndex < MAX_SETTLING_ROUND_COUNT; roundIndex++) {
      for (const phone of this.phones) {
        await phone.engine.syncNow();
        await this.recordSyncOutcome(phone);
      }
      await this.sendMessages();
      if (roundIndex === 0) continue;
      const serverRecords = await this.server.listRecords();
      faults = [...findLostRecords(this.ledger, serverRecords), ...this.messages.faults];
      for (const phone of this.phones)
        faults.push(...(await findDisagreements(phone, serverRecords)));
      if (faults.length === 0) break;
    }
    return faults;
  }
}
