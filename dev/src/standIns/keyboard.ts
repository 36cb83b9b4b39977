import type { SoftKeyboard } from '@spritefold/client/src/platform';

const KEYBOARD_HEIGHT = 290;

function getFocusedInput(): HTMLElement | null {
  return document.querySelector('input:focus, textarea:focus');
}

function createPanel(): HTMLElement {
  const panel = document.createElement('button');
  panel.textContent = 'Hide keyboard';
  panel.hidden = true;
  panel.style.cssText = `position: fixed; left: 0; bottom: 0; width: 100%;
    height: ${KEYBOARD_HEIGHT}px; border: 0; font: 14px sans-serif; color-scheme: light dark;
    color: GrayText; background: light-dark(#d3d6dc, #2c2c2e);`;
  panel.addEventListener('click', hideKeyboard);
  return document.body.appendChild(panel);
}

/** Returns true if the keyboard was visible. */
export function hideKeyboard(): boolean {
  const input = getFocusedInput();
  input?.blur();
  return input !== null;
}

/** Covers the bottom of the window while a field has focus, as a phone's keyboard does. */
export function createKeyboard(): SoftKeyboard {
  const listeners = new Set<(height: number) => void>();
  const panel = createPanel();

  function updateVisibility(): void {
    const isHidden = getFocusedInput() === null;
    if (panel.hidden === isHidden) return;
    panel.hidden = isHidden;
    listeners.forEach((listener) => listener(isHidden ? 0 : KEYBOARD_HEIGHT));
  }

  document.addEventListener('focusin', () => queueMicrotask(updateVisibility));
  document.addEventListener('focusout', () => setTimeout(updateVisibility));
  // Removing a focused field fires no focus event.
  new MutationObserver(updateVisibility).observe(document.body, { childList: true, subtree: true });
  // On a phone, tapping a button leaves the focus in the field.
  document.addEventListener('mousedown', (event) => {
    const isField = event.target instanceof Element && event.target.matches('input, textarea');
    if (getFocusedInput() && !isField) event.preventDefault();
  });

  return {
    addHeightListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
