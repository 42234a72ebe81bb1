.preview {
  flex: 1;
  overflow: auto;
  padding: 12px 16px;
  background: #475569;
  color: #ffffff;
  font: 16px 'Barlow-Medium';
  text-align: center;
}
.preview h1 {
  margin: 0;
  font: 24px 'Barlow-Bold';
}
.preview p {
  margin: 4px 0 12px;
}
.devices {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 16px 32px;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 6px;
  max-width: 460px;
  margin: 0 auto 12px;
}
.controls button {
  padding: 7px 11px;
  border: 0;
  border-radius: 10px;
  background: #1e293b;
  color: inherit;
  font: 14px 'Barlow-SemiBold';
  cursor: pointer;
}
.controls button[aria-pressed='true'] {
  background: #fde047;
  color: #111827;
}
.frame {
  margin: auto;
  overflow: clip;
  border: 8px solid #020617;
  border-radius: 24px;
}
.frame iframe {
  display: block;
  border: 0;
  transform-origin: 0 0;
}
