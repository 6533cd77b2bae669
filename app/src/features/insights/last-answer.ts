import { useIsOnline } from '@/api/connection';

/**
 * Read options that keep the last answer in place while another range or filter loads. Offline no
 * answer is coming, and the old one would be taken for it.
 */
export const useLastAnswer = () => ({ keepPrevious: useIsOnline() });
