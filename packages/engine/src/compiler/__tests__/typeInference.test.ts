import { buildCodeProject } from '../../../test/runCode';
import { compileProject } from '../compileProject';

function hasTypeCheck(code) {
  return compileProject(buildCodeProject(code)).source.includes('typeof');
}

describe.each(['var size', 'size', 'global.size', 'other.size'])('%s', (declaration) => {
  const reference = declaration.replace('var ', '');

  it('needs no type check if it only holds numbers', () => {
    expect(hasTypeCheck(`${declaration} = 1; x = ${reference} * 2;`)).toBe(false);
  });

  it('needs a type check if it also holds text', () => {
    expect(hasTypeCheck(`${declaration} = 1; x = ${reference} * 2; ${reference} = "a";`)).toBe(
      true,
    );
  });
});
