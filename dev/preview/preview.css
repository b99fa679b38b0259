/* Makes react-native-web render what a phone renders. */

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* react-native-web copies an inverted list's transform to its refresh control. */
div:has(> [data-testid='message-list']) {
  transform: none !important;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A browser's right-to-left scroll offsets are negative. On a phone, a ScrollView
   counts them from the left edge, and a FlatList from its first item. */
[dir='rtl']
  :is([data-testid='pill-row'][role='tablist'], [data-testid='photo-pager']) {
  direction: ltr;
}

[dir='rtl'] [data-testid='pill-row'][role='tablist'] > div {
  direction: rtl;
  min-width: 100%;
}

[dir='rtl'] [data-testid='photo-pager'],
[dir='rtl'] [data-testid='photo-pager'] > div > div {
  transform: scaleX(-1);
}
