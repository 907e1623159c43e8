import { inGroupsOfFour } from '../text';
import { mavRavSchema, slipRules } from './notice';

export const rav = slipRules<{ code: string }>({
  title: { it: 'Bollettino RAV', en: 'RAV slip' },
  category: 'taxes',
  payloadSchema: mavRavSchema,
  printedCodes: ({ code }) => [
    ['Codice RAV', 'RAV code', inGroupsOfFour(code)],
  ],
});
