export const authEn = {
  signInAgain: 'Sign in again',
  headline: 'Your people.\nYour day.',
  headlineEnd: 'One Tapri.',
  pitch: 'Chat, call, share and get around, all in one place.',
  phone: {
    choice: 'Phone',
    label: 'Phone number',
    smallPrint: "We'll text you a 6-digit code. You must be 13 or older.",
  },
  email: {
    choice: 'Email',
    label: 'Email address',
    smallPrint: "We'll email you a 6-digit code. You must be 13 or older.",
  },
  sendCode: 'Send code',
  codeTitle: 'Enter your code',
  codeSentTo: 'We sent it to {{identifier}}.',
  codeLabel: '6-digit code',
  verify: 'Continue',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  resent: 'A new code is on its way.',
  update: {
    title: 'Time to update Tapri',
    hint: "This version is too old to connect. Anything you haven't sent yet is kept, and goes after the update.",
    open: 'Update',
  },
};
