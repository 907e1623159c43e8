import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Sector } from '../../../../domain/content/loanBook';
import { makeStyles, space, TOUCH_TARGET, useTheme } from '../../../theme';
import Amount from '../../components/Amount';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { CATEGORY_LOOKS } from '../categoryLooks';

interface Props {
  sector: Sector;
  shareCents: number;
  /** The share is of an example, and says nothing about the customer. */
  example: boolean;
}

const SectorRow = ({ sector, shareCents, example }: Props) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { icon: Icon, colour } = CATEGORY_LOOKS[sector];

  return (
    <Touchable
      style={styles.row}
      onPress={() =>
        navigation.navigate('Articles', { kind: 'project', category: sector })
      }
    >
      <Icon size={20} color={colour} />
      <View style={styles.words}>
        <Text variant="small" style={styles.name}>
          {t(`content.categories.${sector}`)}
        </Text>
        <Amount variant="label" cents={shareCents} alwaysShown={example} />
      </View>
      <ChevronRight size={16} color={colours.muted} />
    </Touchable>
  );
};

export default SectorRow;

const useStyles = makeStyles(({ largeText }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: largeText ? space.sm : space.xs,
  },
  words: {
    flex: 1,
    marginLeft: space.sm,
    columnGap: space.sm,
    ...(!largeText && {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    }),
  },
  name: { flexShrink: 1 },
}));
