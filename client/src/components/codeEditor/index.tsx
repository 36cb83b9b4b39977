import type { CodeLocation } from '@spritefold/core';
import { useMemo } from 'react';

import { useProject } from '../../stores/useProject';
import { RemovedState } from '../resources';
import { readCode } from './codeLocations';
import { CodeWorkspace } from './CodeWorkspace';

const NOUNS: Record<CodeLocation['kind'], string> = {
  script: 'script',
  roomStartCode: 'room',
  action: 'action',
};

interface CodeEditorProps {
  location: CodeLocation;
  /** A line to mark and to move the caret to. Starts at 1. */
  line?: number;
}

/** Edits a script, a Code action or a room's start code. */
export function CodeEditor({ location, line }: CodeEditorProps) {
  const storedCode = useProject((project) => readCode(project, location));
  // Text inputs differ in how they count a carriage return, which would shift the caret.
  const code = useMemo(() => storedCode?.replace(/\r\n?/g, '\n'), [storedCode]);
  if (code === undefined) return <RemovedState noun={NOUNS[location.kind]} />;
  return <CodeWorkspace key={line} location={location} code={code} initialLine={line} />;
}
