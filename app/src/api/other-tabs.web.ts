/** Plain HTTP has no locks. There two tabs can both send an item, and its key makes it count once. */
export const aloneAmongTabs = <Result>(
  name: string,
  work: () => Promise<Result>,
): Promise<Result> => (window.isSecureContext ? navigator.locks.request(name, work) : work());

export function onStoredByOtherTab(keyStart: string, listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent) => {
    if (key === null || key.startsWith(keyStart)) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
