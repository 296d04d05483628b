/* A phone reads `textAlign: "left"` as the start of the line. */
body .text-left {
  text-align: start;
}

/* On a phone, text in a row shrinks only when told to, and then below its longest word. */
:where(.text-left, .text-center) {
  min-width: 0;
  max-width: 100%;
  flex-shrink: 0;
}

/* A phone draws no focus ring around a text input. */
input:focus,
textarea:focus {
  outline: none;
}

/* On a phone, a multiline input starts as one line and grows with its text. */
textarea {
  field-sizing: content;
  align-content: center;
}

/* Lottie's canvas keeps its default 300 × 150 bitmap if it mounts on a hidden screen. */
canvas {
  object-fit: cover;
}
