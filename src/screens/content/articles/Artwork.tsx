import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Article } from '../../../../domain/content/article';
import { useDevice } from '../../../native/DeviceContext';
import { makeStyles, radius } from '../../../theme';
import { CATEGORY_LOOKS } from '../categoryLooks';

interface Props {
  article: Article;
  /** By default it is shaped to head a card. */
  style?: StyleProp<ViewStyle>;
}

/** The category's icon shows until the picture covers it, and stays if it cannot be fetched. */
const Artwork = ({ article, style }: Props) => {
  const { serverUrl } = useDevice();
  const styles = useStyles();
  const { icon: Icon, colour } = CATEGORY_LOOKS[article.category];

  return (
    <View aria-hidden style={[styles.frame, style ?? styles.cardHead]}>
      <Icon size={32} color={colour} />
      <Image
        accessibilityIgnoresInvertColors
        source={{ uri: serverUrl + article.imageUrl, cache: 'force-cache' }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

export default Artwork;

const useStyles = makeStyles(({ colours }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.tint,
  },
  cardHead: {
    aspectRatio: 2,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
}));
