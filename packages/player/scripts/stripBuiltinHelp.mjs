import { readFile } from 'node:fs/promises';

import ts from 'typescript';

const HELP_PROPERTY_NAMES = new Set(['description', 'example']);

function isHelpProperty(node) {
  return ts.isPropertyAssignment(node) && HELP_PROPERTY_NAMES.has(node.name.text);
}

function createHelpRemover(context) {
  const visitNode = (node) =>
    isHelpProperty(node)
      ? ts.factory.updatePropertyAssignment(node, node.name, ts.factory.createStringLiteral(''))
      : ts.visitEachChild(node, visitNode, context);
  return visitNode;
}

/** An esbuild plugin that empties the help texts of built-ins, which only the editor displays. */
export const stripBuiltinHelp = {
  name: 'strip-builtin-help',
  setup(build) {
    build.onLoad(
      { filter: /[\\/]runtime[\\/](.+[\\/])?builtins[\\/].+\.ts$/ },
      async ({ path }) => {
        const source = ts.createSourceFile(
          path,
          await readFile(path, 'utf8'),
          ts.ScriptTarget.Latest,
        );
        const [strippedSource] = ts.transform(source, [createHelpRemover]).transformed;
        return { contents: ts.createPrinter().printFile(strippedSource), loader: 'ts' };
      },
    );
  },
};
