import type { HealthCentre, Team, Village, Worker } from '@domain/team';

// Every person and place here is fictional. Fixed ids let a second start find the same team.
const buildId = (index: number): string =>
  `de000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const DEMO_TEAM: Team = {
  id: buildId(1),
  name: 'Demo team',
  country: 'UG',
  timeZone: 'Africa/Kampala',
  seasonCalendar: 'bimodal',
};

export const DEMO_VILLAGES: Village[] = [
  { name: 'Labora', lat: 2.72, lng: 32.36 },
  { name: 'Ongako', lat: 2.7, lng: 32.24 },
  { name: 'Pawel', lat: 2.83, lng: 32.27 },
].map((village, index) => ({ ...village, id: buildId(10 + index), teamId: DEMO_TEAM.id }));

export const DEMO_CENTRES: HealthCentre[] = [
  {
    id: buildId(20),
    name: 'Riverside Health Centre III',
    lat: 2.73,
    lng: 32.33,
    services: ['outpatientCare', 'supplementaryFeeding'],
    phone: '+256700000020',
  },
  {
    id: buildId(21),
    name: 'Hilltop District Hospital',
    lat: 2.78,
    lng: 32.29,
    services: ['inpatientCare', 'outpatientCare'],
    phone: '+256700000021',
  },
  {
    id: buildId(22),
    name: 'Market Health Centre II',
    lat: 2.69,
    lng: 32.25,
    services: null,
    phone: null,
  },
];

function buildWorker(index: number, name: string, role: Worker['role']): Worker {
  return {
    id: buildId(30 + index),
    teamId: DEMO_TEAM.id,
    name,
    role,
    supervisorId: role === 'worker' ? buildId(30) : null,
    phone: `+25670000003${index}`,
    language: 'en',
    villageIds: [],
    createdAt: '2026-01-05T09:00:00.000Z',
  };
}

export const DEMO_ACCOUNTS = [
  {
    worker: buildWorker(0, 'Okello David', 'supervisor'),
    childCount: 0,
    description: 'Supervisor',
  },
  {
    worker: buildWorker(1, 'Nakato Grace', 'worker'),
    childCount: 10,
    description: 'Worker with history',
  },
  {
    worker: buildWorker(2, 'Opio Samuel', 'worker'),
    childCount: 3,
    description: 'Worker with a few children',
  },
  { worker: buildWorker(3, 'Aber Joyce', 'worker'), childCount: 0, description: 'New worker' },
];
