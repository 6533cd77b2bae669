@tailwind base;
@tailwind components;
@tailwind utilities;

/* The browser's own ring is lost against ink outlines. */
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 1px;
}

input:focus-visible,
textarea:focus-visible {
  outline-offset: -2px;
}

[aria-invalid='true']:focus-visible {
  outline: 3px solid var(--alarm);
  outline-offset: -3px;
}

/* The navigator takes a covered screen out of the layout, which it then takes long to rebuild. */
@supports (content-visibility: hidden) {
  main [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }
}
