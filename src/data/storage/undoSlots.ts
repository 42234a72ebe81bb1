import { stringify } from 'safe-stable-stringify';

import { matchSnapshotSchema } from '@domain/match/snapshot';
import type { UndoStep } from '@domain/match/undoStep';
import { parseJson } from '@domain/text/json';

import type { BufferedStore } from './bufferedStore';

const undoStepSchema = matchSnapshotSchema.shape.undoSteps.element;

/**
 * Stores each undo step of a match in a numbered slot, so that an action writes only its own step.
 * The stored snapshot lists references: slot numbers or, as in format 1, the steps themselves.
 */
export class UndoSlots {
  constructor(
    private readonly store: BufferedStore,
    private readonly keyPrefix: string,
  ) {}

  /** Returns the steps after the last damaged one, because Undo cannot skip a step. */
  readSteps(references: unknown[]): UndoStep[] {
    const steps = references.map(reference =>
      typeof reference === 'number'
        ? parseJson(this.readSlot(reference) ?? '', undoStepSchema)
        : (undoStepSchema.safeParse(reference).data ?? null),
    );
    return steps.slice(steps.lastIndexOf(null) + 1).filter(step => step !== null);
  }

  /** Returns the slot of each step. Overwrites no slot in `committedReferences`. */
  writeSteps(steps: UndoStep[], committedReferences: unknown[]): number[] {
    const usedSlots = new Set(committedReferences.filter(slot => typeof slot === 'number'));
    const slotsByText = new Map([...usedSlots].map(slot => [this.readSlot(slot), slot]));
    return steps.map(step => {
      const text = stringify(step);
      return slotsByText.get(text) ?? this.writeFreeSlot(text, usedSlots);
    });
  }

  private readSlot(slot: number): string | undefined {
    return this.store.getString(this.keyPrefix + slot);
  }

  /** Takes the lowest free slot, so the slots of a match are few and have no gaps. */
  private writeFreeSlot(text: string, usedSlots: Set<number>): number {
    let slot = 0;
    while (usedSlots.has(slot)) {
      slot += 1;
    }
    usedSlots.add(slot);
    this.store.write(this.keyPrefix + slot, text);
    return slot;
  }
}
