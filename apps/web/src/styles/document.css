@import './base.css';

body {
  background: linear-gradient(var(--header-gradient-start), var(--background) 110px) no-repeat
    var(--background);
}

header,
footer {
  padding: 18px 18px 28px;
  text-align: center;
}

main,
.card,
ul {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

main {
  max-width: 40rem;
  margin: 0 auto;
  padding: 0 18px;
}

ul {
  padding-left: 18px;
}

li::marker {
  color: var(--primary);
}

.introduction {
  color: var(--on-surface-variant);
}

a[href^='tel:'] {
  white-space: nowrap;
}

table {
  border-collapse: collapse;
}

tr {
  border-bottom: 1px solid var(--outline);
}

th {
  padding: 8px 12px 8px 0;
  font-weight: inherit;
  text-align: left;
}

td {
  width: 5.5rem;
  font: 700 0.8125rem var(--figure-font);
  text-align: right;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

form.card {
  gap: 8px;
}

label {
  font-weight: 700;
}

input,
.country-code {
  padding: 0 12px;
  border: 1px solid var(--disabled);
  border-radius: 14px;
  background: var(--input-background);
  color: inherit;
  font: 700 1rem / 52px var(--figure-font);
}

input {
  width: 100%;
  min-width: 0;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.country-code {
  flex: none;
  background: var(--surface-variant);
}

.field-row {
  display: flex;
  justify-content: space-between;
  gap: 8px;
}

.field-error {
  color: var(--on-error-container);
  font-size: 0.8125rem;
}

.field-error:not(:empty) {
  margin-bottom: 8px;
}

#code {
  font-size: 1.375rem;
  letter-spacing: 0.4em;
  text-align: center;
}

#done-step {
  border-color: var(--primary);
  outline: 0;
  background: var(--primary-container);
  color: var(--on-primary-container);
}
