const OUTAGE_CODES = /^(E[A-Z_]+$|08|53300|57P0)/;
const OUTAGE_MESSAGES =
  /Connection terminated|connection error|timeout exceeded when trying/;

/** Whether an error says that PostgreSQL is away, rather than that we asked it something wrong. */
export const isOutage = (error: NodeJS.ErrnoException) =>
  (OUTAGE_CODES.test(error.code ?? '') && !error.code?.startsWith('ERR_')) ||
  OUTAGE_MESSAGES.test(error.message);
