import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { BUILT_IN_SMS_TEMPLATES, smsTemplatesSchema } from './message-templates';
import { renderMessage } from './render-message';

const { en, sw } = BUILT_IN_SMS_TEMPLATES;
const FIELDS = {
  kind: 'referral',
  urgency: 'routine',
  childName: 'Akello Mercy',
  centreName: 'Bobi HC III',
  dueDate: '2026-06-22',
  visitDate: '2026-06-29',
} as const;

describe('renderMessage', () => {
  it('states the first name, the centre and both dates', () => {
    expect(renderMessage(en, FIELDS)).toBe(
      'Please take Akello to Bobi HC III by 22/06. Your health worker will visit you on 29/06.',
    );
  });

  it('words the reminder for a caregiver who may have gone already', () => {
    expect(renderMessage(en, { ...FIELDS, kind: 'reminder' })).toMatch(/^If you have not gone yet/);
  });

  it.each([
    ['Zoé Adèle', 'Zoe'],
    ['Zoe\u0301', 'Zoe'],
    ['Aŋom', 'Angom'],
    ['Ng’ang’a', "Ng'ang'a"],
    ['👶🏿 Akello❤️', 'Akello'],
    ['Akello\r\nBcc: other@example.org', 'Akello'],
    ['{centre}', 'centre'],
    ['👶🏿', 'your child'],
    ['', 'your child'],
  ])('writes the name %j as %j', (childName, expectedName) => {
    expect(renderMessage(en, { ...FIELDS, childName })).toContain(`take ${expectedName} to Bobi`);
  });

  it('names no centre when the referral has none', () => {
    expect(renderMessage(sw, { ...FIELDS, childName: '', centreName: null })).toContain(
      'mpeleke mtoto wako kituo cha afya ifikapo',
    );
  });

  it('gives one ASCII segment with its date for any names', () => {
    const name = fc.oneof(
      fc.fullUnicodeString({ maxLength: 200, size: 'max' }),
      fc.string({ maxLength: 200, size: 'max' }),
    );
    const fields = fc.record({
      childName: name,
      centreName: name,
      kind: fc.constantFrom('referral' as const, 'reminder' as const),
      urgency: fc.constantFrom('urgent' as const, 'routine' as const),
    });
    fc.assert(
      fc.property(fc.constantFrom(en, sw), fields, (templates, overrides) => {
        const text = renderMessage(templates, { ...FIELDS, ...overrides });
        expect(text).toMatch(/^[ -Z_a-z]{1,160}$/);
        expect(text).toContain('22/06');
      }),
    );
  });
});

describe('smsTemplatesSchema', () => {
  it.each(Object.entries(BUILT_IN_SMS_TEMPLATES))(
    'accepts the %s templates',
    (_code, templates) => {
      expect(smsTemplatesSchema.safeParse(templates).error).toBeUndefined();
    },
  );

  it.each([
    ['a missing placeholder', 'Take {child} to {centre}.', 'Use each of'],
    ['an unknown placeholder', '{child} {centre} {dueDate} {status}', 'Use each of'],
    ['a letter outside ASCII', 'Ŋŋ {child} {centre} {dueDate}', 'unaccented'],
    ['too much text', `{child} {centre} {dueDate} ${'a'.repeat(120)}`, 'Shorten'],
  ])('rejects %s', (_description, reminder, expectedMessage) => {
    expect(smsTemplatesSchema.safeParse({ ...en, reminder }).error?.message).toContain(
      expectedMessage,
    );
  });
});
