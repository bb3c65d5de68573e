.preview {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  padding: 0 16px;
  background: #e6e2d9;
  color: #16130e;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.preview-phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #16130e;
  border-radius: 36px;
  background: #f4f2ed;
}

.preview-panel {
  width: 440px;
  height: min(860px, 100vh - 32px);
  overflow-y: auto;
}

.preview-panel h1 {
  margin: 0;
  font-size: 20px;
}

.preview-panel h2 {
  margin: 0 0 8px;
  color: #66625a;
  font:
    700 11px ui-monospace,
    monospace;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.preview-panel p {
  margin: 4px 0 0;
  color: #66625a;
}

.preview-panel section {
  margin-top: 12px;
  padding: 14px;
  border-radius: 16px;
  background: #fff;
}

.preview-panel ul {
  margin: 0;
  padding: 0;
}

.preview-panel :is(label, li) {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 30px;
}

.preview-panel :is(li span, select) {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.preview-panel :is(button, select) {
  padding: 4px 10px;
  border: 1px solid #d8d4c9;
  border-radius: 9px;
  background: #f4f2ed;
  font: inherit;
  cursor: pointer;
}

.preview-panel :is(a, code) {
  color: #155c40;
}

.preview-panel input {
  accent-color: #1f7a55;
}

.preview-grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 6px 12px;
}
