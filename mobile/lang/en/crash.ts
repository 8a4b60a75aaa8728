export default {
  CRASH_TITLE: 'Something went wrong',
  CRASH_TEXT: 'The app hit an error. Everything that was saved is safe.',
}
