.printSheet {
  display: none;
}

@media print {
  .printSheet {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 3mm;
  }

  /* The page behind the dialog can be a member's health record. */
  body:has(.printSheet) > :global(#root) {
    display: none;
  }
}
