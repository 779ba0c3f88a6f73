@import './fonts.css';

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:root {
  color-scheme: light dark;
}

body {
  background: var(--surfaceMuted);
  color: var(--text);
  font:
    14px/20px Inter,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

a,
button,
input {
  min-width: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
  transition: scale 120ms;
}

button:active {
  scale: 0.97;
}

.icon {
  display: inline-grid;
  flex: none;
  place-items: center;
  font: normal 22px/1 MaterialDesignIcons;
}

.icon::before {
  content: attr(data-glyph);
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 32%;
  background: var(--primarySubtle);
  color: var(--primary);
}

.error-message {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--dangerSubtle);
  color: var(--danger);
}

.load-error {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  height: 100vh;
}

.button {
  height: 48px;
  padding: 0 32px;
  border-radius: 14px;
  background: var(--primarySolid);
  color: var(--textOnSolid);
  font-weight: 600;
}

.page {
  display: flex;
  min-height: 100vh;
}

.stage {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px clamp(16px, 8vw - 64px, 72px);
  padding: 16px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 20px;
  width: 360px;
  height: 100vh;
  padding: 28px 24px;
  overflow-y: auto;
  background: linear-gradient(160deg, var(--gradientDeep), var(--gradientFrom));
  color: var(--textOnSolid);
}

.sidebar header {
  display: flex;
  align-items: center;
  gap: 14px;
}

.sidebar header .tile {
  width: 52px;
  height: 52px;
  background: var(--textOnSolid);
  color: var(--primaryOnWhite);
}

.sidebar header .icon {
  font-size: 30px;
}

.sidebar h1 {
  font-size: 24px;
  line-height: 28px;
  letter-spacing: -0.5px;
}

.section-title {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding: 0 4px 8px;
}

.section-title h2 {
  color: var(--toastAction);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.section-title :is(a, button) {
  font-size: 13px;
  font-weight: 600;
  text-decoration: none;
}

.section-title :is(a, button):hover {
  text-decoration: underline;
}

.panel {
  overflow: hidden;
  border-radius: 16px;
  background: rgb(255 255 255 / 9%);
}

.panel > * + * {
  border-top: 1px solid rgb(255 255 255 / 9%);
}

.panel-row {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  height: 44px;
  padding: 0 14px;
  text-align: left;
}

.panel-row:is(:hover, :focus-within) {
  outline: none;
  background: rgb(255 255 255 / 9%);
}

.panel-row small {
  flex: none;
  width: 58px;
  color: var(--toastAction);
  font-size: 12px;
}

.panel-row :is(span, input) {
  flex: 1;
  overflow: hidden;
  outline: none;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.panel-row .icon {
  color: var(--toastAction);
  font-size: 18px;
}

.panel-note,
.dialed-call {
  display: grid;
  padding: 12px 14px;
  color: var(--textOnSolidMuted);
  overflow-wrap: anywhere;
}

.dialed-call {
  background: var(--surface);
  color: var(--text);
}

.panel:has([data-ringing='true']) {
  animation: ring 1.4s infinite;
}

.dialed-call p {
  color: var(--textMuted);
}

.dialed-call div {
  display: flex;
  gap: 8px;
  margin-top: 10px;
}

.dialed-call button {
  flex: auto;
  height: 44px;
  border-radius: 12px;
  color: var(--textOnSolid);
  font-weight: 600;
}

.dialed-call [data-variant='accept'],
.call-button[data-variant='accept'] .icon {
  background: var(--successSolid);
}

.dialed-call [data-variant='end'],
.call-button[data-variant='end'] .icon {
  background: var(--dangerSolid);
}

@keyframes ring {
  from {
    box-shadow: 0 0 0 0 rgb(255 255 255 / 45%);
  }
  to {
    box-shadow: 0 0 0 16px transparent;
  }
}

@media (max-width: 1099px) {
  .page {
    flex-direction: column;
  }

  .sidebar {
    position: static;
    width: auto;
    height: auto;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
  }
}
