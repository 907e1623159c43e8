import { Circle, Path, Rect } from 'react-native-svg';
import Panorama, { Cloud, INK } from './Panorama';

/** A house with new solar panels, and a bicycle outside. */
const PersonalLoanArt = () => (
  <Panorama sky="teal">
    <Circle cx={58} cy={38} r={20} fill={INK.sun} />
    <Cloud x={98} y={44} />
    <Cloud x={304} y={32} />
    <Path d="M0 96c60-18 100 14 170 8s130-30 190-10v40H0Z" fill={INK.sprout} />

    <Rect x={254} y={22} width={13} height={20} fill={INK.bark} />
    <Rect x={160} y={74} width={124} height={60} fill={INK.paper} />
    <Path d="M148 78l24-44h100l24 44Z" fill={INK.coral} />
    <Path d="M168 70l15-29h68l12 29Z" fill={INK.navy} />
    <Path
      d="M176 55.5h81M200 41l-8 29M217 41l-1 29M234 41l5 29"
      stroke={INK.glass}
      strokeWidth={1.2}
    />
    <Path d="M210 134v-30a12 12 0 0 1 24 0v30Z" fill={INK.blue} />
    <Circle cx={228} cy={115} r={1.8} fill={INK.sun} />
    <Path d="M172 91h25v22h-25ZM247 91h25v22h-25Z" fill={INK.sun} />
    <Path
      d="M184.5 91v22M172 102h25M259.5 91v22M247 102h25"
      stroke={INK.paper}
      strokeWidth={2}
    />
    <Path d="M171 115h27M246 115h27" stroke={INK.teal} strokeWidth={4} />

    <Circle cx={322} cy={88} r={21} fill={INK.teal} />
    <Path d="M322 133V94m0 14l8-9" stroke={INK.bark} strokeWidth={4} />

    <Circle cx={54} cy={115} r={16} stroke={INK.night} strokeWidth={3} />
    <Circle cx={110} cy={115} r={16} stroke={INK.night} strokeWidth={3} />
    <Path
      d="M54 115l16-23h32l-22 23ZM80 115L67 85M110 115L99 82"
      stroke={INK.blue}
      strokeWidth={3.5}
    />
    <Path d="M61 84h12M92 80h8" stroke={INK.night} strokeWidth={4} />
    <Path d="M112 82c-3-8 0-13 5-16 3 6 1 12-5 16Z" fill={INK.green} />
    <Path d="M104 81h19l-3 13h-13Z" fill={INK.amber} />
  </Panorama>
);

export default PersonalLoanArt;
