import { romeDay } from '../../../../domain/calendar/days';
import { stageOf } from '../../../../domain/checkout/stage';
import type { Operation } from '../../../../domain/payments/operation';

/** For the screens after Review, where a proof that has not arrived yet is as good as pending. */
export function stageNow(operation: Operation) {
  const stage = stageOf(operation, romeDay(new Date()));
  return stage === 'awaitingAuth' ? 'pending' : stage;
}

export const STAGE_TONES = {
  scheduled: 'info',
  pending: 'info',
  executed: 'positive',
  returned: 'warning',
  cancelled: 'neutral',
  rejected: 'error',
} as const;
