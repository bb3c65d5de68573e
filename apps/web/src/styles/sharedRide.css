@import 'maplibre-gl/dist/maplibre-gl.css';
@import './base.css';

:root {
  --floating-shadow: 0 4px 16px #16130e24;
}

.screen-reader-only {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.row-text {
  flex: 1;
  min-width: 0;
}

.section-label {
  color: var(--on-surface-variant);
  font: 700 0.6875rem var(--figure-font);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-size: 1.125rem;
  font-weight: 800;
}

#top-bar {
  position: fixed;
  z-index: 2;
  inset: 0 0 auto;
  display: flex;
  justify-content: center;
  padding-top: calc(14px + env(safe-area-inset-top));
  pointer-events: none;
}

#top-bar .wordmark {
  padding: 4px 18px 6px;
  border-radius: 13px;
  background: var(--surface);
  box-shadow: var(--floating-shadow);
}

#notice {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  max-width: 24rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 80px 18px;
  text-align: center;
}

#notice .badge {
  width: 80px;
  height: 80px;
}

#notice svg {
  width: 40px;
  height: 40px;
}

#notice-body,
#map-unavailable {
  color: var(--on-surface-variant);
}

#map {
  position: fixed;
  z-index: 0;
  inset: 0;
  background: var(--surface-variant);
  font-family: inherit;
}

#map .maplibregl-ctrl-attrib {
  margin: 0 0 6px 18px;
  border-radius: 6px;
  font-size: 0.6875rem;
}

#map a {
  font-weight: inherit;
}

#map-unavailable {
  position: fixed;
  inset: 25% 36px auto;
  text-align: center;
}

#sheet {
  position: fixed;
  z-index: 1;
  inset: auto 0 0;
  max-width: 30rem;
  margin: 0 auto;
  border-radius: 26px 26px 0 0;
  background: var(--background);
  box-shadow: 0 -8px 32px #16130e24;
}

.sheet-content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  max-height: 62dvh;
  padding: 18px 18px calc(18px + env(safe-area-inset-bottom));
  overflow-y: auto;
}

#recenter {
  position: absolute;
  top: -60px;
  right: 18px;
  display: grid;
  place-items: center;
  width: 46px;
  height: 46px;
  border-radius: 50%;
  background: var(--surface);
  box-shadow: var(--floating-shadow);
}

#connection {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  margin-bottom: 6px;
  padding: 3px 10px;
  border-radius: 13px;
  background: var(--warning-container);
  color: var(--on-warning-container);
  font-size: 0.75rem;
  font-weight: 800;
}

#connection::before {
  content: '';
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentColor;
}

[data-connection='connected'] #connection {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

[data-connection='connected'] #connection::before {
  background: var(--accent);
}

#subtitle::first-letter {
  text-transform: uppercase;
}

#driver.arrived {
  border-color: var(--primary);
  background: var(--primary-container);
}

#driver.arrived .badge {
  background: var(--surface);
}

.emergency #title {
  color: var(--on-error-container);
}

.tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 4.25rem;
  height: 4.25rem;
  border-radius: 18px;
  background: var(--on-surface);
  color: var(--primary-container);
  font: 700 0.6875rem var(--figure-font);
  text-align: center;
  text-transform: uppercase;
}

.tile.unknown {
  background: var(--surface-variant);
  color: var(--on-surface-variant);
}

#minutes {
  font-size: 1.75rem;
  line-height: 1.15;
}

#arrived {
  background: var(--primary);
}

#arrived svg {
  width: 34px;
  height: 34px;
}

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--disabled);
  color: var(--primary);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 3px;
  background: currentColor;
}

progress::-moz-progress-bar {
  background: currentColor;
}

[data-connection='locationTimeout'] progress,
[data-connection='clientDisconnected'] progress {
  color: #a09b90;
}

#plate {
  flex: none;
  padding: 11px 8px 3px;
  border: 1.5px solid var(--on-surface);
  border-radius: 7px;
  background: linear-gradient(var(--info) 8px, var(--surface) 0);
  font: 700 1.0625rem var(--figure-font);
}

#target-label {
  font-weight: 700;
}

#coordinates {
  font: 700 1rem / 1.5 var(--figure-font);
  user-select: all;
}
