/* The delay prevents a flash when the response is fast. */
.rows {
  animation: fade-in 120ms 200ms backwards;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
