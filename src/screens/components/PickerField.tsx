import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import FieldFrame, { type FieldFrameProps } from './FieldFrame';
import Text from './Text';
import Touchable from './Touchable';

interface Props extends FieldFrameProps {
  text?: string;
  icon: LucideIcon;
  open: boolean;
  onOpen(): void;
}

/** A field whose value is picked and not typed. */
const PickerField = ({ text, icon: Icon, open, onOpen, ...frame }: Props) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const shown = text || t('common.choose');
  return (
    <FieldFrame focused={open} {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${shown}`}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          onOpen();
        }}
        style={styles.picker}
      >
        <Text tone={text ? 'text' : 'muted'} style={styles.text}>
          {shown}
        </Text>
        <Icon size={20} color={colours.muted} />
      </Touchable>
    </FieldFrame>
  );
};

export default PickerField;

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingLeft: 14,
    borderRadius: radius.input,
  },
  text: { flex: 1 },
});
