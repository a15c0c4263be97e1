import { queueReminders } from '../sms/queue-messages';
import { sendDueMessages, type SmsDependencies } from '../sms/send-due-messages';
import { type Job, runPeriodically } from './run-periodically';

/** The SMTP connections of one process. A stalled message then delays no other. */
const SMS_SENDER_COUNT = 4;

/** Starts the background jobs, which every server process runs. Returns the function that stops them. */
export function startJobs(dependencies: SmsDependencies): () => Promise<void> {
  const { database, clock, logger } = dependencies;
  const sendJob: Job = {
    name: 'sendDueMessages',
    intervalMs: 1_000,
    run: (signal) => sendDueMessages(dependencies, signal),
  };
  const reminderJob: Job = {
    name: 'queueReminders',
    intervalMs: 5 * 60_000,
    run: (signal) => queueReminders(database, clock.now(), signal),
  };

  const controller = new AbortController();
  const jobs = [reminderJob, ...Array<Job>(SMS_SENDER_COUNT).fill(sendJob)];
  const loops = jobs.map((job) => runPeriodically(job, logger, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
