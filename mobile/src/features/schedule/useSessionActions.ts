import type { SessionDetails, StaffSession } from '@gym/contract/schedule';
import {
  useCancelSessionMutation,
  usePreviewSessionCancellationMutation,
  usePreviewSessionUpdateMutation,
  useUpdateSessionMutation,
} from '../../api/scheduleApi';
import { useChooseScope } from '../../hooks/useChooseScope';
import { useConfirm } from '../../hooks/useConfirm';
import { describeImpact, describeSessionCount } from './describeImpact';

/** Each action asks for its scope, states its impact, and resolves to the saved session, or to null when declined. */
interface SessionActions {
  updateSession: (session: StaffSession, details: SessionDetails) => Promise<StaffSession | null>;
  cancelSession: (session: StaffSession) => Promise<StaffSession | null>;
  isUpdating: boolean;
  isCancelling: boolean;
}

export function useSessionActions(): SessionActions {
  const chooseScope = useChooseScope('class');
  const confirm = useConfirm();
  const [previewUpdate, updatePreview] = usePreviewSessionUpdateMutation();
  const [sendUpdate, update] = useUpdateSessionMutation();
  const [previewCancellation, cancellationPreview] = usePreviewSessionCancellationMutation();
  const [sendCancellation, cancellation] = useCancelSessionMutation();

  return {
    isUpdating: updatePreview.isLoading || update.isLoading,
    isCancelling: cancellationPreview.isLoading || cancellation.isLoading,

    async updateSession(session, details) {
      const scope = await chooseScope(session);
      if (!scope) {
        return null;
      }
      const request = { ...details, id: session.id, version: session.version, scope };
      const impact = await previewUpdate(request).unwrap();
      const isConfirmed = await confirm({
        title: `Change ${describeSessionCount(impact)}?`,
        message: describeImpact(impact),
        confirmTitle: 'Confirm change',
        cancelTitle: 'Go back',
      });
      return isConfirmed ? sendUpdate(request).unwrap() : null;
    },

    async cancelSession(session) {
      const scope = await chooseScope(session);
      if (!scope) {
        return null;
      }
      const request = { id: session.id, scope };
      const impact = await previewCancellation(request).unwrap();
      const isConfirmed = await confirm({
        title: `Cancel ${describeSessionCount(impact)}?`,
        message: `${describeImpact(impact)} This cannot be undone.`,
        confirmTitle: 'Yes, cancel',
        cancelTitle: 'Keep',
        isDestructive: true,
      });
      return isConfirmed ? sendCancellation(request).unwrap() : null;
    },
  };
}
