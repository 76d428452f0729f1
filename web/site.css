html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* The theme's background, until the first render. Pull-to-refresh would interrupt a session. */
html {
  overscroll-behavior: none;
  background: #f6f4ef;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #0d1719;
  }
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
