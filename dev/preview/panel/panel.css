.preview-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: var(--surface);
  color: var(--text);
  font:
    13px/1.4 Roboto,
    system-ui;
}

.preview-page button {
  border: 0;
  background: var(--surfaceRaised);
  color: inherit;
  font: inherit;
  text-align: left;
}

.preview-page button:enabled {
  cursor: pointer;
}

.phone,
.dev-panel {
  height: min(844px, 100vh - 48px);
}

.phone {
  position: relative;
  box-sizing: border-box;
  padding: 16px 0 12px;
  overflow: hidden;
  border: 6px solid var(--border);
  border-radius: 36px;
  background: var(--background);
}

.phone iframe {
  width: 390px;
  height: 100%;
  border: 0;
}

.banner {
  position: absolute;
  inset: 12px 12px auto;
  display: grid;
  padding: 12px 16px;
  border-radius: 20px;
  box-shadow: 0 8px 24px var(--backdrop);
  animation: show-banner 5s forwards;
}

@keyframes show-banner {
  0%,
  100% {
    translate: 0 -200%;
  }
  6%,
  94% {
    translate: 0 0;
  }
}

.dev-panel {
  width: 340px;
  overflow-y: auto;
}

.dev-panel header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}

.dev-panel h1 {
  font-size: 18px;
}

.dev-panel a {
  color: var(--accent);
}

.option-group {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-bottom: 8px;
}

.option-group span {
  flex: 1;
}

.option-group button {
  padding: 6px 12px;
  border-radius: 999px;
}

.option-group button[aria-pressed='true'] {
  background: var(--text);
  color: var(--background);
}

.record-list {
  margin-top: 20px;
}

.record-list summary,
.record-list span {
  color: var(--textMuted);
}

.record-list ul {
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  scrollbar-width: thin;
}

.record-list button {
  display: grid;
  width: 100%;
  margin-top: 6px;
  padding: 8px 12px;
  border-radius: 12px;
  overflow-wrap: anywhere;
}
