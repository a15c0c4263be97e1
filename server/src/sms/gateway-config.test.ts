import { expect, it } from 'vitest';

import { buildGatewayAddress, parseGatewayConfig } from './gateway-config';

const ENVIRONMENT = {
  SMTP_HOST: 'smtp.gateway.test',
  SMS_FROM_ADDRESS: 'kula@programme.test',
  SMS_ADDRESS_TEMPLATE: '{digits}@sms.test',
};

it('returns null when every gateway variable is unset or empty', () => {
  expect(parseGatewayConfig({ PORT: '3000', SMTP_HOST: '' })).toBeNull();
});

it('requires STARTTLS on port 587 by default', () => {
  expect(parseGatewayConfig(ENVIRONMENT)).toMatchObject({ security: 'starttls', port: 587 });
});

it.each([
  ['SMTP_HOST', { SMTP_HOST: '' }],
  ['SMS_ADDRESS_TEMPLATE', { SMS_ADDRESS_TEMPLATE: 'inbox@sms.test' }],
  ['SMTP_PASSWORD', { SMTP_USER: 'kula' }],
  ['SMS_REPORT_SECRET', { SMS_REPORT_SECRET: 'short' }],
])('names %s when given %j', (name, overrides) => {
  expect(() => parseGatewayConfig({ ...ENVIRONMENT, ...overrides })).toThrow(name);
});

it.each([
  ['{digits}@sms.test', '256700000001@sms.test'],
  ['{e164}.account@sms.test', '+256700000001.account@sms.test'],
])('fills the address template %s', (template, expectedAddress) => {
  expect(buildGatewayAddress(template, '+256700000001')).toBe(expectedAddress);
});
