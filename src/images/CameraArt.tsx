import { Circle, Path, Rect } from 'react-native-svg';
import Scene from './Scene';

const CameraArt = () => (
  <Scene>
    {ink => (
      <>
        <Path
          d="M80 54l6-12a6 6 0 0 1 5-3h18a6 6 0 0 1 5 3l6 12Z"
          fill={ink.main}
        />
        <Rect x={59} y={45} width={14} height={10} rx={3} fill={ink.gold} />
        <Rect x={50} y={52} width={100} height={72} rx={12} fill={ink.main} />
        <Circle cx={100} cy={88} r={26} fill={ink.paper} />
        <Circle cx={100} cy={88} r={18} fill={ink.deep} />
        <Path d="M90 86a10 10 0 0 1 8-8" stroke={ink.paper} strokeWidth={3} />
        <Circle cx={136} cy={66} r={5} fill={ink.sun} />
        <Path
          d="M150 42l6-7M157 53l8-2M139 38v-8"
          stroke={ink.sun}
          strokeWidth={3.5}
        />
      </>
    )}
  </Scene>
);

export default CameraArt;
