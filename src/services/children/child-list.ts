import { type DisplayStatus, getDisplayStatus } from '@domain/assessment-result';

import { normalizeSearchText, splitSearchWords } from './search-text';
import type { ChildOverview } from '../database/child-repository';

/** `none` is a child who has no assessment. */
export type ChildStatus = DisplayStatus | 'none';

export interface ChildListItem {
  child: ChildOverview['child'];
  /** Null for a child who has left care. */
  status: ChildStatus | null;
  /** The child's name after a space, in lower case and without accents. */
  nameText: string;
  /** `nameText` and then the caregiver's name. */
  searchText: string;
}

export interface ChildFilter {
  query: string;
  villageId: string | null;
  status: ChildStatus | null;
}

export const EMPTY_FILTER: ChildFilter = { query: '', villageId: null, status: null };

export function getChildStatus(latestResult?: ChildOverview['latestResult']): ChildStatus {
  return latestResult ? getDisplayStatus(latestResult) : 'none';
}

function compareItems(first: ChildListItem, second: ChildListItem): number {
  const careOrder = Number(first.status === null) - Number(second.status === null);
  if (careOrder !== 0) return careOrder;
  // The id keeps the positions of equal names fixed, for a worker who finds a child by position.
  if (first.searchText === second.searchText) return first.child.id < second.child.id ? -1 : 1;
  return first.searchText < second.searchText ? -1 : 1;
}

/** Orders by name, with the children who have left care last. */
export function buildChildList(overviews: ChildOverview[]): ChildListItem[] {
  return overviews
    .map(({ child, latestResult }) => {
      const nameText = ` ${normalizeSearchText(child.name)}`;
      return {
        child,
        status: child.careExitReason === null ? getChildStatus(latestResult) : null,
        nameText,
        searchText: `${nameText} ${normalizeSearchText(child.caregiverName)}`,
      };
    })
    .sort(compareItems);
}

function includesAll(text: string, parts: string[]): boolean {
  return parts.every((part) => text.includes(part));
}

/** A child whose own names begin with the query precedes one that matches elsewhere or by caregiver. */
export function filterChildList(items: ChildListItem[], filter: ChildFilter): ChildListItem[] {
  const queryWords = splitSearchWords(filter.query);
  const wordPrefixes = queryWords.map((word) => ` ${word}`);
  const nameMatches: ChildListItem[] = [];
  const otherMatches: ChildListItem[] = [];
  for (const item of items) {
    if (filter.status !== null && item.status !== filter.status) continue;
    if (filter.villageId !== null && item.child.villageId !== filter.villageId) continue;
    if (!includesAll(item.searchText, queryWords)) continue;
    (includesAll(item.nameText, wordPrefixes) ? nameMatches : otherMatches).push(item);
  }
  return nameMatches.concat(otherMatches);
}
