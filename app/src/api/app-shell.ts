/** A phone has the app installed. The web twin of this file has the real work. */
export function keepAppOnDevice(): void {}
