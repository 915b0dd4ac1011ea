import { addDays, format, parse } from 'date-fns';
import { z } from 'zod';

import { createTextSchema, type TextLimits } from '@domain/text';

import type { SessionCreation, TeamSession } from '../api/generated';
import type { Clock } from '../gateways';

export const TEAM_NAME_LIMITS: TextLimits = { min: 3, max: 40 };
export const ANNOUNCEMENT_LIMITS: TextLimits = { min: 1, max: 1000 };
export const SESSION_TITLE_LIMITS: TextLimits = { min: 1, max: 80 };
export const LOCATION_LIMITS: TextLimits = { min: 0, max: 80 };
export const JOIN_CODE_LENGTH = 6;
export const MAX_MEMBER_COUNT = 40;
export const MAX_OCCURRENCE_COUNT = 52;

export const DATE_FORMAT = 'yyyy-MM-dd';
const TIME_FORMAT = 'HH:mm';

export const teamFormSchema = z.object({ name: createTextSchema(TEAM_NAME_LIMITS) });
export const announcementFormSchema = z.object({ body: createTextSchema(ANNOUNCEMENT_LIMITS) });

const sessionFieldsSchema = z.object({
  title: createTextSchema(SESSION_TITLE_LIMITS),
  location: createTextSchema(LOCATION_LIMITS),
  /** `date` and `time` are wall-clock values in the phone's time zone. */
  date: z.iso.date(),
  time: z.iso.time({ precision: -1 }),
  occurrenceCount: z.int().min(1).max(MAX_OCCURRENCE_COUNT),
  playerLimit: z.int().min(1).max(MAX_MEMBER_COUNT).nullable(),
});

export type TeamForm = z.infer<typeof teamFormSchema>;
export type SessionForm = z.infer<typeof sessionFieldsSchema>;

/** Unfinished input has the types of its form, without the text rules. */
export const draftSchemas = {
  team: z.object({ id: z.string(), values: z.object({ name: z.string() }) }),
  announcement: z.object({ id: z.string(), values: z.object({ body: z.string() }) }),
  session: z.object({
    id: z.string(),
    values: sessionFieldsSchema.extend({ title: z.string(), location: z.string() }),
  }),
};

export function parseStart({ date, time }: Pick<SessionForm, 'date' | 'time'>): Date {
  return parse(`${date} ${time}`, `${DATE_FORMAT} ${TIME_FORMAT}`, 0);
}

/** The issue messages on `time` are `inPast` and `skipped` (by a daylight-saving change). */
export function createSessionFormSchema(clock: Clock): z.ZodType<SessionForm, SessionForm> {
  return sessionFieldsSchema
    .refine(form => parseStart(form).getTime() > clock.now(), { path: ['time'], error: 'inPast' })
    .refine(form => format(parseStart(form), TIME_FORMAT) === form.time, {
      path: ['time'],
      error: 'skipped',
    });
}

/** A single session tomorrow evening. */
export function createEmptySessionForm(nowMs: number): SessionForm {
  const date = format(addDays(nowMs, 1), DATE_FORMAT);
  return { title: '', location: '', date, time: '19:00', occurrenceCount: 1, playerLimit: null };
}

export function toSessionForm(session: TeamSession): SessionForm {
  return {
    title: session.title,
    location: session.location ?? '',
    date: format(session.startsAt, DATE_FORMAT),
    time: format(session.startsAt, TIME_FORMAT),
    occurrenceCount: 1,
    playerLimit: session.playerLimit,
  };
}

export type SessionFields = Omit<SessionCreation, 'id' | 'occurrenceCount'>;

export function toSessionFields(form: SessionForm, timeZone: string): SessionFields {
  return {
    title: form.title,
    location: form.location || null,
    startsAt: parseStart(form).toISOString(),
    timeZone,
    playerLimit: form.playerLimit,
  };
}
