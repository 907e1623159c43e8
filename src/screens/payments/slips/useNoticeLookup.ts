import { skipToken } from '@reduxjs/toolkit/query';
import { useDebounced } from '../../../helper/useDebounced';
import { useLookUpNoticeQuery } from '../../../store/api/slips';
import { NOTICE_PAPERS, type NoticePaper } from './noticePapers';
import { PAPER_KINDS } from './papers';

const TYPING_PAUSE_MS = 500;

/** Asks the creditor as soon as the codes on the form are complete. */
export function useNoticeLookup(paper: NoticePaper, values: object) {
  const { codesSchema, checkDigits } = NOTICE_PAPERS[paper];
  const codes = codesSchema.isValidSync(values)
    ? (codesSchema.cast(values, { stripUnknown: true }) as { code: string })
    : undefined;
  const typed = JSON.stringify(codes);
  const isTyping = useDebounced(typed, TYPING_PAUSE_MS) !== typed;
  const asks = codes && !isTyping;
  const query = useLookUpNoticeQuery(
    asks ? { body: { kind: PAPER_KINDS[paper], payload: codes } } : skipToken,
  );

  return {
    codes,
    looksMistyped: !!codes && checkDigits(codes.code) === 'mismatch',
    answer: asks ? query.currentData : undefined,
    error: asks && !query.isFetching ? query.error : undefined,
    askAgain: asks ? query.refetch : undefined,
  };
}
