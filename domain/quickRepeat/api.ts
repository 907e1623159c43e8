import { endpoint } from '../api/endpoint';
import { id, idParams, line, listOf } from '../api/schemas';
import { object } from '../api/yup';
import { LABEL_MAX_LENGTH, quickRepeatSchema } from './quickRepeat';

export const listQuickRepeats = endpoint({
  method: 'GET',
  path: '/v1/quick-repeats',
  summary: 'List saved payments by use count, then last use',
  access: 'customer',
  response: listOf(quickRepeatSchema),
});

export const saveQuickRepeat = endpoint({
  method: 'POST',
  path: '/v1/quick-repeats',
  summary:
    'Save a payment to repeat. One already saved takes the new amount and account',
  access: 'customer',
  body: object({
    operationId: id(),
    label: line(LABEL_MAX_LENGTH).optional(),
    /** The item that gives way, if the list is full. */
    replaceId: id().optional(),
  }),
  response: quickRepeatSchema,
});

export const renameQuickRepeat = endpoint({
  method: 'PATCH',
  path: '/v1/quick-repeats/:id',
  summary: 'Rename a saved payment',
  access: 'customer',
  params: idParams,
  body: object({ label: line(LABEL_MAX_LENGTH) }),
  response: quickRepeatSchema,
});

export const deleteQuickRepeat = endpoint({
  method: 'DELETE',
  path: '/v1/quick-repeats/:id',
  summary: 'Delete a saved payment',
  access: 'customer',
  params: idParams,
});
