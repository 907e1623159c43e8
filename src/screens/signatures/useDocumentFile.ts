import { useCallback, useEffect } from 'react';
import {
  useGetDocumentMutation,
  useGetSignedCopyMutation,
} from '../../store/api/signatures';

export function useDocumentFile(id: string, signed: boolean) {
  const original = useGetDocumentMutation();
  const signedCopy = useGetSignedCopyMutation();
  const [fetchFile, { data, error }] = signed ? signedCopy : original;
  const load = useCallback(
    () => void fetchFile({ params: { id } }),
    [fetchFile, id],
  );
  useEffect(load, [load]);
  return { file: data, error, reload: load };
}
