@font-face {
  font-family: Lexend;
  font-weight: 400;
  src: url('../../../mobile/assets/fonts/Lexend-Regular.ttf');
}

@font-face {
  font-family: Lexend;
  font-weight: 600;
  src: url('../../../mobile/assets/fonts/Lexend-SemiBold.ttf');
}

@font-face {
  font-family: Lexend;
  font-weight: 700;
  src: url('../../../mobile/assets/fonts/Lexend-Bold.ttf');
}
