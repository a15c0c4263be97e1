import type { CalendarDate } from './calendar-date';
import type { SeasonCalendar } from './team';

export const SEASONS = [
  'bimodal-dry',
  'bimodal-first-rains',
  'bimodal-first-harvest',
  'bimodal-second-rains',
  'bimodal-second-harvest',
  'karamoja-lean',
  'karamoja-green-harvest',
  'karamoja-main-harvest',
  'karamoja-dry',
] as const;

export type Season = (typeof SEASONS)[number];

/** Each calendar's seasons in chronological order, with months from 1 to 12. */
const CALENDARS: Record<SeasonCalendar, { season: Season; months: number[] }[]> = {
  bimodal: [
    { season: 'bimodal-dry', months: [1, 2] },
    { season: 'bimodal-first-rains', months: [3, 4, 5] },
    { season: 'bimodal-first-harvest', months: [6, 7, 8] },
    { season: 'bimodal-second-rains', months: [9, 10] },
    { season: 'bimodal-second-harvest', months: [11, 12] },
  ],
  karamoja: [
    { season: 'karamoja-lean', months: [3, 4, 5, 6] },
    { season: 'karamoja-green-harvest', months: [7, 8] },
    { season: 'karamoja-main-harvest', months: [9, 10, 11] },
    { season: 'karamoja-dry', months: [12, 1, 2] },
  ],
};

export function listSeasons(calendar: SeasonCalendar): Season[] {
  return CALENDARS[calendar].map(({ season }) => season);
}

export function getSeason(calendar: SeasonCalendar, date: CalendarDate): Season {
  const month = Number(date.slice(5, 7));
  const entry = CALENDARS[calendar].find(({ months }) => months.includes(month));
  if (!entry) throw new RangeError(`date must be YYYY-MM-DD, received ${date}`);
  return entry.season;
}

/** Returns the season of `date`, then the others in the order in which they follow it. */
export function listSeasonsFrom(calendar: SeasonCalendar, date: CalendarDate): Season[] {
  const seasons = listSeasons(calendar);
  const currentIndex = seasons.indexOf(getSeason(calendar, date));
  return [...seasons.slice(currentIndex), ...seasons.slice(0, currentIndex)];
}
