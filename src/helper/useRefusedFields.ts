import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { toFailure } from './failure';
import { useErrorText } from './useErrorText';

/** Shows the server's refusals at their fields. False means that none of them is on this form. */
export function useRefusedFields<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
) {
  const errorText = useErrorText();
  return (error: unknown) => {
    const failure = toFailure(error);
    let shown = false;
    for (const [path, code] of Object.entries(failure.fields ?? {})) {
      const name = path.replace(/^payload\.|Cents$/g, '') as Path<Values>;
      if (form.getValues(name) === undefined) continue;
      form.setError(
        name,
        { type: 'server', message: errorText({ ...failure, code }) },
        { shouldFocus: !shown },
      );
      shown = true;
    }
    return shown;
  };
}
