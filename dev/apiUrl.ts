declare global {
  /** Set by the browser tests, whose server has its own port. */
  var testApiUrl: string | undefined;
}

export const DEV_API_URL = globalThis.testApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';
