import { useEffect, useMemo } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { openDraft, type Draft } from '../store/drafts';
import { useAppDispatch } from '../store/hooks';

export function useDraft<Values>(name: string) {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch(openDraft<Values>(name)), [dispatch, name]);
}

/** Saves the form into the draft on every change. */
export function useAutosave<Values extends FieldValues>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  draft: Pick<Draft<Values>, 'save'>,
) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draft.save(values),
      }),
    [subscribe, draft],
  );
}
