import { isObject, isString } from 'class-validator';

import {
  EVENT_KINDS,
  type EventSelector,
  type Tutorial,
  type TutorialCheck,
  type TutorialStep,
} from '../model';
import { ValidationError } from '../validation';

export const MAX_TUTORIAL_STEP_COUNT = 50;
const MAX_LABEL_LENGTH = 64;
const MAX_PARAGRAPH_LENGTH = 400;

type Fields = Record<string, unknown>;

function rejectField(fieldName: string, expectation: string): never {
  throw new ValidationError('invalidData', `tutorial: ${fieldName} is not ${expectation}`);
}

function readFields(value: unknown, fieldName: string): Fields {
  return isObject<Fields>(value) ? value : rejectField(fieldName, 'an object');
}

function readString(fields: Fields, fieldName: string, maxLength = MAX_LABEL_LENGTH): string {
  const value = fields[fieldName];
  if (isString(value) && value.trim() !== '' && value.length <= maxLength) return value;
  return rejectField(fieldName, `a string of 1 to ${maxLength} characters`);
}

function readPositiveInteger(fields: Fields, fieldName: string): number {
  const value = fields[fieldName];
  if (typeof value === 'number' && Number.isInteger(value) && value > 0) return value;
  return rejectField(fieldName, 'a positive integer');
}

function readEventSelector(fields: Fields): EventSelector {
  const eventKind = EVENT_KINDS.find((kind) => kind === fields.eventKind);
  return {
    object: readString(fields, 'object'),
    eventKind: eventKind ?? rejectField('eventKind', 'an event kind'),
    ...(fields.eventParam !== undefined && { eventParam: readString(fields, 'eventParam') }),
  };
}

function readCheck(fields: Fields): TutorialCheck {
  const { kind } = fields;
  const readCode = () => readString(fields, 'code', MAX_PARAGRAPH_LENGTH);
  switch (kind) {
    case 'gamePlayed':
      return { kind };
    case 'objectExists':
    case 'objectSolid':
      return { kind, object: readString(fields, 'object') };
    case 'instancesPlaced':
      return {
        kind,
        object: readString(fields, 'object'),
        minCount: readPositiveInteger(fields, 'minCount'),
      };
    case 'eventExists':
      return { kind, ...readEventSelector(fields) };
    case 'eventHasAction':
      return { kind, ...readEventSelector(fields), actionType: readString(fields, 'actionType') };
    case 'eventHasCode':
      return { kind, ...readEventSelector(fields), code: readCode() };
    case 'scriptHasCode':
      return { kind, scriptId: readString(fields, 'scriptId'), code: readCode() };
    default:
      return rejectField('kind', 'a check kind');
  }
}

function readStep(value: unknown): TutorialStep {
  const fields = readFields(value, 'step');
  return {
    title: readString(fields, 'title'),
    text: readString(fields, 'text', MAX_PARAGRAPH_LENGTH),
    check: readCheck(readFields(fields.check, 'check')),
  };
}

/** Returns the known fields of the parsed JSON `value`, or throws a `ValidationError`. */
export function readTutorial(value: unknown): Tutorial {
  const fields = readFields(value, 'the value');
  const { steps } = fields;
  if (!Array.isArray(steps) || steps.length === 0 || steps.length > MAX_TUTORIAL_STEP_COUNT) {
    rejectField('steps', `a list of 1 to ${MAX_TUTORIAL_STEP_COUNT} steps`);
  }
  return {
    steps: steps.map(readStep),
    conclusion: readString(fields, 'conclusion', MAX_PARAGRAPH_LENGTH),
  };
}
