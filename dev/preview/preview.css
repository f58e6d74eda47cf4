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

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../../src/assets/fonts/JetBrainsMono-Bold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../../src/assets/fonts/JetBrainsMono-Regular.ttf');
}

/* A phone lets the list lock its scrolling during a drag. A browser decides before the touch. */
[data-testid='drag-handle'] {
  touch-action: none;
}
