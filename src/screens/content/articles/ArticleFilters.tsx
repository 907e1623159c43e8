import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ARTICLE_CATEGORIES,
  ARTICLE_KINDS,
  type ArticleFilter,
} from '../../../../domain/content/article';
import { space } from '../../../theme';
import Chip from '../../components/Chip';
import IconTile from '../../components/IconTile';
import OptionSheet from '../../components/OptionSheet';
import Row from '../../components/Row';
import { CATEGORY_LOOKS } from '../categoryLooks';

interface Props {
  filter: ArticleFilter;
  onChange(change: ArticleFilter): void;
}

const ArticleFilters = ({ filter: { kind, category }, onChange }: Props) => {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <Row wrap gap={space.sm} lineGap={0}>
        {ARTICLE_KINDS.map(each => (
          <Chip
            key={each}
            label={t(`content.articles.kinds.${each}`)}
            selected={each === kind}
            onPress={() => onChange({ kind: each === kind ? undefined : each })}
          />
        ))}
        <Chip
          label={
            category
              ? t(`content.categories.${category}`)
              : t('content.articles.category')
          }
          selected={!!category}
          trailingIcon={category ? undefined : ChevronDown}
          onPress={() => setChoosing(true)}
          onRemove={category && (() => onChange({ category: undefined }))}
        />
      </Row>
      <OptionSheet
        visible={choosing}
        title={t('content.articles.category')}
        options={ARTICLE_CATEGORIES.map(value => ({
          value,
          label: t(`content.categories.${value}`),
          leading: <IconTile {...CATEGORY_LOOKS[value]} size={32} />,
        }))}
        value={category}
        onChange={chosen => onChange({ category: chosen })}
        onClose={() => setChoosing(false)}
      />
    </>
  );
};

export default ArticleFilters;
