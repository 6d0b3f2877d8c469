/* Android's system font, so that text measures the same on every computer. */
@font-face {
  font-family: Roboto;
  font-weight: 100 900;
  src: url('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2');
}

@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}
