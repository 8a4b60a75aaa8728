export default {
  HOME_GREETING: 'Hello, %{name}',
  HOME_HISTORY: 'History',
  HOME_PROFILE: 'Profile',
  HOME_RECENT: 'Recent',
  HOME_EMPTY_TEXT: 'Start a simulation to compare what each finance company offers.',
  HISTORY_EMPTY: 'Nothing here yet',
  SIMULATION_DETAIL_TITLE: 'Simulation',
}
