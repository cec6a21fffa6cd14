import { z } from 'zod';
import { artworkNameSchema, gymDateSchema, gymTimeSchema, idSchema, personSchema } from './common.ts';
import { localTimeSchema, planningDateSchema } from './planning.ts';

export const serviceKindSchema = z.enum(['massage', 'nutrition']);
export type ServiceKind = z.infer<typeof serviceKindSchema>;

const slotTimeSchema = z.object({ startsAt: gymTimeSchema, endsAt: gymTimeSchema, provider: personSchema });

export const appointmentSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  orderItemId: idSchema,
  kind: serviceKindSchema,
  name: z.string(),
  artworkName: artworkNameSchema,
  imageId: idSchema.nullable(),
  status: z.enum(['unscheduled', 'scheduled', 'done', 'cancelled']),
  /** Null until a time is chosen. */
  slot: slotTimeSchema.nullable(),
  /** Whether the member can choose or change the time now. */
  canSchedule: z.boolean(),
  reschedulableUntil: gymTimeSchema.nullable(),
});
export type Appointment = z.infer<typeof appointmentSchema>;

/** The member's unscheduled appointments, then the scheduled ones that have not ended, earliest first. */
export const appointmentsSchema = z.object({ appointments: z.array(appointmentSchema) });

const slotSchema = slotTimeSchema.extend({ id: idSchema });
export type Slot = z.infer<typeof slotSchema>;

export const slotsQuerySchema = z.object({ kind: serviceKindSchema });
export const slotsSchema = z.object({ slots: z.array(slotSchema) });

/** An appointment and the slots to which it can move. */
export const appointmentDetailSchema = slotsSchema.extend({ appointment: appointmentSchema });
export type AppointmentDetail = z.infer<typeof appointmentDetailSchema>;

export const scheduleAppointmentRequestSchema = z.object({ slotId: idSchema });

/** One day at the front desk. */
export const slotDaySchema = z.object({
  date: gymDateSchema,
  /** The slots that no appointment holds. `isAvailable` is false once it is past or its provider is busy. */
  slots: z.array(slotSchema.extend({ kind: serviceKindSchema, isAvailable: z.boolean() })),
  appointments: z.array(appointmentSchema.extend({ member: personSchema })),
  /** The employees for whom slots can be published. */
  providers: z.array(personSchema),
});
export type SlotDay = z.infer<typeof slotDaySchema>;

/** Publishes a slot every `intervalMinutes` from `startTime` that ends by `endTime`, on `weekCount` consecutive weeks. */
export const publishSlotsRequestSchema = z
  .object({
    kind: serviceKindSchema,
    providerId: z.uuid('Choose who gives it').toLowerCase(),
    date: planningDateSchema,
    startTime: localTimeSchema,
    endTime: localTimeSchema,
    durationMinutes: z.int().min(15).max(240),
    intervalMinutes: z.int().min(15).max(240),
    weekCount: z.int().min(1).max(12),
  })
  .refine(({ startTime, endTime, durationMinutes }) => toMinutes(endTime) - toMinutes(startTime) >= durationMinutes, {
    path: ['endTime'],
    message: 'Leave time for at least one appointment',
  });
export type PublishSlotsRequest = z.infer<typeof publishSlotsRequestSchema>;

function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** `slotCount` excludes slots that already existed or are in the past. */
export const publishedSlotsSchema = z.object({ slotCount: z.int() });

export const appointmentOutcomeRequestSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('done') }),
  /** `isReplaced` gives the member a new appointment to schedule; without it the unit is used up, as for a no-show. */
  z.object({ status: z.literal('cancelled'), isReplaced: z.boolean() }),
]);
export type AppointmentOutcomeRequest = z.infer<typeof appointmentOutcomeRequestSchema>;
