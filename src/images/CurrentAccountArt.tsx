import { Circle, Path, Rect } from 'react-native-svg';
import Panorama, { Cloud, INK } from './Panorama';

/** A town square, with a phone standing among the houses. */
const CurrentAccountArt = () => (
  <Panorama sky="blue">
    <Circle cx={326} cy={32} r={17} fill={INK.sun} />
    <Cloud x={78} y={34} />
    <Path d="M0 104c50-26 96-14 150 2s140-34 210-12v40H0Z" fill={INK.sprout} />

    <Rect x={24} y={48} width={26} height={86} fill={INK.paper} />
    <Path d="M20 49l17-25 17 25Z" fill={INK.coral} />
    <Circle cx={37} cy={64} r={7} fill={INK.glass} />
    <Path d="M37 60v4h3" stroke={INK.navy} strokeWidth={1.5} />
    <Path d="M32 98V88a5 5 0 0 1 10 0v10Z" fill={INK.line} />

    <Rect x={56} y={68} width={72} height={66} fill={INK.sun} />
    <Path d="M51 69l10-13h62l10 13Z" fill={INK.coral} />
    <Path
      d="M66 76h11v13H66ZM87 76h11v13H87ZM108 76h11v13h-11ZM64 108h34v17H64Z"
      fill={INK.paper}
    />
    <Rect x={104} y={106} width={16} height={28} fill={INK.navy} />
    <Path
      d="M58 96h68l4 10a6.3 5 0 0 1-12.6 0 6.3 5 0 0 1-12.7 0 6.3 5 0 0 1-12.7 0 6.3 5 0 0 1-12.7 0 6.3 5 0 0 1-12.7 0 6.3 5 0 0 1-12.6 0Z"
      fill={INK.teal}
    />

    <Rect x={144} y={16} width={72} height={126} rx={12} fill={INK.night} />
    <Rect x={148} y={20} width={64} height={118} rx={9} fill={INK.paper} />
    <Path d="M148 66V29a9 9 0 0 1 9-9h46a9 9 0 0 1 9 9v37Z" fill={INK.blue} />
    <Path d="M157 38h16" stroke={INK.glass} strokeWidth={3} />
    <Path d="M159 51h30" stroke={INK.paper} strokeWidth={8} />
    <Circle cx={161} cy={80} r={6} fill={INK.teal} />
    <Circle cx={161} cy={99} r={6} fill={INK.amber} />
    <Circle cx={161} cy={118} r={6} fill={INK.violet} />
    <Path
      d="M174 80h29M174 99h20M174 118h25"
      stroke={INK.line}
      strokeWidth={4}
    />
    <Circle
      cx={216}
      cy={42}
      r={13}
      fill={INK.teal}
      stroke={INK.paper}
      strokeWidth={3}
    />
    <Path d="M210 42l4 4 8-8" stroke={INK.paper} strokeWidth={3} />

    <Rect x={236} y={78} width={62} height={56} fill={INK.coral} />
    <Path d="M231 79l36-21 36 21Z" fill={INK.navy} />
    <Path
      d="M245 86h9v11h-9ZM263 86h9v11h-9ZM281 86h9v11h-9ZM243 134v-20a6 6 0 0 1 12 0v20ZM261 134v-20a6 6 0 0 1 12 0v20ZM279 134v-20a6 6 0 0 1 12 0v20Z"
      fill={INK.paper}
    />
    <Path
      d="M318 134c-12-12-8-44 0-62 8 18 12 50 0 62ZM339 134c-10-9-7-31 0-45 7 14 10 36 0 45Z"
      fill={INK.teal}
    />
  </Panorama>
);

export default CurrentAccountArt;
