@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/Pretendard-Regular.subset.woff2') format('woff2');
}
@font-face {
  font-family: Pretendard;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/Pretendard-SemiBold.subset.woff2') format('woff2');
}
@font-face {
  font-family: Pretendard;
  font-weight: 800;
  font-display: swap;
  src: url('../fonts/Pretendard-ExtraBold.subset.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background-top: light-dark(#fff176, #121212);
  --background-middle: light-dark(#fff9c4, #121212);
  --background-bottom: light-dark(#ffffff, #121212);
  --surface: light-dark(#ffffff, #1e1e1e);
  --surface-muted: light-dark(#f4f3ee, #2a2a2a);
  --surface-inverse: light-dark(#1a1a2e, #25253f);
  --border: light-dark(#e9e7df, #333333);
  --border-strong: light-dark(#8a8a96, #7c7c84);
  --text-primary: light-dark(#1a1a2e, #f5f5f5);
  --text-muted: light-dark(#5c5c6b, #b0b0b0);
  --text-on-inverse: #ffffff;
  --text-on-inverse-muted: #bdbdd2;
  --action-primary: light-dark(#111114, #ffd700);
  --text-on-action: light-dark(#ffffff, #111114);
  --accent: #ffd700;
  --text-on-accent: #1a1a2e;
  --accent-subtle: light-dark(#fff6c7, #38320f);
  --text-on-accent-subtle: light-dark(#6b5400, #ffe566);
  --success: light-dark(#17724a, #6fd8a2);
  --success-subtle: light-dark(#dff4e8, #173326);
  --danger: light-dark(#bb2d26, #ff9a90);
  --danger-subtle: light-dark(#fde9e7, #3d201e);
  --warning: light-dark(#944e00, #ffbe6b);
  --warning-subtle: light-dark(#ffeed5, #3a2a14);
  --info: light-dark(#2451c6, #9db8ff);
  --info-subtle: light-dark(#e4ebff, #1e2947);
  --shadow-card:
    0 4px 14px light-dark(#3c320012, transparent), 0 0 0 1px light-dark(#1a1a2e0d, #2a2a2a);
  --radius-input: 12px;
  --radius-button: 16px;
  --radius-card: 20px;
  --radius-large: 28px;
}

/* A tone gives a badge, tile or banner its two colours. */
.tone-success {
  --tone: var(--success);
  --tint: var(--success-subtle);
}
.tone-danger {
  --tone: var(--danger);
  --tint: var(--danger-subtle);
}
.tone-warning {
  --tone: var(--warning);
  --tint: var(--warning-subtle);
}
.tone-info {
  --tone: var(--info);
  --tint: var(--info-subtle);
}
.tone-accent {
  --tone: var(--text-on-accent-subtle);
  --tint: var(--accent-subtle);
}
.tone-psychology {
  --tone: light-dark(#6a42cc, #bba4ff);
  --tint: light-dark(#efeafc, #bba4ff29);
}
.tone-curriculum {
  --tone: light-dark(#1d5fc9, #8db8ff);
  --tint: light-dark(#e6effc, #8db8ff29);
}
.tone-evaluation {
  --tone: light-dark(#0b736b, #5fd4c7);
  --tint: light-dark(#dff4f1, #5fd4c729);
}
.tone-administration {
  --tone: light-dark(#485a7a, #aab9d4);
  --tint: light-dark(#e9edf4, #aab9d429);
}
.tone-sociology {
  --tone: light-dark(#af4a0a, #ffab70);
  --tint: light-dark(#feede0, #ffab7029);
}
.tone-philosophy {
  --tone: light-dark(#99309f, #e79cec);
  --tint: light-dark(#f8e8f9, #e79cec29);
}
.tone-history {
  --tone: light-dark(#825528, #dab48a);
  --tint: light-dark(#f5ece1, #dab48a29);
}
.tone-methods {
  --tone: light-dark(#22752f, #86d98f);
  --tint: light-dark(#e3f4e3, #86d98f29);
}
.tone-research {
  --tone: light-dark(#6a6a00, #d2d666);
  --tint: light-dark(#f2f3d3, #d2d66629);
}
.tone-counseling {
  --tone: light-dark(#bb285a, #ff97b9);
  --tint: light-dark(#fce8ef, #ff97b929);
}
