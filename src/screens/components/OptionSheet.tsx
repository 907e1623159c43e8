import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import ListRow, { ROW_INSET } from './ListRow';
import Sheet from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  disabled?: boolean;
}

export interface ChoiceProps<Value, Extra = unknown> {
  options: readonly (Option<Value> & Extra)[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

interface Props<Value> extends ChoiceProps<
  Value,
  { leading?: ReactNode; trailing?: ReactNode }
> {
  visible: boolean;
  title: string;
  onClose(): void;
}

const OptionSheet = <Value extends string | number>({
  options,
  value,
  onChange,
  ...sheet
}: Props<Value>) => {
  const { colours } = useTheme();
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title} style={styles.options}>
        {options.map(option => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.detail}
            leading={option.leading}
            trailing={option.trailing}
            disabled={option.disabled}
            accessory={
              <Check
                size={20}
                color={option.value === value ? colours.accent : 'transparent'}
              />
            }
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default OptionSheet;

const styles = StyleSheet.create({
  options: { marginHorizontal: -ROW_INSET },
});
