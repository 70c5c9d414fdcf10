import { DatabaseOpenError, type DatabaseFault } from '../services/storage/prepareDatabase';
import { showToast } from './slices/shellSlice';

export const SAVE_FAILURE_MESSAGE = 'Could not save – free some space';

const FAULT_MESSAGES: Record<DatabaseFault, string> = {
  unavailable: 'Could not open your saved plans and settings – nothing has been erased',
  newerVersion: 'Your saved plans and settings need a newer Chiaro – update the app',
};

export function getDatabaseFault(error: unknown): DatabaseFault {
  return error instanceof DatabaseOpenError ? error.fault : 'unavailable';
}

/** Returns why the database did not open, or `defaultMessage` for any other `error`. */
export function describeStorageError(error: unknown, defaultMessage: string): string {
  return error instanceof DatabaseOpenError ? FAULT_MESSAGES[error.fault] : defaultMessage;
}

export function showStorageError(
  error: unknown,
  defaultMessage = FAULT_MESSAGES.unavailable,
): ReturnType<typeof showToast> {
  return showToast({ kind: 'error', message: describeStorageError(error, defaultMessage) });
}
