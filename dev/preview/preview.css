@font-face {
  font-family: LimewaterSans-Regular;
  src: url('../../assets/fonts/LimewaterSans-Regular.ttf');
}
@font-face {
  font-family: LimewaterSans-SemiBold;
  src: url('../../assets/fonts/LimewaterSans-SemiBold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone draws neither scroll bars that take up width nor a focus ring inside a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
