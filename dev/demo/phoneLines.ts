/** Numbers that the simulated operators treat in a set way. Any other is credited. */
export const PHONE_LINES = [
  {
    label: 'Wrong operator, unless Vodafone',
    phone: '+393490001101',
    line: { operator: 'vodafone' },
  },
  { label: 'Unknown number', phone: '+393490001102', line: { unknown: true } },
  {
    label: 'Silent for 30 seconds, then credited',
    phone: '+393490001103',
    line: { answerAfterMs: 30_000 },
  },
  {
    label: 'Silent for 30 seconds, then refused',
    phone: '+393490001104',
    line: { answerAfterMs: 30_000, unknown: true },
  },
];

export const OPERATOR_OUT_OF_SERVICE = { id: 'tiscali', name: 'Tiscali' };
