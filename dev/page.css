@font-face {
  font-family: 'Barlow-Medium';
  src: url('../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: 'Barlow-Bold';
  src: url('../assets/fonts/Barlow-Bold.ttf');
}
@font-face {
  font-family: 'BarlowCondensed-Bold';
  src: url('../assets/fonts/BarlowCondensed-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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
  flex-direction: column;
}

/* A native app has no double-tap zoom, text selection, overscroll or visible scrollbars. */
body {
  touch-action: manipulation;
  user-select: none;
  text-rendering: geometricPrecision;
  overscroll-behavior: none;
  -webkit-tap-highlight-color: transparent;
}

* {
  scrollbar-width: none;
}

input,
[role='heading'] {
  outline: none;
}

/* Yoga's defaults: text shrinks only if asked to, and then even below its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* A phone animates a transform without redrawing the view's content. */
[style*='transform'] {
  will-change: transform;
}

/* On a phone a covered screen keeps its layout. Without one, its list would render every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's switch has a white thumb in both positions. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
