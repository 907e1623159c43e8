import { Circle, G, Path, Rect } from 'react-native-svg';
import Panorama, { Cloud, INK } from './Panorama';

/** A large card between a bag of vegetables and a suitcase. */
const CreditCardArt = () => (
  <Panorama sky="violet">
    <Circle cx={322} cy={32} r={16} fill={INK.sun} />
    <Cloud x={28} y={36} />
    <Path
      d="M0 100c70-16 110 22 190 14s110-26 170-14v34H0Z"
      fill={INK.sprout}
    />

    <Path d="M44 92c-12-8-14-22-10-32 10 6 16 18 10 32Z" fill={INK.green} />
    <Path d="M48 92c-4-14 0-28 9-35 5 12 2 26-9 35Z" fill={INK.teal} />
    <Path d="M68 94l12-30" stroke={INK.sun} strokeWidth={11} />
    <Circle cx={59} cy={86} r={9} fill={INK.coral} />
    <Path d="M30 88h54l-4 46H34Z" fill={INK.amber} />
    <Path d="M46 100c0 16 22 16 22 0" stroke={INK.paper} strokeWidth={3} />

    <Rect
      x={118}
      y={30}
      width={134}
      height={86}
      rx={10}
      fill={INK.violet}
      transform="rotate(7 185 73)"
    />
    <G transform="rotate(-8 180 70)">
      <Rect x={110} y={26} width={140} height={88} rx={10} fill={INK.blue} />
      <Path
        d="M110 92c40-20 80 14 140-18v30a10 10 0 0 1-10 10H120a10 10 0 0 1-10-10Z"
        fill={INK.navy}
      />
      <Rect x={124} y={54} width={22} height={17} rx={4} fill={INK.sun} />
      <Path d="M125 62.5h20M135 55v15" stroke={INK.amber} strokeWidth={1.2} />
      <Path
        d="M154 58a8 8 0 0 1 0 9M159 55a13 13 0 0 1 0 15"
        stroke={INK.paper}
        strokeWidth={2}
      />
      <Path
        d="M226 35c4 6 11 12 11 19a11 11 0 0 1-22 0c0-7 7-13 11-19Z"
        fill={INK.paper}
      />
      <Path
        d="M226 50v11m0-6l4-4m-4 6l-4-4"
        stroke={INK.blue}
        strokeWidth={1.6}
      />
      <Path d="M126 101h26m8 0h20" stroke={INK.paper} strokeWidth={4} />
    </G>

    <Path d="M295 88v-9h20v9" stroke={INK.bark} strokeWidth={4} />
    <Rect x={274} y={87} width={62} height={47} rx={7} fill={INK.coral} />
    <Path d="M284 87h5v46h-5ZM321 87h5v46h-5Z" fill={INK.sun} />
    <Circle cx={305} cy={109} r={8} fill={INK.paper} />
    <Path
      d="M276 42v10m-5-5h10M94 34v8m-4-4h8"
      stroke={INK.violet}
      strokeWidth={2.5}
    />
  </Panorama>
);

export default CreditCardArt;
