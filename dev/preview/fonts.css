/* Families are the PostScript names, as on iOS and Android. */
@font-face {
  font-family: 'Barlow-Medium';
  src: url('../../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: 'Barlow-Bold';
  src: url('../../assets/fonts/Barlow-Bold.ttf');
}
@font-face {
  font-family: 'Barlow-ExtraBold';
  src: url('../../assets/fonts/Barlow-ExtraBold.ttf');
}
@font-face {
  font-family: 'BarlowCondensed-Bold';
  src: url('../../assets/fonts/BarlowCondensed-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Phones do not hint glyphs, and hinting distorts Barlow on a display with a pixel ratio of 1. */
* {
  text-rendering: geometricPrecision;
}
