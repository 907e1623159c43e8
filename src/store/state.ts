import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from './api/api';
import { reducers } from './reducers';
import type { Services } from './services';

export const rootReducer = combineReducers({ ...reducers, api: api.reducer });

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type Listen = TypedStartListening<RootState, AppDispatch, Services>;

/** A listener's predicate: the selected value differs from before the action. */
export const changed =
  (select: (state: RootState) => unknown) =>
  (_: UnknownAction, state: RootState, before: RootState) =>
    select(state) !== select(before);
