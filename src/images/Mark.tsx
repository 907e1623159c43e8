import Svg, { Path } from 'react-native-svg';
import { MARK_PATH } from '../../domain/brand';

const Mark = ({ size, colour }: { size: number; colour: string }) => (
  <Svg width={size} height={size} viewBox="0 0 48 48">
    <Path d={MARK_PATH} fill={colour} fillRule="evenodd" />
  </Svg>
);

export default Mark;
