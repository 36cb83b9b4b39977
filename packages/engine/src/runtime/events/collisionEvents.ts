import type { Contact, ContactTracker } from '../collisions/ContactTracker';
import { COORDINATE_QUANTUM, getBoundsDistance } from '../geometry/Box';
import { doBoxesOverlap } from '../geometry/boxIntersection';
import type { Instance } from '../instances/Instance';
import type { SolidHit } from '../motion/SolidMotion';
import { removeInwardSpeed } from '../motion/velocity';
import type { EventRunner } from './EventRunner';

/**
 * Both sides get their events, even if the first side's event removes one of them. An `enter` event
 * runs once for the object that it names, which can differ after the other side has changed object.
 */
function runTouchingEvents(events: EventRunner, contact: Contact): void {
  if (events.pendingTransition !== undefined) return;
  const { first, second } = contact;
  const { enter: firstEnter, stay: firstStay } = first.type.getCollisionEvents(second.type);
  const { enter: secondEnter, stay: secondStay } = second.type.getCollisionEvents(first.type);
  contact.hasEntered = true;
  events.runningContact = contact;
  if (firstEnter && firstEnter.objectIndex !== contact.firstEnteredObjectIndex) {
    contact.firstEnteredObjectIndex = firstEnter.objectIndex;
    events.run(firstEnter, first, second);
  }
  if (firstStay) events.run(firstStay, first, second);
  if (secondEnter && secondEnter.objectIndex !== contact.secondEnteredObjectIndex) {
    contact.secondEnteredObjectIndex = secondEnter.objectIndex;
    events.run(secondEnter, second, first);
  }
  if (secondStay) events.run(secondStay, second, first);
}

/** An instance also stops touching one that has been removed. */
function runExitEvent(events: EventRunner, self: Instance, other: Instance): void {
  const { exit } = self.type.getCollisionEvents(other.type);
  if (exit && events.canReceiveEvents(self)) events.run(exit, self, other);
}

/** Whether an event has turned the instance away from the solid that it was moving into. */
function hasRebounded(hit: SolidHit): boolean {
  const { instance, normalX, normalY } = hit;
  return (
    instance.horizontalSpeed * normalX + instance.verticalSpeed * normalY > 0 &&
    hit.horizontalSpeed * normalX + hit.verticalSpeed * normalY < 0
  );
}

/**
 * Gives the events the velocity of the impact, so that `hspeed = -hspeed` reverses once when two
 * solids are hit together. A component that they leave unchanged keeps its rebound.
 */
function runEventsAfterRebound(events: EventRunner, contact: Contact, hit: SolidHit): void {
  const { instance } = hit;
  const { horizontalSpeed, verticalSpeed } = instance;
  instance.setVelocity(hit.horizontalSpeed, hit.verticalSpeed);
  runTouchingEvents(events, contact);
  instance.setVelocity(
    instance.horizontalSpeed === hit.horizontalSpeed ? horizontalSpeed : instance.horizontalSpeed,
    instance.verticalSpeed === hit.verticalSpeed ? verticalSpeed : instance.verticalSpeed,
  );
}

/** False once an event has removed the solid, or put more than a tick's motion between the two. */
function isStillBlocking({ instance, solid, horizontalSpeed, verticalSpeed }: SolidHit): boolean {
  if (solid.isRemoved || !solid.isSolid) return false;
  const gap = getBoundsDistance(instance.getBox(), solid.getBox());
  return (
    gap === 0 || gap <= Math.abs(horizontalSpeed) + Math.abs(verticalSpeed) + COORDINATE_QUANTUM
  );
}

function runSolidEvents(
  events: EventRunner,
  tracker: ContactTracker,
  hits: readonly SolidHit[],
): void {
  for (const hit of hits) {
    const contact = tracker.getContact(hit.instance, hit.solid);
    if (contact.solidHits === undefined) contact.solidHits = [hit];
    else contact.solidHits.push(hit);
  }
  for (const contact of tracker.getSortedContacts()) {
    const { first, second, solidHits } = contact;
    if (solidHits === undefined || first.isRemoved || second.isRemoved) continue;
    if (hasRebounded(solidHits[0])) runEventsAfterRebound(events, contact, solidHits[0]);
    else runTouchingEvents(events, contact);
  }
  for (const hit of hits) {
    if (isStillBlocking(hit)) removeInwardSpeed(hit.instance, hit);
  }
}

/** Runs the events of a pair that no solid stopped. Returns whether it is still touching. */
function updateContact(events: EventRunner, contact: Contact): boolean {
  if (contact.solidHits !== undefined) {
    contact.solidHits = undefined;
    return true;
  }
  // Tested now, since the event of an earlier pair may have moved or removed either instance.
  const { first, second } = contact;
  if (!first.isRemoved && !second.isRemoved && doBoxesOverlap(first.getBox(), second.getBox())) {
    runTouchingEvents(events, contact);
    return true;
  }
  if (contact.hasEntered) {
    events.runningContact = contact;
    runExitEvent(events, first, second);
    runExitEvent(events, second, first);
  }
  return false;
}

/** The collision phase: first the pairs in `solidHits`, then the overlapping pairs. */
export function runCollisionEvents(
  events: EventRunner,
  tracker: ContactTracker,
  solidHits: readonly SolidHit[],
): void {
  if (solidHits.length > 0) runSolidEvents(events, tracker, solidHits);
  tracker.addOverlappingPairs();
  tracker.retainContacts((contact) => updateContact(events, contact));
  events.runningContact = undefined;
}
