import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme, type Colours } from '../../theme';

const Spinner = ({ tone = 'accent' }: { tone?: keyof Colours }) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colours[tone]} />
  );
};

export default Spinner;
