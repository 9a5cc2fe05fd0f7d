button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  min-height: 76px;
  border: 0;
  border-radius: 38px;
  background: var(--tint);
  color: var(--onTint);
  font: inherit;
  font-size: 32px;
  font-weight: 600;
  cursor: pointer;
  transition:
    scale 150ms,
    opacity 150ms;
}

button:enabled:hover,
button:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

button:enabled:active {
  scale: 0.96;
}

button:disabled {
  opacity: 0.45;
  cursor: default;
}

button svg {
  width: 1em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.primary {
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 22px;
}

.action {
  width: min(100%, 380px);
  min-height: 88px;
  margin-top: 12px;
  border-radius: 44px;
  font-size: 26px;
}

.keypad {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 12px;
  width: 100%;
  padding: 0;
  border: 0;
}

.code {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 10px;
  width: 100%;
}

.code span {
  height: 76px;
  border: 2px solid var(--outline);
  border-radius: 12px;
  font-size: 38px;
  font-weight: 700;
  line-height: 72px;
}

.code .current {
  border-color: var(--primary);
  box-shadow: 0 0 0 2px var(--primary);
}
