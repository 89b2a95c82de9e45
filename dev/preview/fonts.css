@font-face {
  font-family: 'Literata-Regular';
  src: url('../../assets/fonts/Literata-Regular.ttf');
}
@font-face {
  font-family: 'Literata-SemiBold';
  src: url('../../assets/fonts/Literata-SemiBold.ttf');
}
@font-face {
  font-family: 'Literata-Bold';
  src: url('../../assets/fonts/Literata-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
