import type { CompiledGame } from '@spritefold/engine';

import playerSource from '../../generated/playerSource.json';
import { ELEMENT_IDS, listPageMediaUris, MEDIA_URL_CLASS } from './pageFormat';
import { PAGE_STYLES } from './pageStyles';

/**
 * For a `mediaUrl` part the caller writes the file's URL, which can be streamed: a base64 data URL,
 * or a percent-encoded relative URL. From `file://`, browsers load only music by a relative URL.
 */
export type PagePart = { kind: 'text'; text: string } | { kind: 'mediaUrl'; fileUri: string };

function escapeHtmlText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Without a `<`, no content can close the script element or open a comment in it. */
function serializeForScriptElement(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}

function createTextPart(text: string): PagePart {
  return { kind: 'text', text };
}

/** Returns the parts of a UTF-8 web page that plays a game, in the order to write them. */
export function createGamePage({ definition, source }: CompiledGame): PagePart[] {
  const title = escapeHtmlText(definition.settings.title);
  // The empty icon keeps browsers from requesting /favicon.ico.
  const opening = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<title>${title}</title>
<link rel="icon" href="data:,">
<style>${PAGE_STYLES}</style>
</head>
<body>
<canvas id="${ELEMENT_IDS.canvas}" tabindex="-1" aria-label="Game"></canvas>
<main id="${ELEMENT_IDS.panel}" aria-live="polite"><h1>${title}</h1><p>Loading…</p></main>
<script type="application/json" id="${ELEMENT_IDS.gameJson}">
${serializeForScriptElement({ definition, source })}
</script>
`;
  const mediaParts = listPageMediaUris(definition).flatMap((fileUri): PagePart[] => [
    createTextPart(`<script type="text/plain" class="${MEDIA_URL_CLASS}">`),
    { kind: 'mediaUrl', fileUri },
    createTextPart('</script>\n'),
  ]);
  const closing = `<script>\n${playerSource}</script>\n</body>\n</html>\n`;
  return [createTextPart(opening), ...mediaParts, createTextPart(closing)];
}
