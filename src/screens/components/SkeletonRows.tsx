import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { ROW_INSET } from './ListRow';
import Pulse from './Pulse';
import RowGroup from './RowGroup';
import Skeleton from './Skeleton';

const SkeletonRows = ({ count = 4 }: { count?: number }) => {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <Pulse key={index} style={styles.row}>
            <Skeleton still width={40} height={40} />
            <View style={styles.words}>
              <Skeleton still width={index % 2 ? '55%' : '75%'} />
              <Skeleton still width="40%" height={10} />
            </View>
            <Skeleton still width={56} />
          </Pulse>
        ))}
      </RowGroup>
    </View>
  );
};

export default memo(SkeletonRows);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: ROW_INSET,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.sm },
});
