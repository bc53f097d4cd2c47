@font-face {
  font-family: Fredoka-Medium;
  src: url('../assets/fonts/Fredoka-Medium.ttf');
}
@font-face {
  font-family: Fredoka-SemiBold;
  src: url('../assets/fonts/Fredoka-SemiBold.ttf');
}
