.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--surface);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 3.5rem;
  padding: 0.5rem 1.75rem;
  border: 1.5px solid var(--accent);
  border-radius: var(--pill-radius);
  background: var(--surface);
  color: var(--accent);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
.button:enabled:hover,
a.button:hover {
  background: var(--tint);
}
.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.button.primary:is(a, :enabled):hover {
  background: color-mix(in srgb, var(--accent), var(--text) 18%);
}
.button:active {
  opacity: 0.8;
}
.button:disabled {
  opacity: 0.3;
  cursor: default;
}
.button.quiet {
  min-height: 3rem;
  padding-inline: 1rem;
  border-color: transparent;
}
.button.round {
  width: 3rem;
  min-height: 3rem;
  padding: 0;
  border-color: var(--border);
}
form[aria-busy] .button {
  opacity: 0.7;
  cursor: progress;
}

.rows {
  padding: 0;
  list-style: none;
}
.rows > li {
  display: flex;
  align-items: center;
}
.rows > li + li {
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 0.875rem;
  min-height: 4.5rem;
  padding: 0.75rem 1.125rem;
  border-radius: var(--card-radius);
  outline-offset: -4px;
}
.rows > li:has(.row:hover, .row:active) {
  background: var(--tint);
}
.row > .icon:first-child {
  width: 1.75rem;
  height: 1.75rem;
  color: var(--accent);
}
.row-text {
  display: grid;
  flex: 1;
}
.row-text > span {
  color: var(--muted-text);
  font-size: 0.9375rem;
}
.row-text .badge {
  margin-top: 0.25rem;
}
.row-actions {
  display: flex;
  gap: 0.5rem;
  padding-inline-end: 1rem;
}

.badge {
  display: inline-block;
  margin-inline-end: 0.25rem;
  padding: 0.125rem 0.75rem;
  border: 1.5px solid;
  border-radius: var(--pill-radius);
  color: var(--muted-text);
  font-size: 0.875rem;
  font-weight: 700;
  white-space: nowrap;
}
.badge:empty {
  border-color: transparent;
}
.badge.approved {
  color: var(--positive);
}
.badge.pending {
  color: var(--waiting);
}
.badge.declined {
  color: var(--accent);
}

.banner {
  display: flex;
  gap: 0.75rem;
  padding: 0.875rem 1.125rem;
  border: 1.5px solid;
  border-radius: var(--field-radius);
  outline: none;
  background: color-mix(in srgb, currentColor 6%, var(--surface));
  color: var(--accent);
  font-weight: 700;
}
.banner.positive {
  color: var(--positive);
}

.state {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 0.75rem;
  padding: 3rem 1.25rem;
  text-align: center;
  text-wrap: balance;
}
.state > .icon {
  width: 5.5rem;
  height: 5.5rem;
  padding: 1.5rem;
  border-radius: 50%;
  background: var(--tint);
  color: var(--accent);
}
.state h1 {
  font-size: 1.625rem;
}
.state p {
  max-width: 28rem;
  color: var(--muted-text);
}
.state .subject {
  color: var(--text);
  font-weight: 700;
}
.state .actions {
  margin-top: 0.75rem;
}

.form {
  display: grid;
  gap: 1.25rem;
  padding: clamp(1rem, 4vw, 1.5rem);
}
.field {
  display: grid;
  align-content: start;
  gap: 0.375rem;
}
.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: 1.25rem;
}
label {
  font-weight: 700;
}
input,
select {
  width: 100%;
  min-width: 0;
  min-height: 3.5rem;
  padding: 0.5rem 1rem;
  border: 1px solid var(--muted-text);
  border-radius: var(--field-radius);
  background: var(--surface);
  color: inherit;
  font: inherit;
}
select {
  appearance: none;
  padding-inline-end: 2.75rem;
  background-image:
    linear-gradient(45deg, transparent 50%, var(--accent) 50%),
    linear-gradient(135deg, var(--accent) 50%, transparent 50%);
  background-position:
    right 1.5rem center,
    right 1.125rem center;
  background-size: 0.375rem 0.375rem;
  background-repeat: no-repeat;
}
input[type='file'] {
  padding: 0.75rem;
  border-style: dashed;
  cursor: pointer;
}
::file-selector-button {
  min-height: 3rem;
  margin-inline-end: 0.75rem;
  padding-inline: 1.125rem;
  border: 0;
  border-radius: var(--pill-radius);
  background: var(--tint);
  color: var(--accent);
  font: inherit;
  font-weight: 700;
}
[aria-invalid='true'] {
  border: 2px solid var(--accent);
}
.field-error {
  display: flex;
  gap: 0.5rem;
  margin-top: 0.25rem;
  color: var(--accent);
}
.example {
  padding: 1rem 1.25rem;
  border-radius: var(--field-radius);
  background: var(--background);
  font: inherit;
  line-height: 1.7;
}
