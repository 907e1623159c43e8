import { useTranslation } from 'react-i18next';
import { ACCENTS, THEMES } from '../../../domain/customers/customer';
import { LANGUAGES } from '../../../domain/language';
import { usePreferences } from '../../hooks/usePreferences';
import { ACCENT_COLOURS, useTheme } from '../../theme';
import Card from '../components/Card';
import Segments from '../components/Segments';
import Swatches from '../components/Swatches';
import Text from '../components/Text';

const AppearanceCard = () => {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { theme, accent, language, choose } = usePreferences();

  return (
    <Card>
      <Text variant="label">{t('settings.theme')}</Text>
      <Segments
        label={t('settings.theme')}
        options={THEMES.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={theme}
        onChange={value => choose({ theme: value })}
      />
      <Swatches
        label={t('settings.accent')}
        options={ACCENTS.map(value => ({
          value,
          label: t(`settings.accents.${value}`),
          colour: ACCENT_COLOURS[value][dark ? 'dark' : 'light'].accent,
        }))}
        value={accent}
        onChange={value => choose({ accent: value })}
      />
      <Text variant="label">{t('settings.language')}</Text>
      <Segments
        label={t('settings.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={language}
        onChange={value => choose({ language: value })}
      />
      <Text variant="caption" tone="muted">
        {t('settings.languageReach')}
      </Text>
    </Card>
  );
};

export default AppearanceCard;
