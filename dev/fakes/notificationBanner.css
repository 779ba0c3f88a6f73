.notification-banner {
  position: fixed;
  right: 8px;
  left: 8px;
  z-index: 10000;
  max-width: 400px;
  margin: 6px auto;
  padding: 14px 16px 14px 64px;
  border-radius: 22px;
  background:
    url('../../assets/bell.svg') 22px center / 22px no-repeat,
    radial-gradient(circle at 33px center, #6d35e0 19px, transparent 20px),
    light-dark(#fdfcff, #2f2b3f);
  box-shadow: 0 8px 30px rgb(0 0 0 / 25%);
  color: light-dark(#16132b, #fff);
  color-scheme: light dark;
  font: 14px/19px Inter-Regular;
  text-decoration: none;
}

.notification-banner::before,
.notification-banner::after {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.notification-banner::before {
  content: attr(data-title);
  font-family: Inter-SemiBold;
}

.notification-banner::after {
  content: attr(data-body);
}

.notification-banner[data-silent='true']::before {
  content: attr(data-title) ' (silent)';
}

@media (prefers-reduced-motion: no-preference) {
  .notification-banner {
    animation: slide-in 280ms ease-out;
  }
}

@keyframes slide-in {
  from {
    translate: 0 -120%;
  }
}
