import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  signIn: {
    title: 'Che bello rivederti',
    subtitle: 'Accedi per vedere quanto è tuo.',
    action: 'Accedi',
  },
  signUp: {
    title: 'Crea il tuo account',
    subtitle: 'È gratis e bastano pochi minuti.',
    tab: 'Registrati',
    action: 'Crea account',
  },
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'Almeno {{count}} caratteri.',
  showPassword: 'Mostra i caratteri',
  hidePassword: 'Nascondi i caratteri',
  forgotPassword: 'Password dimenticata?',
  or: 'oppure',
  useCode: 'Ricevi un codice via e-mail',
  code: {
    signIn: {
      title: 'Accedi con un codice',
      subtitle: 'Ti inviamo sei cifre via e-mail. Se non hai un account, il codice lo crea.',
      action: 'Accedi',
    },
    passwordReset: {
      title: 'Reimposta la password',
      subtitle: 'Ti inviamo un codice via e-mail. Poi scegli una nuova password.',
      action: 'Continua',
    },
    send: 'Invia il codice',
    title: 'Controlla la posta',
    subtitle: 'Abbiamo inviato un codice a {{email}}. Vale una sola volta, per 10 minuti.',
    label: 'Codice di sei cifre',
    resend: 'Invia un nuovo codice',
    resent: 'Nuovo codice inviato',
  },
  newPassword: {
    title: 'Nuova password',
    subtitle: 'Puoi accedere anche con un codice.',
    save: 'Salva e accedi',
    skip: 'Non ora',
    claimedTitle: 'Indirizzo confermato',
    claimedMessage:
      'Per sicurezza, questo primo codice ha rimosso la vecchia password ed eventuali IBAN, studio e link condivisi. La contabilità resta intatta.',
  },
};
