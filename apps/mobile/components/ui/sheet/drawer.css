@keyframes slide-up {
  from {
    opacity: 0.4;
    translate: 0 24px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  [data-drawer] {
    animation: slide-up 180ms cubic-bezier(0.1, 0.9, 0.2, 1);
  }

  [data-drawer]:not([data-held]) {
    transition: translate 180ms;
  }
}

[data-grip] {
  cursor: grab;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
}
