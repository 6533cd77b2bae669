// A phone runs one copy of the app. The web twin of this file has the real work.

/** Runs `work` while no other tab runs work of this name. */
export const aloneAmongTabs = <Result>(_name: string, work: () => Promise<Result>) => work();

/** Calls `listener` when another tab stores something under a key that starts so. */
export const onStoredByOtherTab = (_keyStart: string, _listener: () => void) => () => {};
