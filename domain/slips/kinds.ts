import { arrowSlip } from './arrowSlip';
import { cbill } from './cbill';
import { mav } from './mav';
import { postalSlip } from './postalSlip';
import { rav } from './rav';

export const slipsKinds = { postalSlip, arrowSlip, mav, rav, cbill };
