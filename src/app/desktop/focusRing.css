/* Two colours, so that the ring shows on light screens, dark screens and artwork. */
:focus-visible:not(input, [tabindex="-1"]) {
  outline: 2px solid #171a2e;
  outline-offset: -2px;
  box-shadow: 0 0 0 2px #f2b65a;
}

/* A screen or a dialog takes the focus when it opens, and is not a control. */
[tabindex="-1"] {
  outline: none;
}
