import { memo } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';

const Divider = ({ inset = 0 }: { inset?: number }) => (
  <PaperDivider
    bold
    style={{ alignSelf: 'stretch', marginHorizontal: inset }}
  />
);

export default memo(Divider);
