const CONTROLS = '[role=checkbox], [role=radio], [role=tab]';

/** React Native for Web presses only buttons with Space, which is the usual key for these too. */
export function pressControlsWithSpace(): void {
  document.addEventListener('keydown', (event) => {
    const { key, repeat, target } = event;
    if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CONTROLS)) return;
    event.preventDefault();
    if (!repeat) target.click();
  });
}
