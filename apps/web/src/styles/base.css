@import '@fontsource/manrope/latin-500.css';
@import '@fontsource/manrope/latin-700.css';
@import '@fontsource/manrope/latin-800.css';
@import '@fontsource/jetbrains-mono/latin-700.css';

:root {
  --background: #f4f2ed;
  --surface: #fff;
  --surface-variant: #edeae3;
  --input-background: #fdfcfa;
  --on-surface: #16130e;
  --on-surface-variant: #66625a;
  --primary: #1f7a55;
  --primary-container: #dcf6e4;
  --on-primary-container: #155c40;
  --accent: #05bb42;
  --header-gradient-start: #7fd09b;
  --error: #c0431b;
  --on-error-container: #8e2e1e;
  --warning-container: #fff1d6;
  --on-warning-container: #7a5b10;
  --info: #1f5fa8;
  --disabled: #d8d4c9;
  --outline: #16130e14;
  --figure-font: 'JetBrains Mono', monospace;
  color-scheme: only light;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--on-surface);
  font:
    500 0.9375rem / 1.45 Manrope,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1rem;
  font-weight: 800;
}

a {
  color: var(--on-primary-container);
  font-weight: 700;
}

button {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

svg {
  width: 24px;
  height: 24px;
  fill: currentColor;
}

.wordmark {
  color: var(--on-primary-container);
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.wordmark::after {
  content: '.';
  color: var(--accent);
}

.caption {
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
}

.card {
  padding: 14px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--surface);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 0 14px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--surface);
  font-size: 1rem;
  font-weight: 800;
  text-decoration: none;
}

.button.destructive {
  background: var(--error);
}

.button:disabled {
  background: var(--disabled);
  color: var(--on-surface);
}

.link-button {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 4px;
  background: none;
  color: var(--on-primary-container);
  font-weight: 700;
  text-decoration: none;
}

.link-button:disabled {
  color: var(--on-surface-variant);
  cursor: default;
}

a:active,
button:enabled:active {
  opacity: 0.8;
}
