/* What the site and the preview share, and React Native styles cannot express. */

/* The gap takes the page's color, so that the ring is visible on the header and on a solid button too. */
:focus-visible:where(:not(input, [role='dialog'])) {
  outline: 2px solid #0f5c63;
  box-shadow: 0 0 0 2px #f6f4ef;
}

/* Without specificity, so that a row in a clipping list can move the ring inside itself. */
:where(:focus-visible) {
  outline-offset: 2px;
}

@media (prefers-color-scheme: dark) {
  :focus-visible:where(:not(input, [role='dialog'])) {
    outline-color: #7fd1cb;
    box-shadow: 0 0 0 2px #0d1719;
  }
}

/* A browser's own arrow ignores the padding and touches the border. */
[role='dialog'] select {
  appearance: none;
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'%3E%3Cpath fill='%237c8c91' d='m7 10 5 5 5-5z'/%3E%3C/svg%3E");
  background-position: right 8px center;
  background-repeat: no-repeat;
  background-size: 28px;
}

[role='dialog'] select:dir(rtl) {
  background-position: left 8px center;
}

::selection {
  background: #7fd1cb66;
}

/* Korean has spaces, but by default a browser wraps it between any two syllables. */
:lang(ko) {
  word-break: keep-all;
}
