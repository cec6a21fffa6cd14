import type { ReportReason } from '@gym/contract/moderation';

export const REPORT_REASON_TITLES: Record<ReportReason, string> = {
  spam: 'Spam or advertising',
  harassment: 'Harassment or bullying',
  inappropriate: 'Inappropriate content',
  other: 'Something else',
};
