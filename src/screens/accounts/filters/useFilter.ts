import { useCallback, useMemo, useState } from 'react';
import type { MovementFilter } from '../../../../domain/accounts/movementFilter';
import { tidyText } from '../../../../domain/text';
import { useDebounced } from '../../../helper/useDebounced';

export interface FilterSheetProps {
  filter: MovementFilter;
  onApply(part: MovementFilter): void;
  onClose(): void;
}

export function useFilter(initial: MovementFilter = {}) {
  const [chosen, setChosen] = useState(initial);
  const [typed, setTyped] = useState(initial.search ?? '');
  const settled = useDebounced(tidyText(typed));
  const search = (typed && settled) || undefined;

  return {
    filter: useMemo(() => ({ ...chosen, search }), [chosen, search]),
    typed,
    setTyped,
    change: useCallback(
      (part: MovementFilter) => {
        const differs = Object.entries(part).some(
          ([name, value]) => chosen[name as keyof MovementFilter] !== value,
        );
        if (differs) setChosen({ ...chosen, ...part });
      },
      [chosen],
    ),
    clear: useCallback(() => {
      setChosen({});
      setTyped('');
    }, []),
  };
}
