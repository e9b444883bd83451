.notifications {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
}

/* All notifications share one grid cell, so that the newest covers the others. */
.notification {
  grid-area: 1 / 1;
  display: flex;
  border-radius: 20px;
  background: #2c2c30;
  box-shadow: 0 6px 24px #0006;
}

.notification button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #fff;
  font:
    14px/19px system-ui,
    sans-serif;
  text-align: left;
  cursor: pointer;
}

.notification button:first-child {
  flex: 1;
  overflow-wrap: anywhere;
}

.notification strong {
  display: block;
}
