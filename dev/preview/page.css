@font-face {
  font-family: Lexend-Regular;
  src: url('../../mobile/assets/fonts/Lexend-Regular.ttf');
}
@font-face {
  font-family: Lexend-Medium;
  src: url('../../mobile/assets/fonts/Lexend-Medium.ttf');
}
@font-face {
  font-family: Lexend-SemiBold;
  src: url('../../mobile/assets/fonts/Lexend-SemiBold.ttf');
}
@font-face {
  font-family: Lexend-Bold;
  src: url('../../mobile/assets/fonts/Lexend-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}
