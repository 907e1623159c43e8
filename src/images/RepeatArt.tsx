import { Circle, Path, Rect } from 'react-native-svg';
import Scene from './Scene';

const RepeatArt = () => (
  <Scene>
    {ink => (
      <>
        <Rect x={70} y={20} width={60} height={104} rx={11} fill={ink.main} />
        <Rect x={75} y={26} width={50} height={92} rx={7} fill={ink.paper} />
        <Path d="M93 32h14M86 94h28" stroke={ink.line} strokeWidth={3.5} />
        <Path
          d="M87 62v-2a7 7 0 0 1 7-7h19m-6-6l6 6-6 6M113 66v2a7 7 0 0 1-7 7H87m6 6l-6-6 6-6"
          stroke={ink.main}
          strokeWidth={3.5}
        />
        <Rect x={83} y={102} width={34} height={10} rx={4} fill={ink.main} />
        <Circle cx={138} cy={42} r={16} fill={ink.sun} />
        <Path d="M140 32l-9 12h6l-1 8 9-12h-6Z" fill={ink.paper} />
        <Path
          d="M48 62h14M42 72h20M52 82h10"
          stroke={ink.main}
          strokeOpacity={0.5}
          strokeWidth={3.5}
        />
      </>
    )}
  </Scene>
);

export default RepeatArt;
