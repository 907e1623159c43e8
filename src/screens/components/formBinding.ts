import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { FieldProps } from './Field';

export interface Binding<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
}

/** Joins a field to its form, keeping the handlers and the ref that it was given. */
export function useTextBinding<Values extends FieldValues, Parsed>(
  binding: Binding<Values, Parsed>,
  own: FieldProps,
): FieldProps {
  const { field, fieldState } = useController(binding);
  return {
    ...own,
    value: String(field.value ?? ''),
    error: own.error ?? fieldState.error?.message,
    ref(input) {
      field.ref(input);
      if (typeof own.ref === 'function') own.ref(input);
      else if (own.ref) own.ref.current = input;
    },
    onChangeText(text) {
      field.onChange(text);
      own.onChangeText?.(text);
    },
    onBlur(event) {
      field.onBlur();
      own.onBlur?.(event);
    },
  };
}

export function usePickBinding<Values extends FieldValues, Parsed>(
  binding: Binding<Values, Parsed>,
) {
  const { field, fieldState } = useController(binding);
  return {
    value: field.value,
    onChange(value: unknown) {
      field.onChange(value);
      field.onBlur();
    },
    error: fieldState.error?.message,
  };
}
