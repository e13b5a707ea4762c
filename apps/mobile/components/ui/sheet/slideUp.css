@keyframes slide-up {
  from {
    opacity: 0.4;
    translate: 0 24px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  [data-slide-up] {
    animation: slide-up 180ms cubic-bezier(0.1, 0.9, 0.2, 1);
  }
}
