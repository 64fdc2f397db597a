/* The dev panel and the stand-in system sheet. No rule here matches an element of the app. */
.dev-controls {
  box-sizing: border-box;
  padding: 16px;
  overflow-y: auto;
  background: var(--dev-surface);
  color: var(--dev-text);
  font:
    13px/18px system-ui,
    sans-serif;

  :where(*) {
    box-sizing: border-box;
    margin: 0;
  }

  header {
    display: flex;
    align-items: center;
    gap: 8px;
  }

  h2 {
    flex: 1;
    font-size: 15px;
  }

  h3 {
    font-size: 13px;
  }

  small {
    display: block;
    color: var(--dev-secondary-text);
    font-size: 12px;
    font-weight: 400;
  }

  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    margin-top: 12px;
    padding-top: 12px;
    border-top: 1px solid var(--dev-fill);
  }

  :where(ol, ul) {
    padding: 0;
    list-style: none;
  }

  :where(button, select, textarea, input[readonly]) {
    min-width: 0;
    padding: 6px 10px;
    border: 1px solid var(--dev-border);
    border-radius: 7px;
    background: var(--dev-surface);
    color: inherit;
    font: inherit;
    resize: none;
  }

  button:enabled {
    cursor: pointer;
  }

  button:is(:hover, :disabled) {
    opacity: 0.75;
  }

  .dev-primary {
    border-color: transparent;
    background: var(--dev-text);
    color: var(--dev-surface);
  }

  .dev-drop-zone {
    padding: 10px;
    border-style: dashed;
    background: var(--dev-fill);
  }
}

.dev-panel {
  position: fixed;
  inset: 0 0 auto;
  max-height: 100%;
  border-radius: 0 0 14px 14px;
  box-shadow: 0 8px 40px #0006;
}

.dev-wide .dev-panel {
  position: static;
  width: 320px;
  height: min(780px, 100% - 20px);
  border: 1px solid var(--dev-border);
  border-radius: 14px;
  box-shadow: none;
}

.dev-grid {
  display: grid;
  grid-template-columns: auto auto;
  gap: 8px;
}

.dev-checkbox {
  display: flex;
  align-items: center;
  gap: 6px;
  accent-color: var(--dev-text);
}

.dev-field {
  display: grid;
  grid-template-columns: 84px minmax(0, 1fr);
  align-items: center;
}

.dev-requests {
  max-height: 160px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  font:
    11px/20px ui-monospace,
    monospace;

  details:not([open]) summary {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.dev-backdrop {
  justify-content: flex-end;
  background: #0007;
}

.dev-sheet {
  max-height: 75%;
  padding-bottom: 28px;
  border-radius: 16px 16px 0 0;
  overflow-wrap: anywhere;

  :is(p, li) {
    display: flex;
    align-items: center;
    gap: 10px;
    margin-top: 10px;
    padding: 10px;
    border-radius: 9px;
    background: var(--dev-fill);
    white-space: pre-wrap;
  }

  span {
    flex: 1;
  }

  img {
    width: 48px;
    height: 48px;
    border-radius: 6px;
    object-fit: cover;
  }
}
