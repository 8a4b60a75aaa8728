import type en from '../en/accounts'

export default {
  ROLE: { salesperson: 'Vendedor', administrator: 'Administrador' },
  ACCOUNTS: { salesperson: 'Vendedores', administrator: 'Administradores' },
  ACCOUNTS_INTRO: {
    salesperson: 'Quem pode usar a aplicação, e em que empresas.',
    administrator: 'Quem pode usar o back office. Estas contas não dão acesso à aplicação.',
  },
  ACCOUNTS_EMPTY: 'Ainda não há contas. Crie a primeira com o botão acima.',
  ACCOUNT_NEW: { salesperson: 'Novo vendedor', administrator: 'Novo administrador' },
  ACCOUNT_EDIT: 'Editar conta',
  ACCOUNT_SEARCH: 'Nome ou email',
  ACCOUNT_COMPANIES_HINT: 'O vendedor precisa de pelo menos uma para simular.',
  ACCOUNT_STATE: { active: 'Ativa', inactive: 'Desativada', temporary: 'Palavra-passe temporária' },
  ACCOUNT_GRANT: 'Acesso de %{name}',
  ACCOUNT_GRANT_MESSAGE: 'Entregue esta palavra-passe a %{email}, que terá de a alterar ao iniciar sessão. Só é mostrada agora.',
  ACCOUNT_SET_PASSWORD: 'Repor palavra-passe',
  ACCOUNT_SET_PASSWORD_MESSAGE: 'As sessões de %{name} terminam e a palavra-passe atual deixa de funcionar.',
  ACCOUNT_END_SESSIONS: 'Terminar sessões',
  ACCOUNT_END_SESSIONS_MESSAGE: 'As sessões de %{name} terminam em todos os dispositivos. Para voltar a entrar é precisa a palavra-passe.',
  ACCOUNT_SESSIONS_ENDED: 'Sessões terminadas',
  ACCOUNT_DEACTIVATE: 'Desativar',
  ACCOUNT_DEACTIVATE_MESSAGE: 'As sessões de %{name} terminam e a conta deixa de ter acesso. Os registos mantêm-se.',
  ACCOUNT_REACTIVATE: 'Reativar',
} satisfies typeof en
