@tailwind base;
@tailwind components;
@tailwind utilities;

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Themes the scrollbars, and the page until the app has loaded. */
@media screen {
  :root {
    color-scheme: light dark;
  }

  :root[data-theme="light"] {
    color-scheme: light;
  }

  :root[data-theme="dark"] {
    color-scheme: dark;
  }
}

:root :focus-visible {
  outline: 2px solid var(--accent-fill);
  outline-offset: 1px;
}

/* A tab, or a row that spans its card, draws the ring inside itself so that it is not clipped. */
:root :is(nav a, .-mx-4):focus-visible {
  border-radius: 14px;
  outline-offset: -2px;
}

/* A field shows its focus on the frame around it. A title takes the focus only on navigation. */
:root :is(input[dir], textarea, h1):focus-visible {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* A screen that prints well lays a plain copy of itself beside the app. */
#printout {
  display: none;
}

@media print {
  @page {
    margin: 16mm;
  }

  :is(html, body):has(#printout) {
    height: auto;
    overflow: visible;
  }

  body:has(#printout) > * {
    display: none;
  }

  body:has(#printout) > #printout {
    display: block;
    font:
      14px / 20px Nunito_400Regular,
      sans-serif;
    overflow-wrap: anywhere;
    print-color-adjust: exact;
  }

  #printout :is(h1, h2, b) {
    font-family: Nunito_700Bold, sans-serif;
    font-synthesis: none;
    break-after: avoid;
  }

  #printout .entry {
    break-inside: avoid;
  }
}
