import type { CollisionPhase, EventKind, VariableDeclaration } from '@spritefold/core';

import type { EventDefinition, GameDefinition, ObjectDefinition } from '../GameDefinition';
import type { EventHandler, GameProgram } from '../GameProgram';
import { NO_RESOURCE } from '../handles';
import { getVariableKey, type VariableTable } from '../script/values';

export type ObjectEvent<Kind extends EventKind = EventKind> = EventDefinition & {
  readonly kind: Kind;
  readonly handler: EventHandler;
  /** The ancestor's event that this one overrides. */
  readonly inherited: ObjectEvent | undefined;
};

export type CollisionEvents = Record<CollisionPhase, ObjectEvent<'collision'> | undefined>;

export function assignVariables(
  table: VariableTable,
  declarations: readonly VariableDeclaration[],
): VariableTable {
  for (const { name, initialValue } of declarations) table[getVariableKey(name)] = initialValue;
  return table;
}

/** An object with everything that it inherits. */
export class ObjectType {
  /** The object's index, then its parent's, and so on. */
  readonly lineage: readonly number[];

  // Properties, because these events are looked up for each instance.
  readonly createEvent: ObjectEvent | undefined;
  readonly stepEvent: ObjectEvent | undefined;
  readonly drawEvent: ObjectEvent | undefined;
  readonly destroyEvent: ObjectEvent | undefined;
  readonly alarmEvents: (ObjectEvent | undefined)[] = [];
  readonly hasBoundaryEvents: boolean;

  private readonly eventsByTrigger: Map<string, ObjectEvent>;
  private readonly eventsByKind = new Map<EventKind, ObjectEvent[]>();
  private readonly collisionEventsByType: (CollisionEvents | undefined)[] = [];
  private readonly initialVariables: VariableTable;
  private readonly variableKeys: string[];

  constructor(
    readonly index: number,
    readonly definition: ObjectDefinition,
    handlers: readonly EventHandler[],
    parent: ObjectType | undefined,
  ) {
    this.lineage = [index, ...(parent?.lineage ?? [])];
    this.initialVariables = assignVariables({ ...parent?.initialVariables }, definition.variables);
    this.variableKeys = Object.keys(this.initialVariables);

    this.eventsByTrigger = new Map(parent?.eventsByTrigger);
    definition.events.forEach((event, eventIndex) => {
      const trigger = JSON.stringify(event);
      const inherited = this.eventsByTrigger.get(trigger);
      this.eventsByTrigger.set(trigger, { handler: handlers[eventIndex], inherited, ...event });
    });
    this.createEvent = this.findEvent('create');
    this.stepEvent = this.findEvent('step');
    this.drawEvent = this.findEvent('draw');
    this.destroyEvent = this.findEvent('destroy');
    for (const event of this.listEvents('alarm')) this.alarmEvents[event.alarmIndex] = event;
    this.hasBoundaryEvents = Boolean(this.findEvent('roomEdge') ?? this.findEvent('outsideRoom'));
  }

  listEvents<Kind extends EventKind>(kind: Kind): readonly ObjectEvent<Kind>[] {
    let events = this.eventsByKind.get(kind);
    if (events === undefined) {
      events = [...this.eventsByTrigger.values()].filter((event) => event.kind === kind);
      this.eventsByKind.set(kind, events);
    }
    return events as ObjectEvent<Kind>[];
  }

  findEvent(kind: EventKind): ObjectEvent | undefined {
    return this.listEvents(kind)[0];
  }

  /** Returns, for each phase, the event that names `other` or its nearest ancestor. */
  getCollisionEvents(other: ObjectType): CollisionEvents {
    return (this.collisionEventsByType[other.index] ??= {
      enter: this.findCollisionEvent(other, 'enter'),
      stay: this.findCollisionEvent(other, 'stay'),
      exit: this.findCollisionEvent(other, 'exit'),
    });
  }

  hasCollisionEvent(other: ObjectType): boolean {
    return this.listEvents('collision').some((event) => other.lineage.includes(event.objectIndex));
  }

  /** Returns a new table of the declared variables with their initial values. */
  createVariables(): VariableTable {
    const { initialVariables, variableKeys } = this;
    const variables: VariableTable = {};
    for (let index = 0; index < variableKeys.length; index++) {
      variables[variableKeys[index]] = initialVariables[variableKeys[index]];
    }
    return variables;
  }

  private findCollisionEvent(
    other: ObjectType,
    phase: CollisionPhase,
  ): ObjectEvent<'collision'> | undefined {
    const events = this.listEvents('collision').filter((event) => event.phase === phase);
    return other.lineage.flatMap((objectIndex) =>
      events.filter((event) => event.objectIndex === objectIndex),
    )[0];
  }
}

export function createObjectTypes(definition: GameDefinition, program: GameProgram): ObjectType[] {
  const types: (ObjectType | undefined)[] = [];
  function getType(index: number): ObjectType {
    const object = definition.objects[index];
    return (types[index] ??= new ObjectType(
      index,
      object,
      program.objectEvents[index],
      object.parentIndex === NO_RESOURCE ? undefined : getType(object.parentIndex),
    ));
  }
  return definition.objects.map((_object, index) => getType(index));
}
