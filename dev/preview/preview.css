body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #23252b;
  color: #f4f7f8;
  color-scheme: dark;
}

/* Inter stands in for the iOS system font. */
body * {
  font-family: 'Inter Variable', 'Noto Sans CJK JP', sans-serif !important;
  font-optical-sizing: auto;
}

#phone {
  position: relative;
  display: flex;
  width: 390px;
  height: min(844px, 100dvh);
  overflow: clip;
  border-radius: 44px;
  background: #050505;
}

#phone * {
  scrollbar-width: none;
  user-select: none;
}

#phone input {
  outline: none;
}

/* The browser's switch takes the shape of UISwitch. */
#phone div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

#phone div:has(> input[role='switch']) > div:first-of-type {
  height: 100%;
  border-radius: 16px !important;
}

#phone div:has(> input[role='switch']) > div:last-of-type {
  left: 2px;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
}

#phone div:has(> input[role='switch']:checked) > div:last-of-type {
  left: 22px;
}

/* The status bar and the home indicator. */
#phone::before,
#phone::after {
  position: absolute;
  pointer-events: none;
  z-index: 1;
}

#phone::before {
  content: '9:41';
  top: 18px;
  left: 44px;
  font-size: 16px;
  font-weight: 600;
}

#phone::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #f4f7f8;
}

#panel {
  display: grid;
  gap: 10px;
  width: 230px;
  font-size: 13px;
}

#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

#panel button,
#panel select {
  padding: 6px 10px;
}

/* A phone-sized window shows the app alone. */
@media (max-width: 660px) {
  #phone {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
  }

  #panel {
    display: none;
  }
}
