import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FONTS, makeStyles, space } from '../../theme';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

interface Props {
  label: string;
  value?: string;
  strong?: boolean;
  onCopy?(): void;
  children?: ReactNode;
}

const FactRow = ({ label, value, strong, onCopy, children }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={0}>
      <View accessible style={styles.fact}>
        <Text
          variant={strong ? 'strong' : 'small'}
          tone={strong ? 'text' : 'muted'}
          style={styles.label}
        >
          {label}
        </Text>
        <View style={[styles.answer, value !== undefined && styles.wrapping]}>
          {value !== undefined && (
            <Text variant={strong ? 'strong' : 'small'} style={styles.value}>
              {value}
            </Text>
          )}
          {children}
        </View>
      </View>
      {onCopy && (
        <IconButton
          icon={Copy}
          label={t('common.copyNamed', { name: label })}
          onPress={onCopy}
          style={styles.copy}
        />
      )}
    </Row>
  );
};

export default FactRow;

const useStyles = makeStyles(({ largeText }) => ({
  fact: {
    flex: 1,
    flexDirection: largeText ? 'column' : 'row',
    flexWrap: largeText ? 'nowrap' : 'wrap',
    columnGap: space.md,
  },
  label: { maxWidth: largeText ? '100%' : '58%' },
  answer: largeText
    ? { alignItems: 'flex-start' }
    : { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-end' },
  wrapping: largeText ? {} : { flexBasis: '35%' },
  value: {
    maxWidth: '100%',
    fontFamily: FONTS.semiBold,
    textAlign: largeText ? 'left' : 'right',
  },
  copy: { marginVertical: -space.md, marginRight: -space.md },
}));
