/* The light and dark palettes of theme/colors.ts, and the app's typefaces. */
@font-face {
  font-family: Latin;
  src: url(latin.ttf);
  font-display: swap;
}
@font-face {
  font-family: Latin;
  src: url(latin-bold.ttf);
  font-weight: 700;
  font-display: swap;
}
@font-face {
  font-family: Hebrew;
  src: url(hebrew.ttf);
  font-display: swap;
}
@font-face {
  font-family: Hebrew;
  src: url(hebrew-bold.ttf);
  font-weight: 700;
  font-display: swap;
}
@font-face {
  font-family: Reading;
  src: url(reading.ttf);
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f8f6f2, #111317);
  --surface: light-dark(#ffffff, #1b1e25);
  --tint: light-dark(#f8ecec, #2e1f25);
  --border: light-dark(#e4dfd6, #30343f);
  --text: light-dark(#1b1a19, #f3f1ec);
  --muted-text: light-dark(#4d4f57, #bcc1cb);
  --accent: light-dark(#8c1422, #f5a9ae);
  --on-accent: light-dark(#ffffff, #2a080c);
  --positive: light-dark(#17502f, #98d8ae);
  --waiting: light-dark(#173f6b, #a6c8f2);
  --field-radius: 14px;
  --card-radius: 20px;
  --pill-radius: 999px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.45 Latin,
    Hebrew,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

h1 {
  font-size: clamp(1.75rem, 5vw, 2.25rem);
  line-height: 1.2;
}
h1 small {
  margin-inline-start: 0.4em;
  color: var(--muted-text);
  font:
    0.85em Reading,
    serif;
}
h2 {
  font-size: 1.1875rem;
}
a {
  color: inherit;
  text-decoration: none;
}
time {
  white-space: nowrap;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.muted {
  color: var(--muted-text);
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.icon {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.reading {
  display: grid;
  align-content: start;
  gap: 1rem;
  padding: 1.25rem clamp(1rem, 4vw, 2rem) 2rem;
  font-size: 1.125rem;
}
.reading p:is(:lang(he), :lang(yi)) {
  font:
    1.5rem/1.75 Reading,
    Hebrew,
    serif;
}
.reading h3 {
  color: var(--accent);
}
