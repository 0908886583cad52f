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
  display: grid;
  gap: 10px;
  align-content: start;
  width: 340px;
  height: min(856px, 100vh - 20px);
  overflow-y: auto;
}

section {
  display: flex;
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
