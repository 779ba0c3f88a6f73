/* An important :host rule outranks the page's rules. Sizes are in px because rem follows the page. */
:host {
  all: initial !important;
}

.widget {
  --background: #f6f4fc;
  --surface: #fff;
  --surface-muted: #efecf8;
  --border: #e4e0f0;
  --text: #16132b;
  --text-muted: #615d78;
  --primary: #6d35e0;
  --primary-subtle: #eee7fe;
  --primary-solid: #6d35e0;
  --success: #0b7450;
  --success-subtle: #dcf6ea;
  --warning: #9a4a06;
  --warning-subtle: #feefd6;
  --danger: #be2538;
  --gradient: linear-gradient(135deg, #4c1fb8, #8a43e8);
  --viewport-height: 100%;
  --viewport-top: 0;
  color-scheme: light dark;
  font:
    16px/22px Inter,
    system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  .widget {
    --background: #111018;
    --surface: #1c1a27;
    --surface-muted: #282537;
    --border: #322f44;
    --text: #f1effa;
    --text-muted: #a5a1bc;
    --primary: #b79cff;
    --primary-subtle: #2e2450;
    --primary-solid: #7443e6;
    --success: #5fdba7;
    --success-subtle: #13352a;
    --warning: #fbbf62;
    --warning-subtle: #3d2b10;
    --danger: #ff8f9b;
    --gradient: linear-gradient(135deg, #3b1894, #7438cf);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
.badge:empty,
.error:empty {
  display: none !important;
}

:focus-visible,
.reply-methods label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

svg {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

button,
input,
textarea {
  border: 0;
  padding: 0;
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

h3 {
  font-size: 20px;
  line-height: 26px;
  letter-spacing: -0.2px;
}

h3:focus-visible {
  outline: none;
}

.launcher {
  position: fixed;
  z-index: 2147483000;
  right: 20px;
  bottom: calc(20px + env(safe-area-inset-bottom));
  display: flex;
  align-items: center;
  gap: 8px;
  height: 56px;
  padding: 0 22px 0 18px;
  border-radius: 28px;
  background: var(--gradient);
  box-shadow: 0 8px 24px #4c1fb859;
  color: #fff;
  font-weight: 600;
}

.badge {
  position: absolute;
  top: -6px;
  right: -2px;
  min-width: 24px;
  padding: 0 5px;
  border: 2px solid #fff;
  border-radius: 12px;
  background: #be2538;
  font-size: 12px;
  line-height: 20px;
}

.panel {
  position: fixed;
  z-index: 2147483000;
  inset: auto 20px 20px auto;
  flex-direction: column;
  width: 384px;
  max-width: none;
  height: min(728px, 100% - 40px);
  max-height: none;
  padding: 0;
  border: 0;
  border-radius: 28px;
  overflow: hidden;
  background: var(--background);
  box-shadow: 0 16px 56px #16132b47;
  color: var(--text);
}

.panel[open] {
  display: flex;
  animation: fade-in 220ms ease-out;
}

.title-bar {
  display: flex;
  align-items: center;
  padding: 16px 8px 16px 16px;
  background: var(--gradient);
  color: #fff;
}

.title-bar :focus-visible {
  outline-color: #fff;
  outline-offset: -2px;
}

.title-bar .icon-button:hover {
  background: #ffffff24;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  background: #fff;
  color: #6d35e0;
}

.title {
  flex: 1;
  min-width: 0;
  margin-left: 12px;
}

.title h2 {
  display: -webkit-box;
  overflow: hidden;
  font-size: 17px;
  line-height: 20px;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.hours {
  display: flex;
  align-items: center;
  gap: 6px;
  font-size: 14px;
  line-height: 20px;
}

.hours::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 4px;
  background: #fbbf62;
}

.hours.open::before {
  background: #5fdba7;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 22px;
  color: #fff;
}

.notice {
  display: flex;
  gap: 8px;
  padding: 10px 16px;
  background: var(--warning-subtle);
  color: var(--warning);
  font-size: 14px;
  font-weight: 500;
  line-height: 20px;
}

.notice svg,
.reply-methods svg {
  width: 20px;
  height: 20px;
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.start-form,
.timeline,
.confirmation {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 16px;
  overflow-y: auto;
  overscroll-behavior: contain;
}

.start-form {
  gap: 12px;
}

.reply-methods {
  display: flex;
  padding: 3px;
  border-radius: 16px;
  background: var(--surface-muted);
}

.reply-methods label {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  border-radius: 13px;
  color: var(--text-muted);
  font-size: 15px;
  font-weight: 600;
}

.reply-methods label:has(:checked) {
  background: var(--surface);
  box-shadow: 0 1px 4px #16132b1f;
  color: var(--primary);
}

.reply-methods input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.field {
  display: grid;
  gap: 4px;
}

.field label {
  font-size: 14px;
  font-weight: 600;
  line-height: 20px;
}

.field input,
.field textarea {
  width: 100%;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  outline-offset: -1px;
  background: var(--surface);
  resize: none;
}

.field [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.error {
  color: var(--danger);
  font-size: 14px;
  line-height: 20px;
}

.consent,
.chat-status,
.message small {
  color: var(--text-muted);
  font-size: 12px;
  line-height: 16px;
}

.button {
  flex: none;
  min-height: 52px;
  margin-top: auto;
  padding: 0 24px;
  border-radius: 14px;
  background: var(--primary-solid);
  color: #fff;
  font-weight: 600;
}

.button:disabled {
  opacity: 0.7;
  cursor: progress;
}

.button.secondary {
  margin-top: 12px;
  background: var(--primary-subtle);
  color: var(--primary);
}

.confirmation {
  align-items: center;
  justify-content: safe center;
  gap: 12px;
  padding: 32px;
  text-align: center;
}

.confirmation .tile {
  width: 64px;
  height: 64px;
  border-radius: 20px;
  background: var(--success-subtle);
  color: var(--success);
}

.confirmation svg {
  width: 32px;
  height: 32px;
}

.confirmation p {
  text-wrap: balance;
  color: var(--text-muted);
}

.timeline {
  flex-direction: column-reverse;
  padding-bottom: 8px;
  outline-offset: -2px;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
  margin-bottom: 8px;
}

.message p {
  max-width: 84%;
  padding: 8px 13px;
  border: 1.5px solid transparent;
  border-radius: 20px 20px 20px 6px;
  background: var(--surface);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.message a {
  color: inherit;
  font-weight: 500;
}

.message.reply a {
  color: var(--primary);
}

.message small {
  padding: 0 6px;
}

.message.reply {
  animation: fade-in 220ms ease-out;
}

.message.own {
  align-items: flex-end;
}

.message.own p {
  border-radius: 20px 20px 6px;
  background: var(--primary-solid);
  color: #fff;
}

.message.unsent p,
.message.failed p {
  border-color: var(--primary);
  background: var(--surface);
  color: var(--text);
}

.message.failed p {
  border-color: var(--danger);
}

.retry {
  display: block;
  min-height: 44px;
  margin: -16px 6px 0 auto;
  color: var(--danger);
  font-size: 13px;
  font-weight: 600;
}

.chat-status {
  padding: 4px 24px;
  text-align: center;
}

.composer {
  display: flex;
  align-items: flex-end;
  gap: 8px;
  padding: 12px 12px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.composer textarea {
  flex: 1;
  min-width: 0;
  max-height: 132px;
  padding: 11px 16px;
  border-radius: 22px;
  outline-offset: -2px;
  background: var(--surface-muted);
  field-sizing: content;
  resize: none;
}

.composer textarea::placeholder {
  color: var(--text-muted);
}

.composer .icon-button {
  background: var(--primary-solid);
}

@keyframes fade-in {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}

@media (max-width: 480px), (max-height: 480px) {
  .panel {
    inset: var(--viewport-top) 0 auto;
    width: 100%;
    height: var(--viewport-height);
    border-radius: 0;
  }
}

@media (max-width: 350px) {
  .title-bar .tile {
    display: none;
  }

  .title {
    margin-left: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

@media print {
  .widget {
    display: none;
  }
}
