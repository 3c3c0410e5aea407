@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';
@import '@fontsource/noto-sans-devanagari/400.css';
@import '@fontsource/noto-sans-devanagari/500.css';
@import '@fontsource/noto-sans-devanagari/700.css';

/* Makes the browser look like an Android phone. */
* {
  font-family: Roboto, 'Noto Sans Devanagari', sans-serif !important;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

svg {
  flex-shrink: 0;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #1a1a1a;
}

#root {
  display: flex;
}
