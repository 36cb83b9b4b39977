import { ELEMENT_IDS } from '../page/pageFormat';
import { getElement } from './readPage';

export interface PanelContent {
  title: string;
  message?: string;
  detail?: string;
  button?: { label: string; onPress: () => void };
}

function appendText(panel: HTMLElement, tagName: string, text: string): HTMLElement {
  const element = panel.appendChild(document.createElement(tagName));
  element.textContent = text;
  return element;
}

/** Covers the game with the start screen or an error. Pressing the button hides it. */
export function showPanel({ title, message, detail, button }: PanelContent): void {
  const panel = getElement(ELEMENT_IDS.panel, HTMLElement);
  panel.hidden = false;
  panel.replaceChildren();
  appendText(panel, 'h1', title);
  if (message) appendText(panel, 'p', message);
  if (detail) appendText(panel, 'small', detail);
  if (!button) return;

  const buttonElement = appendText(panel, 'button', button.label);
  buttonElement.addEventListener('click', () => {
    panel.hidden = true;
    getElement(ELEMENT_IDS.canvas, HTMLCanvasElement).focus();
    button.onPress();
  });
}
