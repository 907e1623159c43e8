import * as api from '../../domain/slips/api';
import { KIND_RULES } from '../../domain/payments/kinds';
import type { Area } from '../area';
import { route } from '../http/route';
import { validate } from '../http/validate';
import { lookUpNotice } from './notice';

export const slips: Area = {
  routes: [
    route(
      api.lookUpNotice,
      ({ customerId, body: { kind, ...body } }, services) => {
        const payload = validate(
          KIND_RULES[kind].payloadSchema,
          body.payload,
          'payload',
        );
        return lookUpNotice({ customerId, kind, payload }, services);
      },
    ),
  ],
};
