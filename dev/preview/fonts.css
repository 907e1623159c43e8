@font-face {
  font-family: Montserrat-Medium;
  src: url('../../assets/fonts/Montserrat-Medium.ttf');
}

@font-face {
  font-family: Montserrat-SemiBold;
  src: url('../../assets/fonts/Montserrat-SemiBold.ttf');
}

@font-face {
  font-family: Montserrat-Bold;
  src: url('../../assets/fonts/Montserrat-Bold.ttf');
}

html {
  font-synthesis: none;
  text-rendering: geometricPrecision;
}
