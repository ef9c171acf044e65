/* Each family is named by its PostScript name, which is how iOS and Android resolve it. */
@font-face {
  font-family: 'Barlow-Medium';
  src: url('../../assets/fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: 'Barlow-Regular';
  src: url('../../assets/fonts/Barlow-Regular.ttf');
}

@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}

@font-face {
  font-family: 'BarlowSemiCondensed-Bold';
  src: url('../../assets/fonts/BarlowSemiCondensed-Bold.ttf');
}

@font-face {
  font-family: 'BarlowSemiCondensed-Medium';
  src: url('../../assets/fonts/BarlowSemiCondensed-Medium.ttf');
}

@font-face {
  font-family: 'BarlowSemiCondensed-SemiBold';
  src: url('../../assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
}

html {
  color-scheme: light dark;
  background: light-dark(#d8d6d1, #000);
  -webkit-tap-highlight-color: transparent;
}

/* The transform makes body the containing block of modals, which are position: fixed. */
body {
  max-width: 430px;
  margin: 0 auto;
  transform: translateZ(0);
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* A phone draws no focus ring around a text field. */
#root :is(input, textarea) {
  outline: none;
}

#dev-controls {
  display: none;
  position: absolute;
  top: 24px;
  left: calc(100% + 24px);
  width: 220px;
  max-height: calc(100% - 48px);
  overflow-y: auto;
  gap: 10px;
  font: 14px system-ui;
}

#dev-controls label {
  display: grid;
  gap: 4px;
}

@media (min-width: 940px) {
  #dev-controls {
    display: grid;
  }
}
