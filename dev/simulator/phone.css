.phone {
  flex: 1 1 338px;
  max-width: 408px;
}

.phone h2 {
  margin-bottom: 10px;
  font-size: 14px;
  font-weight: 600;
  text-align: center;
}

.phone h2 span {
  margin-left: 4px;
  color: var(--textMuted);
  font-weight: 400;
}

.phone-screen {
  --bezel: #0d0b17;
  --top-inset: 44px;
  position: relative;
  display: flex;
  flex-direction: column;
  box-sizing: content-box;
  contain: inline-size;
  height: clamp(568px, 100vh - 84px, 844px);
  overflow: hidden;
  border: 9px solid var(--bezel);
  border-radius: 54px;
  background: var(--background);
  box-shadow:
    0 0 0 1.5px var(--borderStrong),
    0 24px 60px rgb(22 19 43 / 25%);
  font-size: 16px;
  line-height: 22px;
}

/* The camera cutout and the home indicator. */
.phone-screen::before,
.phone-screen::after {
  content: '';
  position: absolute;
  z-index: 1;
  left: 50%;
  translate: -50%;
  border-radius: 14px;
  pointer-events: none;
}

.phone-screen::before {
  top: 9px;
  width: 104px;
  height: 28px;
  background: var(--bezel);
}

.phone-screen::after {
  bottom: 7px;
  width: 124px;
  height: 5px;
  background: var(--borderStrong);
}

.phone-screen iframe {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
}

