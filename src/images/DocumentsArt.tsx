import { Path } from 'react-native-svg';
import Scene from './Scene';

const DocumentsArt = () => (
  <Scene>
    {ink => (
      <>
        <Path
          d="M50 46a6 6 0 0 1 5-7l50-9 16 84-52 9a6 6 0 0 1-7-5Z"
          fill={ink.main}
        />
        <Path
          d="M78 22h42l18 18v77a7 7 0 0 1-7 7H78a7 7 0 0 1-7-7V29a7 7 0 0 1 7-7Z"
          fill={ink.paper}
        />
        <Path d="M120 22l18 18h-13a5 5 0 0 1-5-5Z" fill={ink.line} />
        <Path
          d="M83 42h22M83 56h42M83 67h42M83 78h28"
          stroke={ink.line}
          strokeWidth={4}
        />
        <Path
          d="M83 108c8-18 12-14 8-2 5-8 8-7 9 0 5-5 8 2 18 0"
          stroke={ink.main}
          strokeWidth={2.5}
        />
        <Path d="M128 94l25-35a5 5 0 0 1 9 6l-25 35Z" fill={ink.gold} />
        <Path d="M128 94l9 6-13 8Z" fill={ink.deep} />
      </>
    )}
  </Scene>
);

export default DocumentsArt;
