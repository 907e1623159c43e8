import { View } from 'react-native';
import { useTheme } from '../../theme';

const Divider = ({ inset = 0 }: { inset?: number }) => {
  const { colours } = useTheme();
  return (
    <View
      style={{
        height: 1,
        marginHorizontal: inset,
        alignSelf: 'stretch',
        backgroundColor: colours.divider,
      }}
    />
  );
};

export default Divider;
