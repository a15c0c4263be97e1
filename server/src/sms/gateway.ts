import { createTransport } from 'nodemailer';

import { buildGatewayAddress, type GatewayConfig } from './gateway-config';

export interface OutgoingSms {
  /** The outbox row's id. Every attempt carries it as the local part of the Message-ID. */
  id: string;
  phone: string;
  text: string;
}

/** After `refused` the message was certainly not sent. After `unconfirmed` it may have been. */
export type SendResult =
  { outcome: 'accepted' } | { outcome: 'refused' | 'unconfirmed'; error: string };

export interface SmsGateway {
  send(message: OutgoingSms): Promise<SendResult>;
}

interface SmtpError extends Error {
  code?: string;
  responseCode?: number;
}

/** A gateway's reply may repeat the caregiver's number, so only its codes are kept. */
function describeReply({ code, responseCode }: SmtpError): string {
  return [code, responseCode].filter(Boolean).join(' ');
}

/** With a null `config` every send is refused, so that no worker believes that an SMS went. */
export function createSmsGateway(config: GatewayConfig | null): SmsGateway {
  if (!config) return { send: async () => ({ outcome: 'refused', error: 'SMTP_HOST is not set' }) };

  const transport = createTransport({
    host: config.host,
    port: config.port,
    secure: config.security === 'tls',
    requireTLS: config.security === 'starttls',
    ignoreTLS: config.security === 'none',
    auth: config.credentials,
    dnsTimeout: config.timeoutMs,
    connectionTimeout: config.timeoutMs,
    greetingTimeout: config.timeoutMs,
    socketTimeout: config.timeoutMs,
  });
  const senderDomain = config.fromAddress.split('@')[1];

  return {
    async send({ id, phone, text }) {
      // nodemailer reports a timeout alike before and after DATA. Verifying first keeps an outage
      // from counting as an attempt that may have sent.
      try {
        await transport.verify();
      } catch (error) {
        return { outcome: 'refused', error: (error as SmtpError).message };
      }

      try {
        await transport.sendMail({
          messageId: `<${id}@${senderDomain}>`,
          from: config.fromAddress,
          to: buildGatewayAddress(config.addressTemplate, phone),
          text,
        });
        return { outcome: 'accepted' };
      } catch (error) {
        const outcome = (error as SmtpError).responseCode ? 'refused' : 'unconfirmed';
        return { outcome, error: describeReply(error as SmtpError) };
      }
    },
  };
}
