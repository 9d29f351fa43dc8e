/* A phone has no scroll bars and draws no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* White with this blend mode is dark on light screens and light on dark ones. */
.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 28px 0 38px;
  font-size: 15px;
}

.status-bar-clock {
  flex: 1;
}

.status-bar-clock::before {
  content: '9:41';
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.shell {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: safe center;
  justify-content: center;
  gap: 48px;
  overflow: auto;
  padding: 16px;
  background: #dde3ea;
  color: #14202e;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.shell-phone {
  flex: none;
  padding: 10px;
  border-radius: 46px;
  background: #14202e;
}

.shell-phone iframe {
  display: block;
  border: 0;
  background: #f5f7fa;
  border-radius: 36px;
  /* An opaque mask makes Chromium blend the system bars before it rounds the corners. */
  mask: linear-gradient(black, black);
}

.shell aside {
  width: 300px;
}

.shell h1 {
  margin: 0 0 4px;
  font-size: 22px;
  font-weight: 700;
}

.shell-switch {
  display: flex;
  gap: 6px;
  margin: 16px 0 0;
  padding: 0;
  border: 0;
}

.shell-switch legend {
  margin-bottom: 6px;
  font-weight: 600;
}

.shell-switch button {
  flex: 1;
  height: 36px;
  border: 0;
  border-radius: 10px;
  background: white;
  cursor: pointer;
}

.shell-switch button[aria-pressed='true'] {
  background: #14202e;
  color: white;
}
