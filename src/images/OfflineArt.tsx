import { Circle, Path } from 'react-native-svg';
import Scene from './Scene';

const OfflineArt = () => (
  <Scene>
    {ink => (
      <>
        <Circle cx={134} cy={42} r={17} fill={ink.sun} />
        <Path
          d="M68 88a19 19 0 0 1-2-38 29 29 0 0 1 56-4 21 21 0 1 1 8 42Z"
          fill={ink.paper}
        />
        <Path
          d="M82 59a24 24 0 0 1 32 0M89 68a13 13 0 0 1 18 0M98 77v.1"
          stroke={ink.line}
          strokeWidth={4.5}
        />
        <Path
          d="M46 123c4-12 12-15 26-15M128 108c14 0 22 3 26 15"
          stroke={ink.main}
          strokeWidth={4}
        />
        <Path d="M88 103h8M88 113h8" stroke={ink.gold} strokeWidth={3.5} />
        <Path
          d="M89 97v22h-8a11 11 0 0 1 0-22ZM111 97v22h8a11 11 0 0 0 0-22Z"
          fill={ink.main}
        />
      </>
    )}
  </Scene>
);

export default OfflineArt;
