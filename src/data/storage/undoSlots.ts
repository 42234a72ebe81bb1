import { stringify } from 'safe-stable-stringify';

import { undoStepSchema, type UndoStep } from '@domain/match/undoStep';
import { parseJson } from '@domain/text/json';

import type { BufferedStore } from './bufferedStore';

interface SlotContent {
  slot: number;
  text: string | undefined;
  /** Known only if this instance wrote it. It saves serializing the same object again. */
  step?: UndoStep;
}

/**
 * Stores each undo step of a match in a numbered slot, so that an action writes only its own step.
 * The stored snapshot lists references: slot numbers or, as in format 1, the steps themselves.
 */
export class UndoSlots {
  /** The slots that the stored snapshot refers to. */
  private committedSlots: SlotContent[] = [];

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

  /** Call before `writeSteps`, unless the stored snapshot still holds that method's last result. */
  loadCommittedSlots(references: unknown[]): void {
    this.committedSlots = references
      .filter(slot => typeof slot === 'number')
      .map(slot => ({ slot, text: this.readSlot(slot) }));
  }

  /** Returns the slot of each step. Overwrites no committed slot. */
  writeSteps(steps: UndoStep[]): number[] {
    const previousSlots = this.committedSlots;
    const usedSlots = new Set(previousSlots.map(({ slot }) => slot));
    this.committedSlots = steps.map(step => {
      const text = previousSlots.find(content => content.step === step)?.text ?? stringify(step);
      const slot = previousSlots.find(content => content.text === text)?.slot;
      return { slot: slot ?? this.writeFreeSlot(text, usedSlots), text, step };
    });
    return this.committedSlots.map(({ slot }) => slot);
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
