import { type CodeLocation, generateId } from '@spritefold/core';
import { clampNumber } from '@spritefold/engine';
import type { SourceRange } from '@spritefold/script';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import { useApplyEdit } from '../../stores/useProject';
import { writeCode } from './codeLocations';
import { findTextChange } from './editing/textChange';
import { applyTyping, type EditedCode, insertSnippet, type Snippet } from './editing/typing';

/** A native input moves its caret when it receives new text, so a request must outlast that. */
const SELECTION_REQUEST_DURATION_MS = 120;

/** The selection until the caret is first placed. */
const NO_SELECTION: SourceRange = { start: 0, end: 0 };

export interface CodeEditing {
  selection: SourceRange;
  hasSelection: boolean;
  /** True while the input must take `selection`. Otherwise the input is left to keep its own. */
  isSelectionRequested: boolean;
  handleChangeText: (text: string) => void;
  handleSelectionChange: (selection: SourceRange) => void;
  moveCaret: (offset: number) => void;
  typeText: (text: string) => void;
  /** `range` defaults to the selection. */
  insertText: (snippet: Snippet, range?: SourceRange) => void;
}

/** Edits `code`, the text at `location`. Each change is saved at once, valid or not. */
export function useCodeEditing(location: CodeLocation, code: string): CodeEditing {
  const applyEdit = useApplyEdit();
  const [state, setState] = useState({ selection: NO_SELECTION, isSelectionRequested: false });
  // Several input events can arrive before the next render, so handlers read these values.
  const latestRef = useRef({ code, selection: NO_SELECTION, isSelectionRequested: false });
  /** Typing that continues at `caretOffset` belongs to the same undo step. */
  const typingRunRef = useRef<{ mergeKey: string; caretOffset: number }>(undefined);

  const setSelection = useCallback((selection: SourceRange, isSelectionRequested: boolean) => {
    latestRef.current = { ...latestRef.current, selection, isSelectionRequested };
    setState({ selection, isSelectionRequested });
  }, []);

  const moveCaret = useCallback(
    (offset: number) => {
      const start = clampNumber(offset, 0, latestRef.current.code.length);
      setSelection({ start, end: start }, true);
    },
    [setSelection],
  );

  useEffect(() => {
    if (!state.isSelectionRequested) return undefined;
    const timer = setTimeout(
      () => setSelection(latestRef.current.selection, false),
      SELECTION_REQUEST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [state, setSelection]);

  // Undo and Redo change the code from outside, and the caret goes to what they changed.
  useLayoutEffect(() => {
    if (code === latestRef.current.code) return;
    const { start, text } = findTextChange(latestRef.current.code, code);
    latestRef.current.code = code;
    moveCaret(start + text.length);
  }, [code, moveCaret]);

  function saveCode(edited: EditedCode, mergeKey?: string): void {
    const isSaved = applyEdit((project) => writeCode(project, location, edited.code), mergeKey);
    if (isSaved) latestRef.current.code = edited.code;
  }

  function saveTyping(edited: EditedCode, typedText: string): void {
    const typingRun = typingRunRef.current;
    const isSameRun =
      typingRun?.caretOffset === latestRef.current.selection.start && !typedText.includes('\n');
    const mergeKey = isSameRun ? typingRun.mergeKey : generateId();
    typingRunRef.current = { mergeKey, caretOffset: edited.caretOffset };
    saveCode(edited, mergeKey);
  }

  return {
    ...state,
    hasSelection: state.selection !== NO_SELECTION,
    moveCaret,

    handleChangeText(text) {
      const latest = latestRef.current;
      const change = findTextChange(latest.code, text, latest.selection.start);
      const edited = applyTyping(latest.code, change);
      saveTyping(edited, change.text);
      setSelection({ start: edited.caretOffset, end: edited.caretOffset }, edited.code !== text);
    },

    handleSelectionChange(selection) {
      if (!latestRef.current.isSelectionRequested) setSelection(selection, false);
    },

    typeText(text) {
      const edited = applyTyping(latestRef.current.code, { ...latestRef.current.selection, text });
      saveTyping(edited, text);
      moveCaret(edited.caretOffset);
    },

    insertText(snippet, range = latestRef.current.selection) {
      const edited = insertSnippet(latestRef.current.code, range, snippet);
      saveCode(edited);
      moveCaret(edited.caretOffset);
    },
  };
}
