/* The little that React Native styles cannot say about a page. */
@import '@fontsource/inter/400.css';
@import '@fontsource/inter/500.css';
@import '@fontsource/inter/600.css';
@import '@fontsource/inter/700.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--page);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* While the app is on its way. */
#root:empty {
  background: url('/favicon.svg') center / 56px no-repeat;
}

* {
  scrollbar-width: thin;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: -2px;
}

/* A text box draws the ring around its icons as well. */
[data-ringless]:focus-visible {
  outline: none;
}

/* On a filled control, the ring shows only from outside. */
[data-filled]:focus-visible {
  outline-offset: 2px;
}

[data-drawing] {
  cursor: crosshair;
  user-select: none;
}

/* A field that is brought into view brings its label and its error along. */
input,
textarea {
  scroll-margin-block: 2rem 3rem;
}

/* A hint that large text makes too long trails off, instead of ending in half a letter. */
input:placeholder-shown {
  text-overflow: ellipsis;
}
