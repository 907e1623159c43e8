import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Segments from '../../components/Segments';
import { PAPER_FAMILIES, type Paper, type SlipFormProps } from './papers';
import SlipDrawing from './SlipDrawing';

/** Holds a slip's fields, under the choice of paper and its drawing. */
const PaperCard = ({
  paper,
  prefill,
  onPaperChange,
  children,
}: SlipFormProps & { children: ReactNode }) => {
  const { t } = useTranslation();
  const family =
    PAPER_FAMILIES.find(papers => papers.some(each => each === paper)) ?? [];

  return (
    <Card>
      {family.length > 1 && !prefill && (
        <Segments<Paper>
          label={t('slips.paperType')}
          options={family.map(value => ({
            value,
            label: t(`slips.papers.${value}.short`),
          }))}
          value={paper}
          onChange={onPaperChange}
        />
      )}
      <SlipDrawing paper={paper} />
      {children}
    </Card>
  );
};

export default PaperCard;
