import { fileURLToPath } from 'node:url';

import type { Sex } from '@domain/records';

import type { Phone } from './phone';

const PHOTO_PATH = fileURLToPath(new URL('./child-photo.jpg', import.meta.url));

export async function takePhoto(phone: Phone): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Take photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await phone.getControl('Remove photo').waitFor();
}

export async function recordName(phone: Phone): Promise<void> {
  await phone.tap('Record the name');
  await phone.getControl('Play the recording').waitFor();
}

export async function typeName(phone: Phone, label: string, name: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: label }).fill(name);
}

export async function enterAge(phone: Phone, ageMonths: number): Promise<void> {
  // The first press on a minus button sets the age to zero.
  if (ageMonths === 0) await phone.tap('One month less');
  await phone.tap(
    ...Array(Math.floor(ageMonths / 12)).fill('One year more'),
    ...Array(ageMonths % 12).fill('One month more'),
  );
}

interface ChildDetails {
  /** Null records the names of the child and the caregiver instead of typing them. */
  name?: string | null;
  sex?: Sex;
  ageMonths?: number;
  phoneDigits?: string;
  hasPhoto?: boolean;
}

/** From the children list, answers every question up to Save. The worker has one village. */
export async function fillChildForm(phone: Phone, details: ChildDetails = {}): Promise<void> {
  const { name = 'Akello Mercy', sex = 'F', ageMonths = 20, phoneDigits, hasPhoto } = details;
  await phone.tap('Add child');
  if (hasPhoto) await takePhoto(phone);
  await phone.tap('Next');
  await (name === null ? recordName(phone) : typeName(phone, 'Child’s name', name));
  await phone.tap('Next', sex === 'F' ? 'Girl' : 'Boy', 'Next');
  await enterAge(phone, ageMonths);
  await phone.tap('Next');
  await (name === null ? recordName(phone) : typeName(phone, 'Caregiver’s name', 'Auma Betty'));
  await phone.tap('Next');
  if (phoneDigits) await phone.tap(...phoneDigits, 'Next', 'Yes', 'Next');
  else await phone.tap('No phone');
  await phone.tap('Agrees');
}

/** From the children list, registers a child and ends on the profile. */
export async function registerChild(phone: Phone, details?: ChildDetails): Promise<void> {
  await fillChildForm(phone, details);
  await phone.tap('Save');
  await phone.getControl('Edit').waitFor();
}
