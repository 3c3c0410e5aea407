/* The colour variables come from the app's theme; main.tsx sets them. */
* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--textPrimary);
  font:
    400 16px/22px Roboto,
    'Noto Sans Devanagari',
    system-ui,
    sans-serif;
}

h1 {
  font-size: 24px;
  line-height: 30px;
}

h2 {
  margin-bottom: 8px;
  color: var(--textSecondary);
  font-size: 14px;
  font-weight: 500;
}

.page {
  display: flex;
  min-height: 100vh;
}

.phone {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 480px;
  height: 100vh;
  padding: 16px 24px 8px;
  background: var(--ink);
}

/* In a low window the phone gets shorter instead of scrolling out of view. */
.phone iframe {
  box-sizing: content-box;
  min-height: 0;
  border: 6px solid var(--surfaceRaised);
  border-radius: 28px;
  background: var(--background);
}

.panel {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 24px;
  min-width: 0;
  max-width: 1100px;
  padding: 24px 32px 32px;
}

.panel-header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(350px, 100%), 1fr));
  align-items: start;
  gap: 24px;
}

.column {
  display: grid;
  gap: 20px;
}

.card {
  max-height: 400px;
  padding: 0;
  overflow-y: auto;
  border-radius: 12px;
  background: var(--surface);
  list-style: none;
}

.empty {
  padding: 16px;
  border: 1px dashed var(--border);
  border-radius: 12px;
  color: var(--textSecondary);
  font-size: 14px;
}

.row {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  overflow-wrap: anywhere;
}

.row + .row {
  border-top: 1px solid var(--divider);
}

.row-summary,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row-text {
  flex: 1 1 auto;
}

.row-title {
  font-weight: 500;
}

.caption {
  color: var(--textSecondary);
  font-size: 13px;
  line-height: 18px;
}

blockquote {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--surfaceRaised);
  font-size: 14px;
  white-space: pre-wrap;
}

@media (max-width: 860px) {
  .page {
    flex-direction: column;
  }

  .phone {
    position: static;
    min-width: 0;
  }
}
