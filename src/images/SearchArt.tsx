import { Circle, Path, Rect } from 'react-native-svg';
import Scene from './Scene';

const SearchArt = () => (
  <Scene>
    {ink => (
      <>
        <Rect x={54} y={26} width={74} height={98} rx={8} fill={ink.paper} />
        <Path
          d="M82 44h32M82 64h24M82 84h14M82 104h20"
          stroke={ink.line}
          strokeWidth={4}
        />
        {[38, 58, 78, 98].map(y => (
          <Rect
            key={y}
            x={63}
            y={y}
            width={12}
            height={12}
            rx={3}
            fill={y === 58 ? ink.sun : ink.line}
          />
        ))}
        <Path d="M140 96l19 21" stroke={ink.gold} strokeWidth={10} />
        <Circle
          cx={122}
          cy={76}
          r={25}
          fill={ink.paper}
          stroke={ink.main}
          strokeWidth={8}
        />
        <Path
          d="M108 74a14 14 0 0 1 12-12"
          stroke={ink.line}
          strokeWidth={3.5}
        />
      </>
    )}
  </Scene>
);

export default SearchArt;
