const hex = (byte: number) => byte.toString(16).padStart(2, '0');

/** 128 random bits. Browsers withhold `randomUUID` from a server that speaks plain HTTP. */
export const newKey = () => Array.from(crypto.getRandomValues(new Uint8Array(16)), hex).join('');
