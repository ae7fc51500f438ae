@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Italic';
  src: url('../../assets/fonts/Inter-Italic.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Manrope-Bold';
  src: url('../../assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: 'Manrope-ExtraBold';
  src: url('../../assets/fonts/Manrope-ExtraBold.ttf');
}

/* A phone matches its own Devanagari to the font's weight. A browser has to be told. */
@font-face {
  font-family: 'Inter-SemiBold';
  src:
    local('Noto Sans Devanagari Bold'), local('Kohinoor Devanagari Bold'), local('Nirmala UI Bold');
  unicode-range: U+0900-097F;
}

@font-face {
  font-family: 'Manrope-Bold';
  src:
    local('Noto Sans Devanagari Bold'), local('Kohinoor Devanagari Bold'), local('Nirmala UI Bold');
  unicode-range: U+0900-097F;
}

@font-face {
  font-family: 'Manrope-ExtraBold';
  src:
    local('Noto Sans Devanagari Bold'), local('Kohinoor Devanagari Bold'), local('Nirmala UI Bold');
  unicode-range: U+0900-097F;
}

@font-face {
  font-family: 'MaterialIcons-Regular';
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  min-width: 0;
  margin: 0;
  overflow: hidden;
  background: theme('colors.ground');
  color-scheme: dark;
}

/* A phone draws no scroll bar and no focus ring, and its multiline inputs grow with their text. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* On a phone, text shrinks only when told to, and a word that is wider than its line breaks. */
:where([dir='auto']) {
  flex-shrink: 0;
  max-width: stretch;
  min-width: 0;
}

/* A covered screen keeps its size, as on a phone. A list of no height would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#shade {
  width: calc(100% - 32px);
  margin-top: 8px;
  padding: 8px;
  border: 0;
  border-radius: 16px;
  background: theme('colors.highest');
  font: 14px/1.5 'Inter-Regular';
}

#shade:empty::after {
  content: 'No notifications';
}

#shade button {
  width: 100%;
  margin: 2px 0;
  padding: 12px;
  border-radius: 12px;
  background: theme('colors.surface');
  text-align: left;
  white-space: pre-line;
}

#shade button:not(.open) {
  width: 50%;
  background: none;
  color: theme('colors.accent');
  text-align: center;
}

/* A phone's pager stops at each screenful. A browser has to be shown the pages. */
[data-testid='page'] {
  scroll-snap-align: start;
}

div:has([data-testid='page']) {
  scroll-snap-align: none;
}
