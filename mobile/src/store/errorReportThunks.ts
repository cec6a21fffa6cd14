import { appErrorSchema, MAX_ERROR_TEXT_LENGTH, type AppError } from '@gym/contract/monitoring';
import { Platform } from 'react-native';
import { isRetryableError } from '../api/apiError';
import type { RootState } from './createAppStore';
import type { ServiceThunk } from './services';

const ERROR_REPORT_KEY = 'errorReport';

/** Keeps the latest error in storage, so that its report survives a crash and a missing connection. */
export function saveErrorReport(thrownValue: unknown): ServiceThunk<Promise<void>, RootState> {
  return (_dispatch, getState, { storage, appVersion }) => {
    const { name, message, stack = '' } = thrownValue instanceof Error ? thrownValue : new Error(String(thrownValue));
    const report: AppError = {
      name,
      message: message.slice(0, MAX_ERROR_TEXT_LENGTH),
      stack: stack.slice(0, MAX_ERROR_TEXT_LENGTH),
      platform: Platform.OS,
      appVersion,
      role: getState().auth.user?.role ?? null,
    };
    return storage.setItem(ERROR_REPORT_KEY, JSON.stringify(report));
  };
}

export function sendSavedErrorReport(): ServiceThunk<Promise<void>> {
  return async (_dispatch, _getState, { storage, apiClient }) => {
    const text = await storage.getItem(ERROR_REPORT_KEY);
    if (text === null) {
      return;
    }
    const body = appErrorSchema.safeParse(JSON.parse(text)).data;
    const { error } = await apiClient.sendRequest({ url: '/app-errors', method: 'POST', body });
    if (!error || !isRetryableError(error)) {
      await storage.removeItem(ERROR_REPORT_KEY);
    }
  };
}
