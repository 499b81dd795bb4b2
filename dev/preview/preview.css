@font-face {
  font-family: "Figtree-Regular";
  src: url("/fonts/Figtree-Regular.ttf");
}
@font-face {
  font-family: "Figtree-SemiBold";
  src: url("/fonts/Figtree-SemiBold.ttf");
}
@font-face {
  font-family: "NotoSansSC-Regular";
  src: url("/fonts/NotoSansSC-Regular.ttf");
}
@font-face {
  font-family: "NotoSansSC-SemiBold";
  src: url("/fonts/NotoSansSC-SemiBold.ttf");
}

body {
  margin: 0;
  background: #15161e;
  color: #e5e1ec;
  color-scheme: dark;
  font:
    13px/1.4 "Figtree-Regular",
    "NotoSansSC-Regular",
    sans-serif;
}

main {
  box-sizing: border-box;
  min-height: 100vh;
  padding: 24px;
  display: flex;
  flex-wrap: wrap;
  gap: 24px 48px;
  place-content: center;
}

.stage {
  width: 384px;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 16px;
}
.stage > h1 {
  margin: 0;
  font:
    20px "Figtree-SemiBold",
    "NotoSansSC-SemiBold";
}
.stage p {
  margin: 0;
  color: #abaabd;
  text-align: center;
}
.stage .next-step {
  min-height: 63px;
  max-width: 320px;
  color: #ffb870;
  font-size: 15px;
}

.case {
  padding: 12px;
  border-radius: 24px;
  background: #3b3a47;
  box-shadow: 0 12px 32px #0008;
}
.screen {
  position: relative;
  display: flex;
  overflow: hidden;
  border-radius: 4px;
  background: #000;
  user-select: none;
}
.round,
.round .screen {
  border-radius: 50%;
}

/* Wear OS's largest font setting. Browsers have none, so this enlarges each text that would grow. */
.large-text [dir="auto"]:not([data-testid="fixed-size"]) {
  zoom: 1.3;
}

.screen-off {
  position: absolute;
  inset: 0;
  border: 0;
  background: #000;
  color: #abaabd;
  font: inherit;
  cursor: pointer;
}

.pulses {
  padding: 4px 12px;
  border-radius: 16px;
  background: #1e1f2a;
}
.pulses.felt {
  animation: buzz 1s;
}
@keyframes buzz {
  from {
    background: #ffb870;
    color: #482900;
  }
}

.notification {
  padding: 12px;
  border-radius: 16px;
  background: #1e1f2a;
  text-align: center;
}
.notification .chips {
  margin-top: 8px;
}

.panel {
  width: 440px;
  padding: 20px;
  display: grid;
  gap: 12px;
  align-self: flex-start;
  border-radius: 20px;
  background: #1e1f2a;
}
.group {
  display: grid;
  grid-template-columns: 96px 1fr;
  align-items: baseline;
}
.group > span {
  color: #abaabd;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.chips button {
  padding: 6px 12px;
  border: 0;
  border-radius: 16px;
  background: #2e3040;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.chips button:hover {
  background: #373f7a;
}
.chips button[aria-pressed="true"] {
  background: #bcc2ff;
  color: #1f2760;
}
