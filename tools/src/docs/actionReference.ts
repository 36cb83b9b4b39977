import {
  ACTION_DEFINITIONS,
  ACTION_GROUP_LABELS,
  ACTION_GROUPS,
  type ActionDefinition,
  type ActionGroup,
  type ActionParameter,
  createAction,
  createBackground,
  createObject,
  createProject,
  createScript,
  createSound,
  createSprite,
  EVENT_DEFINITIONS,
  generateActionsText,
  getResources,
  type Project,
} from '@spritefold/core';

const INTRODUCTION = `An object's events hold actions, which run from top to bottom. Each action stands for a few lines of the [script language](language.md), shown here with its default values.

- **Numbers** can also be expressions, such as \`random(360)\` or \`x + 16\`. A decimal comma works in a plain number: \`0,5\`. Text is never evaluated.
- **Applies to** runs the action as the other instance of a collision, or as every instance of an object. Expressions in the action then read that instance's variables. If variable is the exception: it takes only its variable from the other instance, or from the object's first.
- **Conditions** hold the actions to run when they pass, and under Otherwise those to run when they fail.
- An action whose **resource was deleted** does nothing, nor do the actions inside it.
- **Converting an event to code** keeps its behaviour. Actions that are turned off become comments, and a \`var\` whose name another action uses is renamed.`;

/** Has one resource of each type for the examples to name. */
const EXAMPLE_PROJECT: Project = {
  ...createProject('Example', 'landscape', { width: 780, height: 360 }),
  sprites: [createSprite({ name: 'hero' })],
  sounds: [createSound({ name: 'beep', fileUri: 'media/beep.wav', durationMs: 100 })],
  backgrounds: [createBackground({ name: 'sky', fileUri: 'media/sky.png' })],
  objects: [createObject({ name: 'enemy' })],
  scripts: [createScript({ name: 'add_points' })],
};

function getExampleValue(parameter: ActionParameter): ActionParameter['defaultValue'] {
  if (parameter.kind === 'variable') return 'coins';
  if (parameter.kind !== 'resource' || parameter.isOptional) return parameter.defaultValue;
  return getResources(EXAMPLE_PROJECT, parameter.resourceType)[0].id;
}

function generateExample({ type, parameters }: ActionDefinition): string {
  const params = parameters.map((parameter) => [parameter.name, getExampleValue(parameter)]);
  const action = createAction(type, Object.fromEntries(params));
  return generateActionsText(EXAMPLE_PROJECT, [action]);
}

function formatQualifier(parameter: ActionParameter): string | undefined {
  if (parameter.kind === 'choice') return parameter.options.map(({ label }) => label).join(', ');
  if (parameter.kind === 'number') return parameter.unit;
  return parameter.kind === 'resource' && parameter.isOptional ? 'optional' : undefined;
}

function formatParameter(parameter: ActionParameter): string {
  const qualifier = formatQualifier(parameter);
  const title = qualifier ? `${parameter.label} (${qualifier})` : parameter.label;
  return parameter.help ? `${title}: ${parameter.help}` : title;
}

function formatAction(definition: ActionDefinition): string {
  const { label, description, eventRequirement, requires3d, relativeDescription } = definition;
  const eventLabels = eventRequirement?.eventKinds.map((kind) => EVENT_DEFINITIONS[kind].label);
  const sentences = [
    description,
    eventLabels && `Use it in ${eventLabels.join(' or ')}.`,
    requires3d && 'The room needs 3D mode.',
  ];
  const settings = [
    ...definition.parameters.map(formatParameter),
    relativeDescription && `Relative: ${relativeDescription}.`,
    definition.supportsAppliesTo && 'Applies to',
  ];
  const example = generateExample(definition);
  const sections = [
    `### ${label}`,
    sentences.filter(Boolean).join(' '),
    settings.flatMap((setting) => (setting ? `- ${setting}` : [])).join('\n'),
    example && `\`\`\`gml\n${example}\n\`\`\``,
  ];
  return sections.filter(Boolean).join('\n\n');
}

function formatGroup(group: ActionGroup): string {
  const definitions = ACTION_DEFINITIONS.filter((definition) => definition.group === group);
  return [`## ${ACTION_GROUP_LABELS[group]}`, ...definitions.map(formatAction)].join('\n\n');
}

function formatEvents(): string {
  const rows = Object.values(EVENT_DEFINITIONS).map(
    ({ label, explanation }) => `| ${label} | ${explanation} |`,
  );
  return ['## Events', '', '| Event | When it runs |', '| --- | --- |', ...rows].join('\n');
}

export function generateActionReference(): string {
  const links = ACTION_GROUPS.map((group) => `[${ACTION_GROUP_LABELS[group]}](#${group})`);
  return [
    '# Actions',
    INTRODUCTION,
    ['[Events](#events)', ...links].join(' · '),
    formatEvents(),
    ...ACTION_GROUPS.map(formatGroup),
  ].join('\n\n');
}
