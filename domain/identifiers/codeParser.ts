import type { ErrorCode } from '../api/errorCodes';
import { accept, refuse, type Parsed } from '../parsed';
import { compactCode } from '../text';

/** A parser for a printed code that has only a shape to check, however it was spaced. */
export const codeParser =
  (shape: RegExp, fault: ErrorCode) =>
  (typed: string): Parsed<string, ErrorCode> => {
    // A slip's codeline sets its numbers between angle brackets.
    const code = compactCode(typed).replace(/[<>]/g, '');
    if (code === '') return refuse('required');
    return shape.test(code) ? accept(code) : refuse(fault);
  };
