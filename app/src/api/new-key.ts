export { randomUUID as newKey } from 'expo-crypto';
