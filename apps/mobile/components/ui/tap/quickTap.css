[data-quick-tap] {
  cursor: pointer;
  touch-action: pan-y;
  -webkit-user-select: none;
  user-select: none;
}

/* Where the Table fits, a thumb that drifts must not be taken for a scroll. */
@media (min-width: 360px) and (min-height: 616px) {
  [data-quick-tap] {
    touch-action: none;
  }
}

[data-quick-tap][data-pressed] {
  box-shadow: inset 0 0 0 100px rgb(128 128 128 / 35%);
}
