import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorText } from '../../helper/useErrorText';
import { space, useTheme } from '../../theme';
import BareInput, { type BareInputProps } from './BareInput';
import FieldFrame, { type FieldFrameProps } from './FieldFrame';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

export interface FieldProps
  extends FieldFrameProps, Omit<BareInputProps, 'variant' | 'style'> {
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  valid?: boolean;
  /** Counts the characters typed, out of this many. */
  counter?: number;
  password?: boolean;
  large?: boolean;
  /** Smaller type, for a long code such as an IBAN. */
  dense?: boolean;
}

const Field = ({
  label,
  error,
  hint,
  prefix,
  suffix,
  trailing,
  valid,
  counter,
  password,
  large,
  dense,
  onFocus,
  onBlur,
  ...input
}: FieldProps) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const errorText = useErrorText();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const variant = large ? 'figure' : dense ? 'small' : 'body';
  const note = error ? errorText(error) : hint;
  const length = input.value?.length ?? 0;

  return (
    <FieldFrame {...{ label, error, hint, noteId, focused }}>
      {!!prefix && (
        <Text variant={variant} tone="muted" style={styles.start}>
          {prefix}
        </Text>
      )}
      <BareInput
        variant={variant}
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        secureTextEntry={password && !revealed}
        autoCapitalize={password ? 'none' : undefined}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={prefix ? styles.afterPrefix : styles.start}
        {...input}
      />
      <Row
        gap={space.xs}
        style={[styles.marks, !trailing && !password && styles.end]}
      >
        {!!suffix && (
          <Text variant={variant} tone="muted">
            {suffix}
          </Text>
        )}
        {counter !== undefined && (
          <Text variant="caption" tone={length > counter ? 'error' : 'muted'}>
            {length}/{counter}
          </Text>
        )}
        {valid && !error && <CircleCheck size={21} color={colours.positive} />}
      </Row>
      {trailing}
      {password && (
        <IconButton
          icon={revealed ? EyeOff : Eye}
          label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
          tone="muted"
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </FieldFrame>
  );
};

export default Field;

const styles = StyleSheet.create({
  start: { paddingLeft: 14 },
  afterPrefix: { paddingLeft: 6 },
  marks: { paddingLeft: space.xs, paddingRight: space.xs },
  end: { paddingRight: space.md },
});
