import type { SimulatedPhone } from './simulated-phone';
import type { SimulatedServer } from './simulated-server';

export const REQUEST_FAULT_WEIGHTS = {
  none: 24,
  requestLost: 2,
  replyLost: 3,
  duplicated: 2,
  timeout: 2,
  status503: 1,
  status413: 1,
  serverCrash: 1,
  saveInFlight: 6,
  activityBeforeCommit: 4,
  activityBeforeReply: 2,
};

export type RequestFault = keyof typeof REQUEST_FAULT_WEIGHTS;

export interface FaultContext {
  phone: SimulatedPhone;
  server: SimulatedServer;
  /** Delivers the request to the server, and may be called any number of times. */
  forward(): Promise<Response>;
  /** Has the request delivered in a later step, after the phone has given up on it. */
  deliverLater(): void;
  /** The worker saves a record on this phone. */
  saveRecord(): Promise<void>;
  /** Another phone, a supervisor or a job acts. */
  runOtherActivity(): Promise<void>;
}

const dropConnection = (): Promise<never> => Promise.reject(new Error('Network request failed'));

async function forwardWithCommitHook(
  { server, forward }: FaultContext,
  beforeCommit: () => Promise<void>,
): Promise<Response> {
  server.beforeCommit = beforeCommit;
  const reply = await forward();
  if (server.beforeCommit === beforeCommit) server.beforeCommit = null;
  return reply;
}

export const REQUEST_FAULTS: Record<RequestFault, (context: FaultContext) => Promise<Response>> = {
  none: ({ forward }) => forward(),
  requestLost: dropConnection,
  replyLost: ({ forward }) => forward().then(dropConnection),
  duplicated: ({ forward }) => forward().then(forward),
  status503: async () => new Response('', { status: 503 }),
  status413: async () => new Response('', { status: 413 }),

  /** Aborting has the effect of the client's 15 s timer, without the wait. */
  timeout({ phone, deliverLater }) {
    deliverLater();
    phone.api.abortRequests();
    return dropConnection();
  },

  async serverCrash(context) {
    await forwardWithCommitHook(context, dropConnection);
    context.server.restart();
    return dropConnection();
  },

  async saveInFlight({ forward, saveRecord }) {
    const reply = await forward();
    await saveRecord();
    return reply;
  },

  /** The other activity runs while this push has written its rows and not yet committed them. */
  async activityBeforeCommit(context) {
    let activity: Promise<void> | undefined;
    const reply = await forwardWithCommitHook(context, () => {
      activity = context.runOtherActivity();
      return context.server.waitUntilSettledOrBlocked(activity);
    });
    await activity;
    return reply;
  },

  async activityBeforeReply({ forward, runOtherActivity }) {
    const reply = await forward();
    await runOtherActivity();
    return reply;
  },
};
