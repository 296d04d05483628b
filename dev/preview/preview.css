/* A phone reads `textAlign: "left"` as the start of the line. */
body .text-left {
  text-align: start;
}

/* A phone draws no focus ring around a text input. */
input:focus,
textarea:focus {
  outline: none;
}
