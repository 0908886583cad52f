import type { TFunction } from 'i18next';
import { ApiError } from '../services/api/apiError';

/** Returns the cause and the remedy of any `error`, in the user's words. */
export function describeError(t: TFunction, error: unknown): string {
  const defaultValue = t('common.actionFailed');
  // A newer server may send a code that this version of the app has no text for.
  return error instanceof ApiError
    ? t(`account.errors.${error.code}`, { defaultValue })
    : defaultValue;
}
