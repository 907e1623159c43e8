import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_QUICK_REPEATS,
  type QuickRepeat,
} from '../../../../domain/quickRepeat/quickRepeat';
import { useErrorText } from '../../../helper/useErrorText';
import { useTheme } from '../../../theme';
import Button from '../../components/Button';
import { ROW_INSET } from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import QuickRepeatRow from './QuickRepeatRow';

interface Props {
  items: QuickRepeat[];
  busy: boolean;
  onReplace(id: string): void;
  onClose(): void;
}

const ReplaceSheet = ({ items, busy, onReplace, onClose }: Props) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const errorText = useErrorText();
  const [chosenId, choose] = useState<string>();
  const leastUsedFirst = [...items].reverse();

  return (
    <Sheet
      visible
      title={t('quickRepeat.replaceTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('quickRepeat.replace')}
          onPress={() => chosenId && onReplace(chosenId)}
          disabled={!chosenId}
          loading={busy}
          needsNetwork
        />
      }
    >
      <Text tone="muted">
        {errorText({ code: 'quickRepeatsFull', max: MAX_QUICK_REPEATS })}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('quickRepeat.replaceTitle')}
        style={styles.items}
      >
        {leastUsedFirst.map(item => (
          <QuickRepeatRow
            key={item.id}
            item={item}
            role="radio"
            aria-checked={item.id === chosenId}
            onPress={() => choose(item.id)}
            accessory={
              item.id === chosenId ? (
                <CircleCheck size={22} color={colours.accent} />
              ) : (
                <Circle size={22} color={colours.border} />
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
};

export default ReplaceSheet;

const styles = StyleSheet.create({
  items: { marginHorizontal: -ROW_INSET },
});
