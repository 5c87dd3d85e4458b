@import '@fontsource/roboto/300.css';
@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
  text-underline-offset: 3px;
}

/* A phone draws neither scroll bars nor a focus ring around a text input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-web draws a small switch with a teal thumb. This gives it the phone's shape. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;

  > div:nth-child(1) {
    height: 100% !important;
    border-radius: 15px !important;
  }

  > div:nth-child(2) {
    top: 3px;
    width: 24px !important;
    height: 24px !important;
    margin-left: 3px !important;
    background: white !important;
  }

  &:has(> :checked) > div:nth-child(2) {
    margin-left: -27px !important;
  }
}
