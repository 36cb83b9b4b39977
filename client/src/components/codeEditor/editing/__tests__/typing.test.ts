import { findTextChange } from '../textChange';
import { applyTyping, insertSnippet } from '../typing';

// In these tests, | marks the caret.

function formatWithCaret({ code, caretOffset }) {
  return `${code.slice(0, caretOffset)}|${code.slice(caretOffset)}`;
}

function typeText(markedCode, text) {
  const code = markedCode.replace('|', '');
  const change = findTextChange(code, markedCode.replace('|', text), markedCode.indexOf('|'));
  return formatWithCaret(applyTyping(code, change));
}

describe('applyTyping', () => {
  it.each([
    ['inserts at the caret among equal characters', 'a|aa', 'a', 'aa|aa'],
    ['keeps the indentation on a new line', '  a;|\n\n', '\n', '  a;\n  |\n\n'],
    ['indents after an opening brace', 'if (a) {|', '\n', 'if (a) {\n  |'],
    ['indents after a case label', 'case 1:|', '\n', 'case 1:\n  |'],
    ['indents after a brace and a comment', '{ // a|', '\n', '{ // a\n  |'],
    ['does not indent after a colon in a comment', '// Steps:|', '\n', '// Steps:\n|'],
    ['does not indent after a URL', 'a = "https://b";|', '\n', 'a = "https://b";\n|'],
    ['ignores a brace in a string', '{\n  a = "{";\n  |', '}', '{\n  a = "{";\n}|'],
    ['opens an empty block', '{|}', '\n', '{\n  |\n}'],
    ['aligns a closing brace with its block', '\t{\n\t  {}\n\t  |', '}', '\t{\n\t  {}\n\t}|'],
    ['leaves a closing brace after code', '{\n  a; |', '}', '{\n  a; }|'],
    ['steps over a closing parenthesis', 'f(1|)', ')', 'f(1)|'],
    ['adds a closing parenthesis that is missing', 'f(g(1|)', ')', 'f(g(1)|)'],
    ['leaves pasted text as it is', '  |', '{\n}', '  {\n}|'],
  ])('%s', (_name, markedCode, text, expected) => {
    expect(typeText(markedCode, text)).toBe(expected);
  });

  it('moves the caret back after a deletion', () => {
    expect(formatWithCaret(applyTyping('abc', findTextChange('abc', 'ac', 2)))).toBe('a|c');
  });
});

describe('insertSnippet', () => {
  it('indents the lines of a snippet like the current line', () => {
    const edited = insertSnippet('  ', { start: 2, end: 2 }, { before: 'if (', after: ') {\n}' });

    expect(formatWithCaret(edited)).toBe('  if (|) {\n  }');
  });
});
