import type en from '../en/home'

export default {
  HOME_GREETING: 'Olá, %{name}',
  HOME_HISTORY: 'Histórico',
  HOME_PROFILE: 'Perfil',
} satisfies typeof en
