import { Circle, Path, Rect } from 'react-native-svg';
import Scene from './Scene';

const LockedArt = () => (
  <Scene>
    {ink => (
      <>
        <Path
          d="M79 66V48a21 21 0 0 1 42 0v18"
          stroke={ink.line}
          strokeWidth={10}
        />
        <Rect x={62} y={62} width={76} height={62} rx={12} fill={ink.main} />
        <Circle cx={100} cy={87} r={8} fill={ink.paper} />
        <Path d="M100 90v14" stroke={ink.paper} strokeWidth={6} />
        <Circle
          cx={142}
          cy={104}
          r={18}
          fill={ink.paper}
          stroke={ink.sun}
          strokeWidth={5}
        />
        <Path d="M142 95v9l6 5" stroke={ink.deep} strokeWidth={3} />
      </>
    )}
  </Scene>
);

export default LockedArt;
