@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../../assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../../assets/fonts/JetBrainsMono-Medium.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: #02050a;
  color: #f1f6fd;
  color-scheme: dark;
  accent-color: #1fe08a;
  font: 14px/20px Inter-Regular;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}

/* On a phone an inactive screen keeps its layout. Without one, a list would mount all of its rows. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.workbench {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
}
.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 1px solid #22324a;
  border-radius: 36px;
}
.workbench aside {
  width: 300px;
  max-height: 100vh;
  overflow-y: auto;
}
.workbench h1 {
  margin: 0;
  font: 20px/28px Inter-SemiBold;
}
.workbench p {
  margin: 0;
  color: #a3b6d0;
}
.workbench h2,
.share-sheet h2 {
  margin: 20px 0 8px;
  color: #8196b3;
  font: 12px Inter-Medium;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}
.workbench :is(nav, label, .configuration) {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 2px 0;
}
.workbench :is(a, button),
.share-sheet button {
  padding: 6px 10px;
  border: 1px solid #22324a;
  border-radius: 10px;
  background: #152338;
  color: inherit;
  font: 13px Inter-Medium;
  text-decoration: none;
  cursor: pointer;
}
.configuration span {
  flex: 0 0 120px;
}
.configuration input {
  flex: 1;
  min-width: 0;
  border: 0;
  background: none;
  color: #8196b3;
  font: 12px JetBrainsMono-Regular;
  text-overflow: ellipsis;
}

.share-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 0 20px 24px;
  border: 0;
  border-radius: 20px 20px 0 0;
  background: #1c1c1e;
}
.share-sheet code {
  display: block;
  overflow-wrap: anywhere;
  font-family: JetBrainsMono-Regular;
}
.share-sheet button {
  width: 100%;
  height: 44px;
  margin-top: 16px;
}
