const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/;
const LOCAL_HOST = /^([\d.]+|\[.*\]|[^.]+|.*\.local)$/;

/**
 * The origin that typed or pasted text stands for, or `null`. Without a scheme, a host on the
 * local network is taken to speak HTTP, and any other HTTPS.
 */
export function readServerAddress(typed: string): string | null {
  const [, scheme, host, port = ''] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) return null;
  return `${scheme ?? (LOCAL_HOST.test(host) ? 'http' : 'https')}://${host}${port}`;
}
