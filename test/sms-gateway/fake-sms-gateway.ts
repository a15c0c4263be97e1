import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface RecordedSms {
  /** The mail's Message-ID header, which a delivery report repeats. */
  messageId: string;
  /** In E.164 format. */
  phone: string;
  text: string;
}

/**
 * `refuse` answers 451 and `reject` 550; neither records the message. `stall` never answers and
 * records nothing. `stallAfterAccept` records the message and never answers.
 */
export type GatewayFault = 'refuse' | 'reject' | 'stall' | 'stallAfterAccept';

export interface FakeSmsGateway {
  /** The environment variables that connect a Kula server to this gateway. */
  environment: Record<string, string>;
  messages: RecordedSms[];
  /** The queued faults that no message has met yet. */
  pendingFaults: GatewayFault[];
  /** Applies one fault to each of the next messages, in order. */
  queueFaults(...faults: GatewayFault[]): void;
  /** Posts a delivery report for `message` to the server at `apiUrl`. */
  reportDelivery(apiUrl: string, message: RecordedSms, status?: string): Promise<Response>;
  /** Reports each later message as delivered, `delayMs` after accepting it. */
  enableDeliveryReports(apiUrl: string, delayMs?: number): void;
  stop(): Promise<void>;
}

const HOST = '127.0.0.1';
const USERNAME = 'kula';
const REFUSAL_CODES = { refuse: 451, reject: 550 };

/** Starts a real SMTP server, on a free loopback port, that records messages instead of sending. */
export async function startFakeSmsGateway(
  onMessage?: (message: RecordedSms) => void,
): Promise<FakeSmsGateway> {
  const password = randomBytes(16).toString('hex');
  const reportSecret = randomBytes(32).toString('hex');
  const messages: RecordedSms[] = [];
  const faults: GatewayFault[] = [];
  const reportTimers: NodeJS.Timeout[] = [];
  let scheduleReport: ((message: RecordedSms) => void) | undefined;

  async function recordMessage(rawMail: Buffer, recipient: string): Promise<void> {
    const { messageId = '', text = '' } = await PostalMime.parse(rawMail);
    const message = { messageId, phone: `+${recipient.split('@')[0]}`, text: text.trimEnd() };
    messages.push(message);
    onMessage?.(message);
    scheduleReport?.(message);
  }

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth(credentials, _session, callback) {
      const isValid = credentials.username === USERNAME && credentials.password === password;
      callback(isValid ? null : new Error('Invalid credentials'), { user: USERNAME });
    },
    async onData(stream, session, callback) {
      const rawMail = await buffer(stream);
      const fault = faults.shift();
      if (fault === 'stall') return;
      if (fault === 'refuse' || fault === 'reject') {
        return callback(
          Object.assign(new Error('Refused'), { responseCode: REFUSAL_CODES[fault] }),
        );
      }
      for (const { address } of session.envelope.rcptTo) await recordMessage(rawMail, address);
      if (fault !== 'stallAfterAccept') callback();
    },
  });
  // A client that times out or is killed resets its connection.
  server.on('error', (error) => console.warn(`Fake SMS gateway: ${error.message}`));
  const listener = server.listen(0, HOST);
  await once(listener, 'listening');

  const reportDelivery: FakeSmsGateway['reportDelivery'] = (
    apiUrl,
    message,
    status = 'delivered',
  ) =>
    fetch(`${apiUrl}/sms/delivery-reports`, {
      method: 'POST',
      headers: { authorization: `Bearer ${reportSecret}`, 'content-type': 'application/json' },
      body: JSON.stringify({ messageId: message.messageId, status }),
    });

  return {
    environment: {
      SMTP_HOST: HOST,
      SMTP_PORT: String((listener.address() as AddressInfo).port),
      SMTP_SECURITY: 'none',
      SMTP_USER: USERNAME,
      SMTP_PASSWORD: password,
      SMS_FROM_ADDRESS: 'kula@programme.test',
      SMS_ADDRESS_TEMPLATE: '{digits}@sms.test',
      SMS_REPORT_SECRET: reportSecret,
    },
    messages,
    pendingFaults: faults,
    queueFaults: (...newFaults) => faults.push(...newFaults),
    reportDelivery,
    enableDeliveryReports(apiUrl, delayMs = 2_000) {
      scheduleReport = (message) => {
        const sendReport = () => reportDelivery(apiUrl, message).catch(console.warn);
        reportTimers.push(setTimeout(sendReport, delayMs));
      };
    },
    stop() {
      reportTimers.forEach(clearTimeout);
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
