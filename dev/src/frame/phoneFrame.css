.preview {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  color-scheme: light dark;
  color: light-dark(#3a3530, #f0e9dd);
  background: light-dark(#d5cec0, #0f0e0c);
  font:
    14px system-ui,
    sans-serif;
}

.phone {
  flex: none;
  overflow: hidden;
  border: 8px solid #2a2622;
  border-radius: 28px;
  background: #2a2622;
}

.phone.portrait {
  width: 390px;
  height: min(824px, 100vh - 56px);
}

.phone.landscape {
  width: 844px;
  height: 390px;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.controls {
  display: grid;
  gap: 8px;
}

.controls h1 {
  margin: 0 0 4px;
  font:
    bold 18px Georgia,
    serif;
}

.controls button {
  padding: 8px 12px;
  border: 1px solid #8b7a5a;
  border-radius: 6px;
  color: inherit;
  background: light-dark(#fffcf6, #2a2622);
  font: inherit;
  cursor: pointer;
}
