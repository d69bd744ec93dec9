/* These colours show only until the app has loaded and applied its theme. */
html {
  color-scheme: light dark;
  background-color: light-dark(#f7f4ec, #14171c);
}

html[data-theme='light'] {
  color-scheme: light;
}

html[data-theme='dark'] {
  color-scheme: dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

#loading {
  margin: auto;
  padding: 16px;
  text-align: center;
  font-family: system-ui, sans-serif;
  color: light-dark(#595e66, #a7acb5);
}
