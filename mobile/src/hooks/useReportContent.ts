import { reportReasonSchema, type ReportTargetKind } from '@gym/contract/moderation';
import { useReportContentMutation } from '../api/moderationApi';
import { REPORT_REASON_TITLES } from '../components/reportReasonTitles';
import { useChooseOption } from '../ui/optionSheet';
import { useRunAction } from './useRunAction';

/** Asks for a reason, then reports the item to the gym's staff. */
export function useReportContent(): (targetKind: ReportTargetKind, targetId: string) => Promise<void> {
  const chooseOption = useChooseOption();
  const runAction = useRunAction();
  const [reportContent] = useReportContentMutation();

  return async (targetKind, targetId) => {
    const reason = await chooseOption({
      title: `Report this ${targetKind}`,
      options: reportReasonSchema.options.map((value) => ({ value, title: REPORT_REASON_TITLES[value] })),
    });
    if (reason) {
      await runAction(async () => {
        await reportContent({ targetKind, targetId, reason }).unwrap();
        return 'Thank you. The gym will review it.';
      });
    }
  };
}
