import type en from '../en/session'

export default {
  SIGN_IN: 'Iniciar sessão',
  SIGN_IN_INTRO: 'Para administradores. Os vendedores iniciam sessão na aplicação.',
  SIGN_OUT_AS: 'Terminar sessão (%{email})',
  MY_ACCOUNT: 'Conta de %{name}',
  PASSWORD: 'Palavra-passe',
  PASSWORD_CHANGE: 'Alterar palavra-passe',
  PASSWORD_CHANGED: 'Palavra-passe alterada',
  PASSWORD_FIRST: 'Escolha a sua palavra-passe',
  PASSWORD_FIRST_INTRO: 'A que recebeu é temporária.',
  PASSWORD_CURRENT: 'Palavra-passe atual',
  PASSWORD_NEW: 'Nova palavra-passe',
  PASSWORD_REPEAT: 'Repita a nova palavra-passe',
  PASSWORD_WRONG: 'Esta não é a sua palavra-passe atual',
  PASSWORD_MISMATCH: 'As duas palavras-passe são diferentes',
  PASSWORD_PROBLEM: {
    passwordTooShort: 'No mínimo %{least} caracteres',
    passwordTooLong: 'No máximo %{most} caracteres, ou menos se tiver acentos',
    passwordUnchanged: 'Tem de ser diferente da atual',
  },
} satisfies typeof en
