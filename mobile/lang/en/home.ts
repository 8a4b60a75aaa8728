export default {
  HOME_GREETING: 'Hello, %{name}',
  HOME_HISTORY: 'History',
  HOME_PROFILE: 'Profile',
}
