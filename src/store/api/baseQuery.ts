import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Endpoint } from '../../../domain/api/endpoint';
import type { Failure } from '../../helper/failure';
import type { LocalState } from '../reducers';
import {
  serverAnswered,
  serverLost,
  serverTimedOut,
} from '../reducers/connection';
import { sessionEnded } from '../reducers/session';
import type { Services } from '../services';
import { EVERYONE } from '../storage';
import type { CallInput } from './client';

export interface Call {
  endpoint: Endpoint;
  input: CallInput;
  keep: boolean;
}

export interface CallMeta {
  /** The owner under whom the answer is kept for offline use. */
  keepFor?: string;
}

export const baseQuery: BaseQueryFn<
  Call,
  unknown,
  Failure,
  object,
  CallMeta
> = async (
  { endpoint, input, keep },
  { dispatch, getState, extra, signal },
) => {
  const services = extra as Services;
  const { connection, session } = getState() as LocalState;
  const personal = endpoint.access === 'customer';
  const owner = personal ? session.customer?.id : EVERYONE;
  if (!owner) return { error: { code: 'unauthenticated' } };
  if (!connection.networkUp) return { error: { code: 'offline' } };

  const token = personal ? await services.token.get() : null;
  const reply = await services.client.send(endpoint, input, { token, signal });
  if (signal.aborted) return reply;

  const code = reply.error?.code;
  if (code === 'offline') dispatch(serverLost());
  else if (code === 'timeout') dispatch(serverTimedOut());
  else dispatch(serverAnswered());

  // A late refusal of an earlier token must not end the sign-in that followed it.
  const refused =
    personal &&
    code === 'unauthenticated' &&
    token === (await services.token.get());
  if (refused) dispatch(sessionEnded('expired'));

  return { ...reply, meta: { keepFor: keep ? owner : undefined } };
};
