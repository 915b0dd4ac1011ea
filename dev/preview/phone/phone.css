/* The safe area of a phone with a sensor housing and a home indicator. */
:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

/* The safe area of the smallest phones, which have a home button. */
@media (max-width: 340px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
  .home-indicator {
    display: none;
  }
}

/* A page cannot set env(safe-area-inset-*), so override the element that measures it. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

.notice {
  margin: auto 32px;
  font: 17px/1.4 'Barlow-Medium';
  text-align: center;
}

#system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  /* Inverts either theme to a neutral colour. */
  color: #eaf2ff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 9%;
  font: 15px 'Barlow-Bold';
}

.battery {
  width: 20px;
  height: 8px;
  padding: 1px;
  border: 1px solid;
  border-radius: 4px;
  background: currentColor content-box;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
