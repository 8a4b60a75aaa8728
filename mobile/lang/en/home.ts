export default {
  HOME_GREETING: 'Hello, %{name}',
  HOME_HISTORY: 'History',
  HOME_PROFILE: 'Profile',
  HISTORY_EMPTY: 'Nothing here yet',
  SIMULATION_DETAIL_TITLE: 'Simulation',
}
