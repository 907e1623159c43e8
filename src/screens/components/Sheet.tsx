import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '../../theme';
import Appear from './Appear';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';
import Text from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

const Sheet = ({ visible, title, onClose, footer, children }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Overlay label={title} placement="flex-end" onClose={onClose}>
      <Appear fromBelow={120} style={[styles.sheet, { paddingBottom: bottom }]}>
        <Row style={styles.header}>
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon={X}
            label={t('common.close')}
            tone="muted"
            onPress={onClose}
          />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        {!!footer && <View style={styles.body}>{footer}</View>}
      </Appear>
    </Overlay>
  );
};

export default Sheet;

const useStyles = makeStyles(({ colours }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.card,
  },
  header: { padding: space.sm, paddingTop: space.md, paddingLeft: space.lg },
  title: { flex: 1 },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
}));
