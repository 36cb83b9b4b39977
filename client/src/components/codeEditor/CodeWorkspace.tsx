import type { CodeLocation } from '@spritefold/core';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { CheckBanner } from './CheckBanner';
import { CodeHeader } from './CodeHeader';
import { getLineOffset } from './editing/lines';
import { TokenCache } from './editing/TokenCache';
import type { Snippet } from './editing/typing';
import { IdleBar } from './IdleBar';
import { FunctionSheet } from './reference/FunctionSheet';
import { CodeArea } from './textArea/CodeArea';
import { KeyboardToolbar } from './toolbar/KeyboardToolbar';
import { UnusedScriptBanner } from './UnusedScriptBanner';
import { useCodeCheck } from './useCodeCheck';
import { useCodeEditing } from './useCodeEditing';

interface CodeWorkspaceProps {
  location: CodeLocation;
  code: string;
  initialLine?: number;
}

export function CodeWorkspace({ location, code, initialLine }: CodeWorkspaceProps) {
  const inputRef = useRef<TextInput>(null);
  const [tokenCache] = useState(() => new TokenCache());
  const [initialCode] = useState(code);
  const [isFocused, setIsFocused] = useState(false);
  const [isFunctionSheetOpen, setIsFunctionSheetOpen] = useState(false);
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  const editing = useCodeEditing(location, code);
  const { result, runCheck } = useCodeCheck(location, code);
  const { moveCaret } = editing;

  useEffect(() => {
    if (initialLine) moveCaret(getLineOffset(initialCode, initialLine));
  }, [initialCode, initialLine, moveCaret]);

  // An effect, so that it follows the closing of a sheet, which dismisses the keyboard.
  useEffect(() => {
    if (focusRequestCount > 0) inputRef.current?.focus();
  }, [focusRequestCount]);

  function handleCheck(): void {
    const problem = runCheck();
    if (!problem) {
      inputRef.current?.blur();
      return;
    }
    moveCaret(getLineOffset(code, problem.line) + problem.lineRange.start);
    setFocusRequestCount(focusRequestCount + 1);
  }

  function handleInsert(snippet: Snippet): void {
    setIsFunctionSheetOpen(false);
    if (!editing.hasSelection) moveCaret(code.length);
    editing.insertText(snippet);
    setFocusRequestCount(focusRequestCount + 1);
  }

  const openedLine = code === initialCode ? initialLine : undefined;
  return (
    <>
      <CodeHeader
        location={location}
        onOpenFunctions={() => setIsFunctionSheetOpen(true)}
        onCheck={handleCheck}
      />
      <CodeArea
        code={code}
        editing={editing}
        tokenCache={tokenCache}
        markedLine={result ? result.problem?.line : openedLine}
        inputRef={inputRef}
        onFocusChange={setIsFocused}
      />
      {result && <CheckBanner result={result} />}
      {location.kind === 'script' && !isFocused && (
        <UnusedScriptBanner scriptId={location.scriptId} />
      )}
      {isFocused ? (
        <KeyboardToolbar code={code} editing={editing} tokenCache={tokenCache} />
      ) : (
        <IdleBar />
      )}
      <FunctionSheet
        isOpen={isFunctionSheetOpen}
        onInsert={handleInsert}
        onClose={() => setIsFunctionSheetOpen(false)}
      />
    </>
  );
}
