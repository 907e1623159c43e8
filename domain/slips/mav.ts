import { inGroupsOfFour } from '../text';
import { mavRavSchema, slipRules } from './notice';

export const mav = slipRules<{ code: string }>({
  title: { it: 'Bollettino MAV', en: 'MAV slip' },
  payloadSchema: mavRavSchema,
  printedCodes: ({ code }) => [
    ['Codice MAV', 'MAV code', inGroupsOfFour(code)],
  ],
});
