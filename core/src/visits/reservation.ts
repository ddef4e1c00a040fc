import { z } from 'zod';
import { idSchema, pageOf, pageQuerySchema } from '../paging';
import { SLOT_LIMITS } from './slots';

export const PARTY_LIMITS = { least: 1, most: 20 } as const;

export const daySchema = z.object({ date: z.iso.date() });

/** Whether the slot is still open depends on the time: see `slotFault`. */
export const newReservationSchema = daySchema.extend({
  spotId: idSchema,
  hour: z.number().int().min(SLOT_LIMITS.firstHour).max(SLOT_LIMITS.lastHour),
  partySize: z.number().int().min(PARTY_LIMITS.least).max(PARTY_LIMITS.most),
});

export const reservationSchema = z.object({
  id: z.string(),
  ...newReservationSchema.shape,
  status: z.enum(['active', 'cancelled']),
  createdAt: z.string(),
});

export const reservationQuerySchema = pageQuerySchema.extend({
  /** `visit`: from today on, soonest first, and then the past ones, latest first. */
  order: z.enum(['newest', 'visit']).default('newest'),
});

export const reservationPageSchema = pageOf(reservationSchema);

export const daySlotsSchema = daySchema.extend({
  /** Every hour of the day, with the people who have reserved it. */
  slots: z.array(z.object({ hour: z.number(), total: z.number() })),
  /** The asking member's active reservation for this spot and day. */
  mine: reservationSchema.nullable(),
});

export type NewReservation = z.infer<typeof newReservationSchema>;
export type Reservation = z.infer<typeof reservationSchema>;
export type DaySlots = z.infer<typeof daySlotsSchema>;
