@import '@fontsource/barlow/400.css';
@import '@fontsource/barlow/500.css';
@import '@fontsource/barlow/600.css';
@import '@fontsource/barlow-condensed/500.css';
@import '@fontsource/barlow-condensed/600.css';
@import '@fontsource/barlow-condensed/700.css';
@import '@mantine/core/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';

body {
  background: var(--color-background);
}

.lucide {
  flex-shrink: 0;
}

@page {
  margin: 12mm;
}

@media print {
  :root {
    color-scheme: light;
    print-color-adjust: exact;
  }

  body {
    background: none;
  }

  [data-screen-only] {
    display: none !important;
  }
}
