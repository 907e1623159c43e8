import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isFailureCode, toFailure } from './failure';
import { useFormat } from './useFormat';

/** Says a failure or its code as a sentence. A text that is no code is a sentence already. */
export function useErrorText() {
  const { t } = useTranslation();
  const format = useFormat();
  return useCallback(
    (error: unknown): string => {
      if (typeof error === 'string' && !isFailureCode(error)) return error;
      const { code, ...facts } = toFailure(
        typeof error === 'string' ? { code: error } : error,
      );
      const amounts = Object.entries(facts)
        .filter(([name]) => name.endsWith('Cents'))
        .map(([name, cents]) => [name, format.money(Number(cents))] as const);
      return t(`errors.${code}`, {
        defaultValue: t('errors.internalError'),
        count: facts.triesLeft,
        replace: {
          ...facts,
          ...Object.fromEntries(amounts),
          count: facts.triesLeft,
          lockedUntil: facts.lockedUntil && format.time(facts.lockedUntil),
        },
      });
    },
    [t, format],
  );
}
