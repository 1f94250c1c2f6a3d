@font-face {
  font-family: IBMPlexSans-Regular;
  src: url('../../../assets/fonts/IBMPlexSans-Regular.ttf');
}

@font-face {
  font-family: IBMPlexSans-SemiBold;
  src: url('../../../assets/fonts/IBMPlexSans-SemiBold.ttf');
}

@font-face {
  font-family: IBMPlexMono-Medium;
  src: url('../../../assets/fonts/IBMPlexMono-Medium.ttf');
}

/* The page is a desk: the browser must not scroll, bounce or select it. */
html,
body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: #ecf0f1;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

main {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

:focus-visible {
  outline: 2px solid #1b5f7c;
  outline-offset: -2px;
}

.launch {
  max-width: 26em;
  margin: auto;
  padding: 24px;
  color: #222222;
  font: 15px/20px IBMPlexSans-Regular;
  text-align: center;
}

.launch::before {
  content: '';
  display: block;
  min-width: 88px;
  height: 88px;
  background: url('../../../assets/mark.svg') center / contain no-repeat;
}
