import type { ErrorCode } from '../../domain/api/errorCodes';
import type { ProblemFacts } from '../../domain/api/problem';

/** A refusal that the caller is told about, as problem JSON. */
export class Problem extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly facts: ProblemFacts = {},
  ) {
    super(code);
  }

  /** A refusal that a form shows beside one of its fields. */
  static at(field: string, code: ErrorCode, facts?: ProblemFacts) {
    return new Problem(code, { ...facts, fields: { [field]: code } });
  }
}
