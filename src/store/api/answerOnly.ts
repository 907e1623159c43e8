import type { SerializedError } from '@reduxjs/toolkit';
import type { Failure } from '../../helper/failure';

interface Result<Data> {
  data?: Data;
  currentData?: Data;
  error?: Failure | SerializedError;
  isFetching: boolean;
}

/**
 * A `selectFromResult` that ignores a refresh which changes nothing.
 * Without it a screen redraws twice for each, even beneath the one that asked.
 */
export const answerOnly = <Data>(result: Result<Data>) => ({
  data: result.data,
  currentData: result.currentData,
  error: result.isFetching ? undefined : result.error,
});
