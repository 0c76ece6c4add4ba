import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

import type { PrivateEvent, PrivateEventRequest } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatWallClock, parseWallClock } from '@/utils/wallClock';

export const MAX_NAME_LENGTH = 300;
const MAX_DURATION_DAYS = 30;

export const privateEventSchema = z
  .object({
    type: z.enum(['concert', 'festival']),
    acts: z.array(z.object({ name: z.string().trim() })),
    date: z.string().min(1, i18n.t('attendance.privateShow.errors.dateRequired')),
    endDate: z.string(),
    title: z.string(),
    venueName: z.string(),
    location: z.string(),
  })
  .refine(({ acts }) => acts.some((act) => act.name !== ''), {
    path: ['acts', 0, 'name'],
    message: i18n.t('attendance.privateShow.errors.artistRequired'),
  })
  .refine(({ type, date, endDate }) => type === 'concert' || endDate === '' || endDate >= date, {
    path: ['endDate'],
    message: i18n.t('attendance.privateShow.errors.endBeforeStart'),
  });

export type PrivateEventValues = z.infer<typeof privateEventSchema>;

export function buildFormValues(event: PrivateEvent | undefined): PrivateEventValues {
  const names = event?.artistNames.length ? event.artistNames : [''];
  return {
    type: event?.type ?? 'concert',
    acts: names.map((name) => ({ name })),
    date: event?.date ?? '',
    endDate: event?.endDate ?? '',
    title: event?.title ?? '',
    venueName: event?.venueName ?? '',
    location: event?.location ?? '',
  };
}

export function buildRequestBody({
  acts,
  endDate,
  ...fields
}: PrivateEventValues): PrivateEventRequest {
  return {
    ...fields,
    artistNames: acts.map((act) => act.name).filter(Boolean),
    endDate: fields.type === 'festival' && endDate !== '' ? endDate : null,
  };
}

export function getLatestEndDate(firstDate: string): string {
  return formatWallClock(addDays(parseWallClock(firstDate, 'date'), MAX_DURATION_DAYS), 'date');
}
