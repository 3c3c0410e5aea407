import { randomBytes } from 'node:crypto';

export interface Secrets {
  jwtSecret: string;
  encryptionKey: string;
  webhookSecret: string;
}

export function generateSecrets(): Secrets {
  const generateKey = () => randomBytes(32).toString('base64');
  return {
    jwtSecret: generateKey(),
    encryptionKey: generateKey(),
    webhookSecret: `whsec_${generateKey()}`,
  };
}
