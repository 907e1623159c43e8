import { Circle, Path, Rect } from 'react-native-svg';
import Scene from './Scene';

const MovementsArt = () => (
  <Scene>
    {ink => (
      <>
        <Path d="M72 22l7 5 7-5 7 5 7-5 7 5 7-5v56H72Z" fill={ink.paper} />
        <Path
          d="M80 38h26M80 47h16M80 56h22"
          stroke={ink.line}
          strokeWidth={3.5}
        />
        <Circle cx={132} cy={56} r={14} fill={ink.sun} />
        <Path
          d="M136 51a6.5 6.5 0 1 0 0 10M123 54.5h9M123 58h9"
          stroke={ink.gold}
          strokeWidth={2}
        />
        <Rect x={52} y={64} width={98} height={60} rx={10} fill={ink.main} />
        <Path
          d="M62 74h78"
          stroke={ink.paper}
          strokeOpacity={0.4}
          strokeWidth={2}
          strokeDasharray="4 6"
        />
        <Rect x={120} y={85} width={35} height={22} rx={8} fill={ink.deep} />
        <Circle cx={132} cy={96} r={4} fill={ink.sun} />
      </>
    )}
  </Scene>
);

export default MovementsArt;
