import { arrowSlip } from './arrowSlip';
import { noticeHandler } from './notice';
import { postalSlip } from './postalSlip';

export const slipsHandlers = {
  postalSlip,
  arrowSlip,
  mav: noticeHandler,
  rav: noticeHandler,
  cbill: noticeHandler,
};
