import { useApiPages } from '@/api/queries';

export const useReadyToScore = () => useApiPages('GET /scores/ready', { query: { limit: 10 } });

export function ReadyToScore(_props: { read: ReturnType<typeof useReadyToScore> }) {
  return null;
}
