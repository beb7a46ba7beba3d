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

:root :focus-visible {
  outline: 2px solid var(--accent-fill);
  outline-offset: 1px;
}

/* A field shows its focus on the frame around it. */
:root :is(input[dir], textarea):focus-visible {
  outline: none;
}

textarea {
  field-sizing: content;
}
