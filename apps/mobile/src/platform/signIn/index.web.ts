import type { SignIn } from './types';

/** Signing in from a page would mean loading another company's script into the journal. */
export const signIn: SignIn | null = null;
