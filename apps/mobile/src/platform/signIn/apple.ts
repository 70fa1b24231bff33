import { signInAsync } from 'expo-apple-authentication';

export async function signInWithApple(): Promise<string | null> {
  try {
    return (await signInAsync({ requestedScopes: [] })).user;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
