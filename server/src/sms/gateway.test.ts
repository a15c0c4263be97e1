import { afterEach, beforeEach, expect, it } from 'vitest';

import { startFakeSmsGateway } from '../../../test/sms-gateway/fake-sms-gateway';
import { createSmsGateway } from './gateway';
import { parseGatewayConfig } from './gateway-config';

const MESSAGE = {
  id: 'abc',
  phone: '+256700000001',
  text: 'Please take Akello. '.repeat(8).trim(),
};

let fakeGateway;
beforeEach(async () => {
  fakeGateway = await startFakeSmsGateway();
});
afterEach(() => fakeGateway.stop());

const sendMessage = (overrides = {}) =>
  createSmsGateway(parseGatewayConfig({ ...fakeGateway.environment, ...overrides })).send(MESSAGE);

it('sends the text unchanged, with the id in its Message-ID', async () => {
  expect(await sendMessage()).toEqual({ outcome: 'accepted' });
  expect(fakeGateway.messages).toEqual([
    { messageId: '<abc@programme.test>', phone: MESSAGE.phone, text: MESSAGE.text },
  ]);
});

it.each([
  ['refuse', 'EMESSAGE 451'],
  ['reject', 'EMESSAGE 550'],
])('reports the fault %s as refused with %s', async (fault, error) => {
  fakeGateway.queueFaults(fault);
  expect(await sendMessage()).toEqual({ outcome: 'refused', error });
});

it('reports a stall after DATA as unconfirmed', async () => {
  fakeGateway.queueFaults('stall');
  expect(await sendMessage({ SMTP_TIMEOUT_MS: '2000' })).toMatchObject({ outcome: 'unconfirmed' });
});

it('reports a wrong password as refused', async () => {
  expect(await sendMessage({ SMTP_PASSWORD: 'wrong' })).toMatchObject({ outcome: 'refused' });
});

it('sends nothing to a gateway that offers no TLS unless SMTP_SECURITY is none', async () => {
  expect(await sendMessage({ SMTP_SECURITY: '' })).toMatchObject({ outcome: 'refused' });
  expect(fakeGateway.messages).toEqual([]);
});
