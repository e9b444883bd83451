export const auth = {
  email: "Email",
  password: "Password",
  passwordHint: "At least 8 characters",
  signIn: {
    headline: "Welcome back.",
    subheadline: "Stay close.",
    submit: "Sign in",
    forgotPassword: "Forgot password",
    register: "New here? Create an account",
  },
  register: {
    headline: "Know they're safe.",
    subheadline: "Start here.",
    submit: "Create account",
    signIn: "Already have an account? Sign in",
  },
  forgot: {
    headline: "Forgot password?",
    subheadline: "We'll send a code.",
    message: "Enter the email address of your account.",
    submit: "Send code",
    signIn: "Back to sign in",
  },
  reset: {
    headline: "Check your email.",
    subheadline: "Enter the code.",
    message: "If {{email}} has an account, a code is on its way. It works for 30 minutes.",
    code: "Reset code",
    password: "New password",
    submit: "Set new password",
    resend: "Ask for a new code",
  },
} as const;
