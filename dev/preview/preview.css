html {
  color-scheme: dark;
}

/* A phone draws neither permanent scroll bars nor a focus ring around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* On a phone, a Text shrinks only with `flexShrink`, and then also below its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A Switch that is on keeps its `thumbColor` on a phone. */
div:has(+ input[role='switch']:checked) {
  background-color: #eef3ef !important;
}

.date-time-input {
  box-sizing: border-box;
  width: 100%;
  margin: 8px 0;
  padding: 16px;
  border: 0;
  border-radius: 12px;
  background: rgb(255 255 255 / 8%);
  font:
    18px Roboto,
    system-ui;
}
