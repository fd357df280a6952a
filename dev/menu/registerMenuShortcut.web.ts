export function registerMenuShortcut(openMenu: () => void): void {
  function handleKeyDown({ altKey, shiftKey, code }: KeyboardEvent): void {
    if (altKey && shiftKey && code === 'KeyD') openMenu();
  }
  // A focused text input stops the event before it bubbles.
  addEventListener('keydown', handleKeyDown, { capture: true });
}
