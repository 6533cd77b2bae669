/** A phone's keyboard presses controls by itself. The web twin of this file has the real work. */
export function pressControlsWithSpace(): void {}
