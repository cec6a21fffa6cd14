import { accountJobs } from '../features/account/accountJobs.ts';
import { activationJobs } from '../features/activation/activationJobs.ts';
import { authJobs } from '../features/auth/authJobs.ts';
import { bookingJobs } from '../features/bookings/bookingJobs.ts';
import { doorJobs } from '../features/door/doorJobs.ts';
import { importJobs } from '../features/imports/importJobs.ts';
import { mediaJobs } from '../features/media/mediaJobs.ts';
import { membershipJobs } from '../features/memberships/membershipJobs.ts';
import { notificationJobs } from '../features/notifications/notificationJobs.ts';
import { orderJobs } from '../features/orders/orderJobs.ts';
import { promotionJobs } from '../features/promotions/promotionJobs.ts';
import { scheduleJobs } from '../features/schedule/scheduleJobs.ts';
import { shiftJobs } from '../features/shifts/shiftJobs.ts';

const featureJobs = [
  authJobs,
  bookingJobs,
  membershipJobs,
  doorJobs,
  orderJobs,
  scheduleJobs,
  shiftJobs,
  mediaJobs,
  notificationJobs,
  accountJobs,
  activationJobs,
  importJobs,
  promotionJobs,
];

export const queuedJobs = featureJobs.flatMap((jobs) => jobs.queued);
export const periodicJobs = featureJobs.flatMap((jobs) => jobs.periodic);
