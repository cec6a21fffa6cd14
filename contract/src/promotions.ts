import { z } from 'zod';
import { createPageSchema, createTextSchema, gymTimeSchema, idSchema } from './common.ts';

export const MAX_PROMOTION_BODY_LENGTH = 240;

/** The screen that a tap on the notification opens. */
export const promotionDestinationSchema = z.enum(['memberships', 'packs', 'services', 'products', 'timetable', 'feed']);
export type PromotionDestination = z.infer<typeof promotionDestinationSchema>;

export const newPromotionSchema = z.object({
  id: idSchema,
  title: createTextSchema(60).min(1, 'Enter a headline'),
  body: createTextSchema(MAX_PROMOTION_BODY_LENGTH).min(1, 'Enter the message'),
  destination: promotionDestinationSchema,
});
export type NewPromotion = z.infer<typeof newPromotionSchema>;

const promotionSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  authorFirstName: z.string(),
  pushRecipientCount: z.int(),
  createdAt: gymTimeSchema,
});
export type Promotion = z.infer<typeof promotionSchema>;

export const promotionPageSchema = createPageSchema(promotionSchema);

export const promotionAudienceSchema = z.object({
  /** Members who have opted in to promotions and have a device that receives pushes. */
  pushRecipientCount: z.int(),
});
export type PromotionAudience = z.infer<typeof promotionAudienceSchema>;
