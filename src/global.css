@tailwind base;
@tailwind components;
@tailwind utilities;

html,
body,
#root {
  height: 100%;
  background-color: theme('colors.page');
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  /* A hidden toast lies below the screen, and "hidden" would still let focus scroll to it. */
  overflow: clip;
}

[tabindex]:focus-visible,
button:focus-visible {
  outline: 2px solid theme('colors.ink');
  outline-offset: -2px;
}

/* A field shows focus on its frame. */
[data-framed]:focus-visible {
  outline: none;
}
