import { Circle, Path, Rect } from 'react-native-svg';
import Scene from './Scene';

const InboxArt = () => (
  <Scene>
    {ink => (
      <>
        <Path d="M54 66l46-36 46 36v50H54Z" fill={ink.deep} />
        <Rect x={66} y={36} width={68} height={66} rx={6} fill={ink.paper} />
        <Path
          d="M78 52h26M78 63h44M78 74h36"
          stroke={ink.line}
          strokeWidth={4}
        />
        <Path
          d="M54 66l46 30 46-30v50a8 8 0 0 1-8 8H62a8 8 0 0 1-8-8Z"
          fill={ink.main}
        />
        <Circle cx={100} cy={98} r={11} fill={ink.sun} />
        <Path d="M95 103c0-7 3-10 10-10 0 7-3 10-10 10Z" fill={ink.leaf} />
        <Path
          d="M146 38l6-7M151 49l9-2M137 30l1-8"
          stroke={ink.sun}
          strokeWidth={3.5}
        />
      </>
    )}
  </Scene>
);

export default InboxArt;
