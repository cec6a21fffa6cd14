import { z } from 'zod';
import { createTextSchema, personSchema } from './common.ts';
import { membershipSummarySchema } from './memberships.ts';
import { roleSchema } from './roles.ts';

export const MAX_NAME_LENGTH = 60;

export const personalDataSchema = z.object({
  firstName: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter the first name'),
  lastName: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter the last name'),
  phone: z
    .string()
    .trim()
    .max(30, 'Enter a phone number such as +34 612 345 678')
    .regex(/^\+?[ (]*(\d[ ().-]*){6,15}$/, 'Enter a phone number such as +34 612 345 678'),
  birthDate: z.iso.date('Choose the date of birth').refine((date) => date >= '1900-01-01', 'Choose the date of birth'),
});

const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com';

export const emailSchema = z.email(EMAIL_MESSAGE).max(254, EMAIL_MESSAGE);

export const onboardingRequestSchema = personalDataSchema.extend({
  isProfilePublic: z.boolean(),
  acceptedTermsVersion: z.int32('Accept the terms to continue'),
});
export type OnboardingRequest = z.infer<typeof onboardingRequestSchema>;

export const currentUserSchema = personSchema.extend({
  role: roleSchema,
  memberNumber: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  birthDate: z.string().nullable(),
  isProfilePublic: z.boolean(),
  isOnboarded: z.boolean(),
  isSuspended: z.boolean(),
  membership: membershipSummarySchema,
});
export type CurrentUser = z.infer<typeof currentUserSchema>;
