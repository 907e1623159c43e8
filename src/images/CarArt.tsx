import { Circle, Path, Rect } from 'react-native-svg';
import Scene from './Scene';

const CarArt = () => (
  <Scene>
    {ink => (
      <>
        <Path d="M64 106v11M136 106v11" stroke={ink.deep} strokeWidth={14} />
        <Path
          d="M60 76l9-27a10 10 0 0 1 9-7h44a10 10 0 0 1 9 7l9 27Z"
          fill={ink.main}
        />
        <Path
          d="M70 72l6-19a4 4 0 0 1 4-3h40a4 4 0 0 1 4 3l6 19Z"
          fill={ink.paper}
        />
        <Path d="M86 65l8-9M96 66l4-4" stroke={ink.line} strokeWidth={2.5} />
        <Path d="M49 70h6M145 70h6" stroke={ink.deep} strokeWidth={7} />
        <Rect x={50} y={74} width={100} height={38} rx={12} fill={ink.main} />
        <Circle cx={66} cy={89} r={7} fill={ink.sun} />
        <Circle cx={134} cy={89} r={7} fill={ink.sun} />
        <Path d="M86 85h28" stroke={ink.deep} strokeWidth={3} />
        <Rect x={80} y={94} width={40} height={12} rx={2.5} fill={ink.paper} />
        <Path
          d="M86 100h4M96 100h8M110 100h4"
          stroke={ink.deep}
          strokeWidth={3}
        />
      </>
    )}
  </Scene>
);

export default CarArt;
