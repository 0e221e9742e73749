/* In a narrow window the app fills the viewport, and the controls follow below it. */
.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  align-items: center;
  overflow-y: auto;
  scrollbar-width: none;
  background: #d8d5ca;
}

.phone {
  display: flex;
  width: 100%;
  height: 100dvh;
  overflow: clip;
}

.phone * {
  scrollbar-width: none;
}

.controls {
  display: grid;
  gap: 12px;
  width: 280px;
  padding: 16px;
  color: #18233a;
  color-scheme: light;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.controls fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  border: 1px solid #8a8e99;
  border-radius: 8px;
}

.controls label {
  display: flex;
  align-items: center;
  gap: 8px;
}

.controls p {
  margin: 0;
}

.controls :is(button, select, input[type='number']) {
  min-width: 0;
  min-height: 28px;
}

@media (min-width: 600px) {
  .preview {
    column-gap: 16px;
  }

  .phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    margin: 16px;
    border-radius: 28px;
    box-shadow: 0 8px 32px #0003;
  }
}
