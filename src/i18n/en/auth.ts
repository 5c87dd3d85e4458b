export const auth = {
  signIn: {
    title: 'Welcome back',
    subtitle: 'Sign in to see what is yours.',
    action: 'Sign in',
  },
  signUp: {
    title: 'Create your account',
    subtitle: 'Free, and ready in a few minutes.',
    tab: 'Sign up',
    action: 'Create account',
  },
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least {{count}} characters.',
  showPassword: 'Show characters',
  hidePassword: 'Hide characters',
  forgotPassword: 'Forgot your password?',
  or: 'or',
  useCode: 'E-mail me a code',
  code: {
    signIn: {
      title: 'Sign in with a code',
      subtitle: 'We will e-mail you six digits. New here? The code also creates your account.',
      action: 'Sign in',
    },
    passwordReset: {
      title: 'Reset your password',
      subtitle: 'We will e-mail you a code. Then you choose a new password.',
      action: 'Continue',
    },
    send: 'Send code',
    title: 'Check your inbox',
    subtitle: 'We sent a code to {{email}}. It works once, for 10 minutes.',
    label: 'Six-digit code',
    resend: 'Send a new code',
    resent: 'New code sent',
  },
  newPassword: {
    title: 'Choose a new password',
    subtitle: 'You can always sign in with a code too.',
    save: 'Save and sign in',
    skip: 'Not now',
    claimedTitle: 'Address confirmed',
    claimedMessage:
      'For your safety, this first code cleared the old password and any saved IBAN, tax practice or shared link. Your books are unchanged.',
  },
};
