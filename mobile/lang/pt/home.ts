import type en from '../en/home'

export default {
  HOME_GREETING: 'Olá, %{name}',
  HOME_HISTORY: 'Histórico',
  HOME_PROFILE: 'Perfil',
  HOME_RECENT: 'Recentes',
  HOME_EMPTY_TEXT: 'Comece uma simulação para comparar as ofertas de cada financeira.',
  HISTORY_EMPTY: 'Ainda sem registos',
  SIMULATION_DETAIL_TITLE: 'Simulação',
} satisfies typeof en
