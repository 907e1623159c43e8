import { Circle, Path, Rect } from 'react-native-svg';
import Scene from './Scene';

const InvestmentsArt = () => (
  <Scene>
    {ink => (
      <>
        <Circle cx={66} cy={46} r={13} fill={ink.sun} />
        <Rect x={52} y={100} width={28} height={24} rx={5} fill={ink.paper} />
        <Rect x={86} y={84} width={28} height={40} rx={5} fill={ink.sun} />
        <Rect x={120} y={64} width={28} height={60} rx={5} fill={ink.main} />
        <Path
          d="M134 63V42M100 83v-8M66 99v-4"
          stroke={ink.leaf}
          strokeWidth={3}
        />
        <Path
          d="M134 46c-1-14 7-23 22-23 0 14-8 23-22 23ZM100 76c0-8 4-12 12-12 0 8-4 12-12 12Z"
          fill={ink.leaf}
        />
        <Path
          d="M134 53c-12 0-19-7-19-18 12 0 19 6 19 18ZM100 78c-6 0-10-4-10-10 7 0 10 4 10 10ZM66 96c0-6 3-9 9-9 0 6-3 9-9 9Z"
          fill={ink.sprout}
        />
      </>
    )}
  </Scene>
);

export default InvestmentsArt;
