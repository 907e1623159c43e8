import { Path, Rect } from 'react-native-svg';
import Scene from './Scene';

const ErrorArt = () => (
  <Scene>
    {ink => (
      <>
        <Rect x={48} y={32} width={96} height={74} rx={9} fill={ink.paper} />
        <Path d="M48 48v-7a9 9 0 0 1 9-9h78a9 9 0 0 1 9 9v7Z" fill={ink.main} />
        <Path
          d="M58 40h.1M66 40h.1M74 40h.1"
          stroke={ink.paper}
          strokeWidth={4}
        />
        <Path
          d="M61 63h46M61 75h30M61 87h20"
          stroke={ink.line}
          strokeWidth={4}
        />
        <Path
          d="M128 68l30 51H98Z"
          fill={ink.sun}
          stroke={ink.sun}
          strokeWidth={10}
        />
        <Path d="M128 85v16M128 112v.1" stroke={ink.deep} strokeWidth={6} />
      </>
    )}
  </Scene>
);

export default ErrorArt;
