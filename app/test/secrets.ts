// Stands in for the keychain: jest.mock('…/services/secrets', () => require('…/test/secrets')).
const secrets = new Map<string, string>();

export const readSecret = async (key: string) => secrets.get(key) ?? null;
export const writeSecret = async (key: string, value: string) => void secrets.set(key, value);
export const deleteSecret = async (key: string) => void secrets.delete(key);
