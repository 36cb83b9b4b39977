import type { CompiledGame } from '@spritefold/engine';

import { ELEMENT_IDS, listPageMediaUris, MEDIA_URL_CLASS } from '../page/pageFormat';

export interface PageContent extends CompiledGame {
  getMediaUrl(fileUri: string): string;
}

export function getElement<Type extends Element>(id: string, type: new () => Type): Type {
  const element = document.getElementById(id);
  if (!(element instanceof type)) throw new Error(`#${id} is not a ${type.name}`);
  return element;
}

/** Reads what `createGamePage` wrote. */
export function readPageContent(): PageContent {
  const game: CompiledGame = JSON.parse(getElement(ELEMENT_IDS.gameJson, HTMLScriptElement).text);
  const fileUris = listPageMediaUris(game.definition);
  const urlElements = document.querySelectorAll<HTMLScriptElement>(`.${MEDIA_URL_CLASS}`);
  return { ...game, getMediaUrl: (fileUri) => urlElements[fileUris.indexOf(fileUri)].text };
}
