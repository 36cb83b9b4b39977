import {
  type Builtin,
  BUILTIN_FAMILIES,
  type BuiltinFamily,
  BUILTINS,
  formatUsage,
} from '@spritefold/engine';

function formatNotes(builtin: Builtin): string {
  const aliasNames = [...BUILTINS.values()]
    .filter(({ aliasOf }) => aliasOf === builtin.name)
    .map(({ name }) => `\`${name}\``);
  const sentences = [builtin.description];
  if (builtin.kind === 'variable' && !builtin.write) sentences.push('Read-only.');
  if (aliasNames.length > 0) sentences.push(`Also named ${aliasNames.join(', ')}.`);
  return sentences.join(' ');
}

function formatFamily({ title, builtins }: BuiltinFamily): string {
  const entries: string[] = [];
  const constants: string[] = [];
  for (const builtin of builtins.filter(({ aliasOf }) => !aliasOf)) {
    const usage = `\`${formatUsage(builtin)}\``;
    const notes = formatNotes(builtin);
    if (builtin.kind === 'constant') constants.push(`- ${usage}: ${notes}`);
    else entries.push(`### ${usage}`, notes, `\`\`\`gml\n${builtin.example}\n\`\`\``);
  }
  if (constants.length > 0) entries.push('### Constants', constants.join('\n'));
  return [`## ${title}`, ...entries].join('\n\n');
}

function formatLink({ title }: BuiltinFamily): string {
  const anchor = title
    .toLowerCase()
    .replace(/[^\w ]/g, '')
    .replaceAll(' ', '-');
  return `[${title}](#${anchor})`;
}

export function generateFunctionReference(): string {
  return [
    '# Functions',
    'The built-in functions, variables and constants of the [script language](language.md). `[name]` is optional, and `name…` takes any number of values. A comment after a line gives its result.',
    BUILTIN_FAMILIES.map(formatLink).join(' · '),
    ...BUILTIN_FAMILIES.map(formatFamily),
  ].join('\n\n');
}
