/* The page, the phone frame and the stand-in source app. */
:root {
  --dev-page: light-dark(#e4e6ea, #1b1d21);
  --dev-surface: light-dark(#ffffff, #26292e);
  --dev-fill: light-dark(#eff1f4, #353940);
  --dev-border: light-dark(#d0d4db, #484d56);
  --dev-text: light-dark(#1c2024, #edeef0);
  --dev-secondary-text: light-dark(#5c626c, #b0b4ba);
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
}

.dev-frame {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 36px;
  background: var(--dev-page);
}

.dev-phone {
  position: relative;
  flex: none;
  width: 100%;
  height: 100%;
  contain: strict;
}

.dev-wide .dev-phone {
  width: 390px;
  height: min(844px, 100% - 36px);
  border-radius: 22px;
  box-shadow:
    0 0 0 8px #111214,
    0 0 0 9px #55595f;
}

.dev-app,
.dev-source-app,
.dev-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/* A covered screen keeps its layout, as on a phone. Without one, FlashList would mount every row. */
.dev-app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* While a share hides the app, the browser need not restyle every element for `inert`. */
.dev-app [inert][style*='opacity: 0;'] {
  content-visibility: hidden;
}

/* A phone draws no focus ring around a text field. */
.dev-app :is(input, textarea) {
  outline: none;
}

.dev-source-app {
  background:
    linear-gradient(var(--dev-border) 0 0) 50% 76px / calc(100% - 40px) 180px no-repeat,
    repeating-linear-gradient(var(--dev-fill) 0 12px, transparent 12px 28px) 50% 280px / calc(100% - 40px)
      100% no-repeat,
    var(--dev-surface);
}

.dev-source-app::before {
  content: 'Source app';
  border-bottom: 1px solid var(--dev-border);
  color: var(--dev-secondary-text);
  font:
    600 15px/56px system-ui,
    sans-serif;
  text-align: center;
}

.dev-handle {
  position: fixed;
  top: 0;
  left: calc(50% - 40px);
  width: 80px;
  height: 6px;
  padding: 0;
  border: 0;
  border-radius: 0 0 8px 8px;
  background: var(--dev-secondary-text);
  opacity: 0.6;
  cursor: pointer;
}

.dev-handle:hover {
  opacity: 1;
}
