import * as z from 'zod';

import {
  e164PhoneSchema,
  idSchema,
  languageCodeSchema,
  nameSchema,
  timestampSchema,
} from './fields';

export const WORKER_ROLES = ['worker', 'supervisor'] as const;
export const SEASON_CALENDARS = ['bimodal', 'karamoja'] as const;
export const CENTRE_SERVICES = ['inpatientCare', 'outpatientCare', 'supplementaryFeeding'] as const;

export const SIGN_IN_CODE_LENGTH = 12;
export const MAX_STORED_WORKER_COUNT = 20;

export type SeasonCalendar = (typeof SEASON_CALENDARS)[number];
export type CentreService = (typeof CENTRE_SERVICES)[number];

/** Both are null when the position is unknown. */
const coordinateFields = {
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
};

export const teamSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    /** ISO 3166-1 alpha-2; the default region of phone numbers. */
    country: z.string().length(2),
    /** An IANA name, such as `Africa/Kampala`. */
    timeZone: z.string(),
    seasonCalendar: z.enum(SEASON_CALENDARS),
  })
  .meta({ id: 'Team' });

export const workerSchema = z
  .object({
    id: idSchema,
    teamId: idSchema,
    name: z.string(),
    role: z.enum(WORKER_ROLES),
    supervisorId: idSchema.nullable(),
    phone: e164PhoneSchema.nullable(),
    language: languageCodeSchema,
    /** Empty when the worker serves every village of the team. */
    villageIds: z.array(idSchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Worker' });

/** A worker whose database is on a phone, as that phone reports them at sign-in. */
export const storedWorkerSchema = workerSchema
  .omit({ supervisorId: true })
  .extend({ name: nameSchema })
  .meta({ id: 'StoredWorker' });

export const villageSchema = z
  .object({ id: idSchema, teamId: idSchema, name: z.string(), ...coordinateFields })
  .meta({ id: 'Village' });

export const healthCentreSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ...coordinateFields,
    /** Null when the services are unknown. */
    services: z.array(z.enum(CENTRE_SERVICES)).nullable(),
    phone: e164PhoneSchema.nullable(),
  })
  .meta({ id: 'HealthCentre' });

export type Team = z.infer<typeof teamSchema>;
export type Worker = z.infer<typeof workerSchema>;
export type StoredWorker = z.infer<typeof storedWorkerSchema>;
export type Village = z.infer<typeof villageSchema>;
export type HealthCentre = z.infer<typeof healthCentreSchema>;
