import { View } from 'react-native';
import { blocksOf } from '../../../../domain/content/articleText';
import { makeStyles, space } from '../../../theme';
import Text from '../../components/Text';

const ArticleBody = ({ body }: { body: string }) => {
  const styles = useStyles();
  return (
    <View style={styles.body}>
      {blocksOf(body).map(({ kind, text }, index) => (
        <View key={index} style={kind !== 'paragraph' && styles[kind]}>
          {kind === 'heading' ? (
            <Text role="heading" aria-level={3} variant="title">
              {text}
            </Text>
          ) : (
            <Text
              selectable
              variant={kind === 'quote' ? 'strong' : 'body'}
              tone={kind === 'quote' ? 'onTint' : 'text'}
              style={styles.reading}
            >
              {text}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
};

export default ArticleBody;

const useStyles = makeStyles(({ colours, type }) => ({
  body: {
    gap: space.lg,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  reading: { lineHeight: type.body.fontSize * 1.65 },
  heading: { marginTop: space.sm, marginBottom: -space.sm },
  quote: {
    marginVertical: space.xs,
    paddingLeft: space.lg,
    borderLeftWidth: 3,
    borderColor: colours.accent,
  },
}));
