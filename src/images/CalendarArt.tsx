import { Circle, Path, Rect } from 'react-native-svg';
import Scene from './Scene';

const CalendarArt = () => (
  <Scene>
    {ink => (
      <>
        <Rect x={54} y={34} width={92} height={90} rx={10} fill={ink.paper} />
        <Path
          d="M54 58V44a10 10 0 0 1 10-10h72a10 10 0 0 1 10 10v14Z"
          fill={ink.main}
        />
        <Path d="M77 27v14M123 27v14" stroke={ink.sun} strokeWidth={6} />
        <Path
          d="M69 73h64M69 90h64M69 107h44"
          stroke={ink.line}
          strokeWidth={7}
          strokeDasharray="4 15"
        />
        <Circle cx={142} cy={106} r={18} fill={ink.leaf} />
        <Path d="M134 106l6 6 10-12" stroke={ink.paper} strokeWidth={4} />
      </>
    )}
  </Scene>
);

export default CalendarArt;
