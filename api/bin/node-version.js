export const NODE_MAJOR = 24;
/** The first to have `mkdtempDisposable`. */
export const OLDEST_NODE = `${NODE_MAJOR}.4`;

export const isNodeRecent =
  process.versions.node.localeCompare(OLDEST_NODE, 'en', { numeric: true }) >= 0;
