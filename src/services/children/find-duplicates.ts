import { distance } from 'fastest-levenshtein';

import { countDaysBetween } from '@domain/calendar-date';

import { splitSearchWords } from './search-text';
import type { ChildOverview } from '../database/child-repository';

export type ComparedChild = ChildOverview['child'];

/** The largest difference between two birth dates of one child, in days. */
const BIRTH_DATE_TOLERANCE_DAYS = { exact: 31, estimated: 92 };

/** One edit is tolerated per this many letters. */
const LETTERS_PER_EDIT = 4;

function areWordsSimilar(first: string, second: string): boolean {
  return distance(first, second) <= Math.max(first.length, second.length) / LETTERS_PER_EDIT;
}

/** True when each word of the shorter name resembles a word of the longer one, in any order. */
function areNamesSimilar(first: string, second: string): boolean {
  const [firstWords, secondWords] = [splitSearchWords(first), splitSearchWords(second)];
  const [fewerWords, moreWords] =
    firstWords.length <= secondWords.length ? [firstWords, secondWords] : [secondWords, firstWords];
  return (
    areWordsSimilar(firstWords.join(''), secondWords.join('')) ||
    fewerWords.every((word) => moreWords.some((otherWord) => areWordsSimilar(word, otherWord)))
  );
}

function haveDifferentPhones(first: ComparedChild, second: ComparedChild): boolean {
  if (first.caregiverPhone === null || second.caregiverPhone === null) return false;
  return first.caregiverPhone !== second.caregiverPhone;
}

function countBirthDateGapDays(first: ComparedChild, second: ComparedChild): number {
  return Math.abs(countDaysBetween(first.birthDate, second.birthDate));
}

function isLikelySameChild(first: ComparedChild, second: ComparedChild): boolean {
  if (first.villageId !== second.villageId || first.sex !== second.sex) return false;
  const precision = first.ageEstimated || second.ageEstimated ? 'estimated' : 'exact';
  if (countBirthDateGapDays(first, second) > BIRTH_DATE_TOLERANCE_DAYS[precision]) return false;
  // Recorded names cannot be compared, so only a different phone number rules a match out.
  if (first.name === '' || second.name === '') return !haveDifferentPhones(first, second);
  return areNamesSimilar(first.name, second.name);
}

/** Returns the children that `candidate` may already be registered as, nearest in age first. */
export function findLikelyDuplicates(
  candidate: ComparedChild,
  children: ComparedChild[],
): ComparedChild[] {
  return children
    .filter((child) => child.id !== candidate.id && isLikelySameChild(candidate, child))
    .sort(
      (first, second) =>
        countBirthDateGapDays(candidate, first) - countBirthDateGapDays(candidate, second),
    );
}
