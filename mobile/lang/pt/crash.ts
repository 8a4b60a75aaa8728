import type en from '../en/crash'

export default {
  CRASH_TITLE: 'Algo correu mal',
  CRASH_TEXT: 'A aplicação encontrou um erro. Tudo o que foi guardado está a salvo.',
} satisfies typeof en
