.workspace {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  height: 100%;
  background: #e8e8ea;
  color: #1a1a2e;
  font:
    14px/20px Pretendard-Medium,
    sans-serif;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 6px solid #111114;
  border-radius: 28px;
}

aside {
  width: min(730px, 100vw - 470px);
  height: min(856px, 100vh - 20px);
  overflow-y: auto;
}

.sections {
  columns: 320px;
  column-gap: 10px;
  margin-top: 10px;
}

section {
  display: flex;
  margin-bottom: 10px;
  break-inside: avoid;
  flex-wrap: wrap;
  gap: 6px;
  padding: 14px;
  border-radius: 16px;
  background: #fff;
}

h1,
h2,
p {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
}

h1,
h2 {
  font:
    15px/20px Pretendard-Bold,
    sans-serif;
}

button,
select {
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: #f4f3ee;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button[aria-pressed='true'] {
  background: #ffd700;
}

mark {
  padding: 2px 6px;
  border-radius: 6px;
  background: #fff6c7;
  font-family: Pretendard-Bold, sans-serif;
  user-select: all;
}
