function buildFunctionSignature(name, ...types) {
  const parameters = types.map((type, index) => ({ name: `parameter${index}`, type }));
  return { kind: 'function', name, parameters, returns: 'number', context: 'instance' };
}

/** The signatures of a few of the engine's built-ins, which core cannot import. */
export const SAMPLE_BUILTINS = new Map(
  [
    buildFunctionSignature('instance_create', 'number', 'number', 'object'),
    buildFunctionSignature('instance_number', 'object'),
    { kind: 'variable', name: 'sprite_index', type: 'sprite', scope: 'instance', write: 'setter' },
    { kind: 'variable', name: 'score', type: 'number', scope: 'game', write: 'setter' },
  ].map((signature) => [signature.name, signature]),
);
