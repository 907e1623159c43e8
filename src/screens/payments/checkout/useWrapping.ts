import { useTheme } from '../../../theme';

/** Field props that let a long value wrap, where large text would push its end out of sight. */
export const useWrapping = () =>
  ({
    multiline: useTheme().largeText,
    submitBehavior: 'blurAndSubmit',
  }) as const;
