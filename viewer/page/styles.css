/* Custom properties come from src/config/theme.ts, through applyTheme.ts. */
@import '../../src/assets/fonts/fonts.css';
@import './controls.css';
@import './layout.css';

* {
  box-sizing: border-box;
}
:where(body, h1, h2, p, ol) {
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--colour-screen);
  color: var(--colour-text);
  font: var(--font-body);
  overflow-wrap: anywhere;
}
svg {
  flex: none;
  width: 1.125em;
  height: 1.125em;
  overflow: visible;
  fill: currentColor;
}
b {
  color: var(--colour-text);
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
}
:focus-visible {
  outline: 2px solid var(--colour-selected);
  outline-offset: 2px;
}
h1:focus-visible {
  outline: none;
}

.title {
  font: var(--font-title);
}
.heading {
  font: var(--font-heading);
}
.subheading {
  font: var(--font-subheading);
}
.lead {
  font: var(--font-lead);
}
.label {
  font: var(--font-label);
}
.caption {
  font: var(--font-caption);
}
.secondary {
  color: var(--colour-textSecondary);
}
