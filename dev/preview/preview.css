@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root:empty::before {
  margin: auto;
  color: #5b6070;
  content: 'Loading Leadout…';
  font: 15px Inter-Medium;
}

/* A phone draws neither focus outlines nor scroll bars that take up width. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

.desktop {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100%;
  background: radial-gradient(70% 90% at 30% 10%, #2450e047, transparent), #08090d;
}

.desktop .phone {
  flex: none;
  overflow: clip;
  border: 11px solid #000;
  border-radius: 56px;
  background: #0b0c10;
  box-shadow:
    0 0 0 2px #3a3f4d,
    0 0 0 3px #181a21,
    0 32px 80px #000a;
}

.desktop iframe {
  display: block;
  border: 0;
  transform-origin: top left;
}

.desktop aside {
  display: flex;
  flex-direction: column;
  width: 460px;
  height: min(866px, 100% - 48px);
}

.desktop aside * {
  scrollbar-width: thin;
  scrollbar-color: #3a3f4d transparent;
}

.desktop h1 {
  margin: 0 0 14px;
  color: #f5f6fa;
  font: 24px Inter-ExtraBold;
  letter-spacing: -0.5px;
}

.desktop h1 span {
  color: #8cabff;
}

/* The blend mode keeps the bars legible over both themes. */
.status-bar,
.home-indicator {
  position: fixed;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 8% auto 12%;
  display: flex;
  align-items: center;
  gap: 5px;
  font: 15px Inter-SemiBold;
}

.status-bar::before {
  flex: 1;
  content: '9:41';
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}
