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
    passwordHint: 'Almeno {{count}} caratteri.',
  },
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Mostra i caratteri',
  hidePassword: 'Nascondi i caratteri',
  forgotPassword: 'Password dimenticata?',
  or: 'oppure',
  useCode: 'Ricevi un codice via e-mail',
  code: {
    requestTitle: 'Accedi con un codice',
    requestSubtitle: 'Ti inviamo sei cifre via e-mail. Se non hai un account, il codice lo crea.',
    send: 'Invia il codice',
    title: 'Controlla la posta',
    subtitle: 'Abbiamo inviato un codice a {{email}}. Vale una sola volta, per 10 minuti.',
    label: 'Codice di sei cifre',
    resend: 'Invia un nuovo codice',
    resent: 'Nuovo codice inviato',
    passwordRemoved: 'Indirizzo confermato. Per usare ancora una password, impostane una nuova.',
  },
  reset: {
    title: 'Reimposta la password',
    subtitle: 'Ti inviamo via e-mail un link per sceglierne una nuova.',
    send: 'Invia il link',
    sentTitle: 'Controlla la posta',
    sentMessage: 'Se l’indirizzo ha un account, il link è in arrivo.',
    backToSignIn: 'Torna all’accesso',
  },
};
