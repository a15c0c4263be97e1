import type { Module } from '@domain/learning-content';

import type { Phone } from './phone';

/** Sets the free storage that the browser's content file store reports. */
export function setFreeByteCount({ page }: Phone, byteCount: number): Promise<void> {
  return page.evaluate((value) => localStorage.setItem('freeByteCount', value), String(byteCount));
}

/** Answers the questions from `startIndex` on, the first `wrongCount` of them wrongly. */
export async function answerQuiz(
  phone: Phone,
  { quiz }: Module,
  { startIndex = 0, wrongCount = 0 } = {},
) {
  for (const [index, { optionLabels, correctIndex }] of quiz.slice(startIndex).entries()) {
    const optionIndex = (correctIndex + (index < wrongCount ? 1 : 0)) % optionLabels.length;
    await phone.tap(optionLabels[optionIndex]!, 'Check', 'Next');
  }
}
