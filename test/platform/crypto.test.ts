import { digest } from 'expo-crypto';

import { cryptoProvider } from '@/platform/expo/crypto';

jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), digest: jest.fn() }));

test('a SHA-256 digest is lowercase hexadecimal with two digits per byte', async () => {
  const bytes = Uint8Array.of(1, 2, 3);
  jest.mocked(digest).mockResolvedValue(Uint8Array.of(0, 10, 255).buffer);
  expect(await cryptoProvider.hashSha256(bytes)).toBe('000aff');
  expect(digest).toHaveBeenCalledWith('SHA-256', bytes);
});
