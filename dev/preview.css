/* react-native-web ignores a Switch's thumbColor while it is on, and draws a teal thumb that no phone shows. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
