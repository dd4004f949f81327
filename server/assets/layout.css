.skip-link {
  position: absolute;
  inset: 0.5rem auto auto 0.5rem;
}
.skip-link:not(:focus) {
  translate: 0 -200%;
}

.masthead {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}
.masthead > div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 2rem;
  max-width: 72rem;
  margin-inline: auto;
  padding: 0.75rem 1rem;
}
.masthead nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
}
.masthead nav a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 3rem;
  padding-inline: 1.125rem;
  border-radius: var(--pill-radius);
  color: var(--muted-text);
}
.masthead nav a:is(:hover, [aria-current]) {
  background: var(--tint);
  color: var(--accent);
}
.masthead nav a[aria-current] {
  font-weight: 700;
}
.masthead form {
  margin-inline-start: auto;
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}
.brand img,
.sign-in img {
  border-radius: 28%;
}

main,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1rem;
}
main {
  max-width: 52rem;
  margin-inline: auto;
  padding: 1.75rem 1rem 4rem;
}
main.wide {
  max-width: 72rem;
}
main.narrow {
  max-width: 40rem;
}
main > h2 {
  margin-top: 0.75rem;
}
main.sign-in {
  align-content: center;
  gap: 1.25rem;
  max-width: 29rem;
  min-height: 100dvh;
}
.sign-in > header,
.sign-in > .muted {
  display: grid;
  justify-items: center;
  gap: 0.625rem;
  text-align: center;
  text-wrap: balance;
}

.back-link {
  display: flex;
  align-items: center;
  justify-self: start;
  gap: 0.5rem;
  min-height: 3rem;
  margin-block: -1rem -0.5rem;
  color: var(--accent);
  font-weight: 700;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  margin-bottom: 0.25rem;
}
.title-row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}
.page-header :is(h1, .title-row) + p {
  margin-top: 0.5rem;
}
.actions,
.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.filters a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 3rem;
  padding-inline: 1.25rem;
  border: 1px solid var(--border);
  border-radius: var(--pill-radius);
  background: var(--surface);
}
.filters a:hover {
  background: var(--tint);
}
.filters span {
  font-weight: 700;
}
.filters a[aria-current] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
}

.pager {
  display: grid;
  grid-template-columns: 3rem 1fr 3rem;
  align-items: center;
  gap: 0.75rem;
  min-height: 4.5rem;
  padding: 0.75rem 1rem;
  border-bottom: 1px solid var(--border);
}
.pager h2 {
  grid-column: 2;
  text-align: center;
}
.page-jump {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0.75rem;
  padding: 0.75rem 1rem;
  border-top: 1px solid var(--border);
}
.page-jump input {
  width: 6.5rem;
}
.comparison,
.preview {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}
.picture {
  padding: clamp(0.75rem, 3vw, 1.5rem);
  background: color-mix(in srgb, var(--border) 45%, var(--surface));
  outline-offset: -4px;
  cursor: zoom-in;
}
.picture img {
  display: block;
  width: 100%;
  border-radius: 4px;
  box-shadow: 0 1px 6px #0003;
}
.preview {
  align-items: start;
  gap: 1rem;
}
.contents h2 {
  padding: 1rem 1.125rem 0.5rem;
}
.contents > div {
  max-height: 32rem;
  padding: 0 0.5rem 0.5rem;
  overflow-y: auto;
}
.contents h3 {
  padding: 0.75rem 0.625rem 0.25rem;
  font-size: inherit;
}
.contents h3 ~ a {
  padding-inline-start: 1.5rem;
}
.contents a {
  display: block;
  padding: 0.75rem 0.625rem;
  border-radius: var(--field-radius);
  outline-offset: -3px;
}
.contents a:is(:hover, [aria-current]) {
  background: var(--tint);
  color: var(--accent);
}
.contents a[aria-current] {
  font-weight: 700;
}

@media (width >= 48rem) {
  .comparison {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .preview {
    grid-template-columns: minmax(0, 1fr) 21rem;
  }
}

@media (width < 48rem) {
  .masthead > div {
    column-gap: 0.5rem;
  }
  .masthead nav {
    order: 1;
    width: 100%;
  }
  .masthead nav a,
  .filters a {
    flex: auto;
    padding-inline: 0.5rem;
  }
  .line-separator {
    display: block;
    font-size: 0;
  }
  .actions {
    width: 100%;
  }
  .actions > .button {
    flex: auto;
  }
}
