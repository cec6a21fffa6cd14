import { z } from 'zod';
import { artworkNameSchema, createTextSchema, idSchema } from './common.ts';
import { classTypeSchema } from './sessions.ts';

const nameSchema = createTextSchema(40).min(1, 'Enter a name');

export const capacitySchema = z.int('Enter a whole number').min(1, 'Enter at least 1').max(500, 'Enter at most 500');

export const roomSchema = z.object({ id: idSchema, name: z.string(), defaultCapacity: z.int() });

export const saveRoomRequestSchema = z.object({
  name: nameSchema,
  defaultCapacity: capacitySchema,
  isArchived: z.boolean(),
});
export type SaveRoomRequest = z.infer<typeof saveRoomRequestSchema>;

export const saveClassTypeRequestSchema = z.object({
  name: nameSchema,
  description: createTextSchema(500),
  artworkName: artworkNameSchema,
  imageId: idSchema.nullable(),
  isArchived: z.boolean(),
});
export type SaveClassTypeRequest = z.infer<typeof saveClassTypeRequestSchema>;

/** Every room and class type, the archived ones last. */
export const facilitiesSchema = z.object({
  rooms: z.array(roomSchema.extend({ isArchived: z.boolean() })),
  classTypes: z.array(classTypeSchema.extend({ isArchived: z.boolean() })),
});
export type Facilities = z.infer<typeof facilitiesSchema>;
