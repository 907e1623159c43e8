import { Circle, G, Path, Rect } from 'react-native-svg';
import Panorama, { Cloud, INK } from './Panorama';

const COINS = [
  [190, 86],
  [255, 66],
  [279, 38],
  [286, 74],
  [313, 60],
] as const;

/** A watered seedling, a sapling, and a tree that bears coins. */
const TimeDepositArt = () => (
  <Panorama sky="amber">
    <Circle cx={168} cy={32} r={17} fill={INK.sun} />
    <Cloud x={172} y={48} />
    <Path d="M0 112c60-20 110 6 180 0s120-26 180-12v34H0Z" fill={INK.sprout} />

    <G transform="rotate(24 56 56)">
      <Path d="M36 42c-22-2-22 28 0 28" stroke={INK.navy} strokeWidth={5} />
      <Path d="M72 68l26-24" stroke={INK.blue} strokeWidth={7} />
      <Path d="M92 39l12-5 5 13-8 3Z" fill={INK.navy} />
      <Rect x={34} y={34} width={42} height={44} rx={6} fill={INK.blue} />
      <Path
        d="M55 45c3 5 8 9 8 14a8 8 0 0 1-16 0c0-5 5-9 8-14Z"
        fill={INK.paper}
      />
    </G>
    <Path
      d="M111 76l1 5M120 72l3 5M113 89v4M125 85l1 5"
      stroke={INK.blue}
      strokeWidth={2.5}
    />

    <Path d="M120 133v-20" stroke={INK.green} strokeWidth={3} />
    <Path d="M120 116c0-11 6-16 16-16 0 10-6 16-16 16Z" fill={INK.green} />
    <Path d="M120 122c-10 0-15-6-15-14 10 0 15 5 15 14Z" fill={INK.teal} />

    <Circle cx={184} cy={90} r={22} fill={INK.green} />
    <Path d="M184 133v-30m0 10l-8-9" stroke={INK.bark} strokeWidth={4} />

    <Circle cx={256} cy={68} r={26} fill={INK.teal} />
    <Circle cx={308} cy={66} r={28} fill={INK.teal} />
    <Circle cx={280} cy={44} r={31} fill={INK.teal} />
    <Circle cx={282} cy={72} r={27} fill={INK.teal} />
    <Path
      d="M282 133V92m0 18l-15-18m15 12l15-14"
      stroke={INK.bark}
      strokeWidth={7}
    />
    {COINS.map(([x, y]) => (
      <G key={x}>
        <Circle cx={x} cy={y} r={9} fill={INK.sun} />
        <Path
          d={`M${x + 3} ${y - 3.5}a4.5 4.5 0 1 0 0 7M${x - 6} ${y}h7`}
          stroke={INK.bark}
          strokeWidth={1.4}
        />
      </G>
    ))}
    <Path
      d="M310 129h18M312 122h18M309 115h18"
      stroke={INK.amber}
      strokeWidth={6}
    />
  </Panorama>
);

export default TimeDepositArt;
