import { useEffect } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { saveErrorReport, sendSavedErrorReport } from '../../store/errorReportThunks';
import { useAppDispatch } from '../../store/hooks';

/** Saves errors thrown outside rendering, and sends the saved report at launch and on reconnect. */
export function useErrorReportDelivery(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  useEffect(() => {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    // The default handler ends the process on a fatal error, so it runs after the report is saved.
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      void dispatch(saveErrorReport(error)).finally(() => defaultHandler(error, isFatal));
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }, [dispatch]);

  useEffect(() => {
    if (isOnline) {
      void dispatch(sendSavedErrorReport());
    }
  }, [dispatch, isOnline]);
}
