import type { NumericRuleName } from '@gym/contract/settings';

export interface Rule {
  name: NumericRuleName;
  title: string;
  unit: string;
}

export const RULE_GROUPS = {
  booking: [
    { name: 'bookingWindowDays', title: 'Booking opens', unit: 'days before a class' },
    { name: 'bookingCloseMinutes', title: 'Booking closes', unit: 'minutes before a class' },
    { name: 'freeCancellationMinutes', title: 'Free cancellation until', unit: 'minutes before a class' },
    {
      name: 'latePromotionHours',
      title: 'Late waitlist spots cancel free',
      unit: 'if given this many hours before, or fewer',
    },
    { name: 'noShowMinutes', title: 'No-shows are marked', unit: 'minutes after a class' },
    { name: 'attendanceCorrectionHours', title: 'Attendance can be corrected', unit: 'hours after a class' },
  ],
  memberships: [
    { name: 'minimumAge', title: 'Minimum age', unit: 'years' },
    { name: 'expiringDays', title: 'Renewal reminder', unit: 'days before a membership ends' },
    { name: 'refundedCreditDays', title: 'Credits for a cancelled class last', unit: 'days, at least' },
    { name: 'rescheduleHours', title: 'Appointments can be moved until', unit: 'hours before' },
    { name: 'withdrawalDays', title: 'Withdrawal from an order', unit: 'days after paying' },
    { name: 'reportThreshold', title: 'A post is hidden at', unit: 'reports' },
  ],
  door: [
    { name: 'bookingAccessMinutes', title: 'Entry with a booking from', unit: 'minutes before the class' },
    { name: 'accessTokenSeconds', title: 'A tap on Open door lasts', unit: 'seconds' },
    { name: 'minimumReaderRssi', title: 'Weakest reader signal', unit: 'dBm; -60 is closer than -75' },
  ],
  shifts: [
    { name: 'clockInEarlyMinutes', title: 'Clock-in opens', unit: 'minutes before a shift' },
    { name: 'clockInRadiusMeters', title: 'Clock-in distance', unit: 'metres from the gym' },
    { name: 'missedShiftMinutes', title: 'A shift is missed', unit: 'minutes after its start' },
  ],
} satisfies Record<string, Rule[]>;
