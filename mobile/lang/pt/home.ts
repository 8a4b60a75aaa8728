import type en from '../en/home'

export default {
  HOME_GREETING: 'Olá, %{name}',
  HOME_HISTORY: 'Histórico',
  HOME_PROFILE: 'Perfil',
  HISTORY_EMPTY: 'Ainda sem registos',
  SIMULATION_DETAIL_TITLE: 'Simulação',
} satisfies typeof en
