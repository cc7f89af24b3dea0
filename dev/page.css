@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

html {
  color-scheme: light dark;
  background: light-dark(#e2e8f0, #020617);
  height: 100%;
  overflow: hidden;
}
body,
#app {
  height: 100%;
}
#app {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

/* The field's own border shows the focus. */
input[aria-invalid],
textarea[aria-invalid] {
  outline: none;
}

/* On a phone a multiline input grows with its text. */
textarea[aria-invalid] {
  field-sizing: content;
}

/* A covered screen stays laid out, as on a phone. Without a height, FlashList mounts every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#tools {
  font: 14px/1.4 Inter-Regular;
  color: light-dark(#0f172a, #f8fafc);
}
#tools h2 {
  font: 16px Inter-Bold;
}
#tools button,
#tools a {
  min-height: 48px;
  padding: 12px 16px;
  border: 1px solid #64748b;
  border-radius: 12px;
  font-family: Inter-SemiBold;
}
#tools button:disabled {
  opacity: 0.5;
}
#tools aside {
  display: none;
}
#tools aside label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
}
#tools dialog {
  margin: auto;
  width: min(92vw, 420px);
  color: inherit;
}
#tools dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
#tools dialog[open] {
  display: flex;
}
#tools aside,
#tools dialog {
  flex-direction: column;
  gap: 10px;
  padding: 20px;
  border-radius: 16px;
  background: light-dark(#fff, #1e293b);
}
#tools dialog :is(input, textarea),
input[type='date'] {
  width: 100%;
  min-height: 48px;
  flex-shrink: 0;
  padding: 8px 12px;
  border: 1px solid #64748b;
  border-radius: 12px;
  background: none;
  font-family: Inter-Regular;
}

/* The body is the phone. Its transform keeps modals, which are fixed, inside it. */
@media (min-width: 1000px) {
  html {
    display: grid;
    place-items: center;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    transform: translateX(-130px);
    border-radius: 4px;
    box-shadow: 0 0 0 10px #334155;
  }
  #tools aside {
    display: flex;
    position: absolute;
    top: 0;
    left: calc(100% + 40px);
    width: 240px;
  }
}

#sample-capture {
  position: fixed;
  top: 0;
  left: 100vw;
}
