import { addDays, romeDay } from '../../domain/calendar/days';
import { checkDigitsOf, noticeCheckDigits } from '../../domain/slips/slipCodes';
import { takePaymentOrders } from './paymentOrders';
import {
  CLOSED_POSTAL_ACCOUNT,
  SAMPLE_NOTICES,
  TOWN,
  WATERWORKS,
  type IssuedNotice,
} from './sampleNotices';
import type { World } from './world';

interface Codes {
  code?: string;
  creditorCode?: string;
  postalAccount?: string;
  /** A RiBa bill's. */
  number?: string;
}

const REFUSALS = {
  due: undefined,
  paid: 'alreadyPaid',
  expired: 'expired',
  unknown: 'unknown',
};

/** A code that nobody set up is payable, for the amount on its paper, if its check digits agree. */
function presumedNotice({ code = '', creditorCode }: Codes): IssuedNotice {
  const checkDigits = creditorCode
    ? noticeCheckDigits(code)
    : checkDigitsOf(code);
  return checkDigits === 'mismatch' ? { status: 'unknown' } : {};
}

/** `PUT /notices/:code` issues or changes a notice. */
export function playBillers(world: World) {
  const issued = new Map<string | undefined, IssuedNotice>(
    Object.values(SAMPLE_NOTICES).map(notice => [notice.code, notice]),
  ).set(CLOSED_POSTAL_ACCOUNT, { status: 'unknown' });

  const find = (codes: Codes) => ({
    status: 'due' as const,
    payee: (codes.creditorCode ? TOWN : WATERWORKS).payee,
    ...(issued.get(codes.code) ?? presumedNotice(codes)),
  });

  world.controls.put('/notices/:code', (request, response) => {
    issued.set(request.params.code, request.body as IssuedNotice);
    response.status(204).end();
  });

  world.gateways.billers.post('/notice-lookups', (request, response) => {
    const { payload } = request.body as { payload: Codes };
    const {
      status,
      payee,
      reason = null,
      amountCents = null,
      dueInDays,
    } = find(payload);
    const dueDate =
      dueInDays === undefined
        ? null
        : addDays(romeDay(world.clock.now()), dueInDays);
    const notice = { id: payload.code, payee, reason, dueDate, amountCents };
    response.json({ status, notice: status === 'unknown' ? null : notice });
  });

  takePaymentOrders(world, 'billers', ({ payload, details, amountCents }) => {
    const codes: Codes = { ...payload, ...details };
    if (!codes.code) {
      const { status = 'due' } =
        issued.get(codes.postalAccount ?? codes.number) ?? {};
      return REFUSALS[status];
    }
    const notice = find(codes);
    if (notice.status !== 'due') return REFUSALS[notice.status];
    if ((notice.amountCents ?? amountCents) !== amountCents)
      return 'amountChanged';
    issued.set(codes.code, { ...notice, status: 'paid' });
    return undefined;
  });
}