.tab-panel,
.call-screen,
.dialer {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.tab-bar {
  display: flex;
  padding: 8px 16px 20px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.tab-bar button {
  position: relative;
  display: grid;
  flex: 1;
  justify-items: center;
  color: var(--textMuted);
  font-size: 12px;
  line-height: 18px;
}

.tab-bar .icon {
  width: 54px;
  height: 30px;
  border-radius: 15px;
}

.tab-bar [aria-selected='true'] {
  color: var(--primary);
  font-weight: 700;
}

.tab-bar [aria-selected='true'] .icon {
  background: var(--primarySubtle);
}

.badge {
  position: absolute;
  top: -3px;
  left: 55%;
  min-width: 18px;
  padding: 0 5px;
  border-radius: 9px;
  background: var(--dangerSolid);
  color: var(--textOnSolid);
  font-weight: 700;
}

.contact-header,
.address-bar {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: calc(var(--top-inset) + 4px) 16px 10px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.contact-header h3,
.empty-state h3 {
  font-size: 16px;
  font-weight: 600;
}

.contact-header p,
.address-bar p {
  color: var(--textMuted);
  font-size: 12px;
  line-height: 16px;
}

.address-bar p {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 6px;
  padding: 10px;
  border-radius: 12px;
  background: var(--surfaceMuted);
  font-size: 13px;
}

.address-bar .icon {
  font-size: 14px;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin: auto;
  padding: 0 32px;
  text-align: center;
}

.empty-state .tile {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  rotate: -6deg;
}

.empty-state .icon {
  font-size: 28px;
}

.empty-state p {
  color: var(--textMuted);
  font-size: 14px;
  line-height: 20px;
}

/* A reversed column stays scrolled to its newest message. */
.timeline {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  min-height: 0;
  padding: 4px 14px 12px;
  overflow-y: auto;
  scrollbar-width: none;
}

.message {
  display: grid;
  justify-items: start;
  gap: 4px;
  margin-top: 8px;
}

.message p {
  max-width: 84%;
  padding: 9px 14px;
  border-radius: 20px 20px 20px 6px;
  background: var(--surface);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.message strong {
  display: block;
  font-size: 13px;
}

.message img {
  width: 200px;
  height: 150px;
  border-radius: 16px;
  object-fit: cover;
}

.message[data-own='true'] {
  justify-items: end;
}

.message[data-own='true'] p {
  border-radius: 20px 20px 6px;
  background: var(--primarySolid);
  color: var(--textOnSolid);
}

.composer {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 10px 12px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.composer-row {
  display: flex;
  gap: 8px;
}

.composer-row > input {
  flex: 1;
  padding: 0 16px;
  border-radius: 22px;
  outline-color: var(--primary);
  background: var(--surfaceMuted);
  color: var(--text);
}

.composer-row > input::placeholder {
  color: var(--textMuted);
}

.composer-row > :is(button, label) {
  position: relative;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 22px;
}

.composer-row > button {
  background: var(--primarySolid);
  color: var(--textOnSolid);
}

.composer-row > button:disabled {
  opacity: 0.45;
  cursor: default;
}

.attach-button {
  color: var(--textMuted);
  cursor: pointer;
}

.attach-button:is(:hover, :focus-within) {
  background: var(--surfaceMuted);
}

.attach-button input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.suggestions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.suggestions:empty {
  display: none;
}

.suggestions button {
  padding: 5px 12px;
  border-radius: 16px;
  background: var(--primarySubtle);
  color: var(--primary);
  font-size: 13px;
  font-weight: 600;
}

.subject-field {
  display: flex;
  gap: 10px;
  padding: 4px 6px;
  color: var(--textMuted);
  font-size: 14px;
}

.subject-field input {
  flex: 1;
  border-bottom: 1px solid var(--border);
  outline: none;
  color: var(--text);
  font-weight: 600;
}

.subject-field input:focus {
  border-color: var(--primary);
}

.dialer {
  justify-content: space-evenly;
  padding: var(--top-inset) 16px 0;
}

.callee {
  display: grid;
  justify-items: center;
  gap: 4px;
  text-align: center;
}

.callee .tile {
  width: 96px;
  height: 96px;
  margin-bottom: 12px;
}

.callee .icon {
  font-size: 48px;
}

.callee h3 {
  font-size: 24px;
  line-height: 30px;
  letter-spacing: -0.4px;
}

.dialer .callee p {
  color: var(--textMuted);
}

.card {
  border-radius: 20px;
  background: var(--surface);
}

.card-row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  font-size: 14px;
  line-height: 20px;
}

.card-row + .card-row {
  border-top: 1px solid var(--border);
}

[role='switch'] {
  width: 48px;
  height: 28px;
  margin-left: auto;
  padding: 3px;
  border-radius: 14px;
  appearance: none;
  background: var(--borderStrong);
  cursor: pointer;
}

[role='switch']::before {
  content: '';
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 11px;
  background: var(--textOnSolid);
  transition: translate 150ms;
}

[role='switch']:checked {
  background: var(--primarySolid);
}

[role='switch']:checked::before {
  translate: 20px;
}

.call-button {
  display: grid;
  align-self: center;
  justify-items: center;
  gap: 4px;
  font-size: 13px;
  font-weight: 600;
}

.call-button .icon {
  width: 64px;
  height: 64px;
  border-radius: 32px;
  background: var(--overlayOnSolid);
  color: var(--textOnSolid);
  font-size: 28px;
}

.call-button[aria-pressed='true'] .icon {
  background: var(--textOnSolid);
  color: var(--primaryOnWhite);
}

.call-screen {
  padding: calc(var(--top-inset) + 12px) 0 26px;
  background: linear-gradient(170deg, #2c2840, #121019);
  color: var(--textOnSolid);
}

.call-screen .callee p {
  color: var(--toastAction);
  font-size: 14px;
}

.call-screen .callee .tile {
  margin-top: 96px;
  background: var(--overlayOnSolid);
  color: inherit;
  animation: ring 1.4s infinite;
}

.call-screen .timeline {
  mask: linear-gradient(transparent, #000 24px);
}

.call-screen .composer {
  border: 0;
  background: none;
}

.call-screen :is([data-own='false'] p, .suggestions button, .keypad button, .composer-row > input) {
  background: var(--overlayOnSolid);
  color: inherit;
}

.call-screen .composer-row > input::placeholder {
  color: var(--toastAction);
}

.call-actions {
  display: flex;
  justify-content: center;
  gap: 56px;
  padding-top: 8px;
}

.keypad {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  padding: 4px 48px 10px;
}

.keypad button {
  height: 46px;
  border-radius: 23px;
  font-size: 20px;
}
