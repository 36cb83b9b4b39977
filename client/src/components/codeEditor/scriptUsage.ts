import {
  findReferences,
  findResource,
  type Project,
  type Script,
  updateResource,
} from '@spritefold/core';
import { BUILTINS } from '@spritefold/engine';
import { KEYWORDS, parseProgram } from '@spritefold/script';

/** True if nothing runs `script`. One that only declares names needs no call. */
export function isScriptUnused(project: Project, script: Script): boolean {
  if (findReferences(project, script.id, BUILTINS).length > 0) return false;
  const { body = [], declarations = [] } = parseProgram(script.code).tree ?? {};
  return body.length === 0 || body.length > declarations.length;
}

/** Appends a call of `script` to the start code of a room. */
export function addRoomStartCall(project: Project, roomId: string, { name }: Script): Project {
  const call = KEYWORDS.has(name) ? `scripts.${name}();` : `${name}();`;
  const oldCode = findResource(project, 'rooms', roomId)?.startCode.trimEnd();
  return updateResource(project, 'rooms', roomId, {
    startCode: oldCode ? `${oldCode}\n${call}` : call,
  });
}
