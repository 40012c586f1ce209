export type AccountParams = {
  Welcome: undefined;
  SignIn: undefined;
  EmailSignIn: { email?: string; code?: string } | undefined;
  Username: undefined;
  Settings: undefined;
  Privacy: undefined;
  Export: undefined;
  Licences: undefined;
  DeleteAccount: undefined;
};
