import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles, space } from '../../../theme';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';
import type { FrameProps } from './frameProps';
import Title from './Title';

export const TOP_BAR_HEIGHT = 62;

const TopBar = ({
  title,
  variant = 'stack',
  titleContent,
  actions,
  onBack,
  onRefresh,
}: FrameProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const leave = variant === 'stack' ? navigation?.goBack : undefined;
  const goBack = onBack === undefined ? leave : onBack;

  return (
    <Row style={styles.bar}>
      {goBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          tone="tile"
          onPress={goBack}
          style={styles.back}
        />
      )}
      <Title
        aria-label={titleContent ? title : undefined}
        accessibilityActions={
          onRefresh && [{ name: 'refresh', label: t('common.refresh') }]
        }
        onAccessibilityAction={() => onRefresh?.()}
        style={styles.title}
      >
        {titleContent ?? (
          <Text
            variant={variant === 'tab' ? 'headline' : 'title'}
            tone="onBand"
          >
            {title}
          </Text>
        )}
      </Title>
      {!!actions && (
        <Row gap={0} style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
};

export default TopBar;

const useStyles = makeStyles(({ colours }) => ({
  bar: {
    minHeight: TOP_BAR_HEIGHT,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  back: { backgroundColor: colours.onBand },
  title: { flex: 1 },
  actions: { marginRight: -space.sm },
}));
