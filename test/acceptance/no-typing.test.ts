import { expect } from 'vitest';

import { registerChild } from '../browser/child-actions';
import { test } from '../browser/fixtures';

test('a worker registers, finds, assesses and refers a child with no text typed', async ({
  phone,
  worker,
  smsGateway,
}) => {
  await phone.signIn(worker);
  await phone.tap('Children');
  await registerChild(phone, { name: null, phoneDigits: '0730000000' });
  await phone.tap('Back', 'Back');

  await phone.tap('Measure', 'Not measured', /^Girl, 20 months/);
  await phone.tap('No', 'None of these', 'Type the number', ...'112', 'Next', 'Save');
  await phone.tap('Refer', 'Save referral');

  await expect
    .poll(() => smsGateway.messages)
    .toEqual([expect.objectContaining({ text: expect.stringMatching(/your child/i) })]);
});
