export type SignInProvider = 'apple' | 'google';

/** The platform's own sign-in. It asks for no name, e-mail address or profile. */
export type SignIn = {
  provider: SignInProvider;
  /** An opaque id of the user. Null when they cancel. */
  request: () => Promise<string | null>;
};
