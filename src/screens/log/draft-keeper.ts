import { putDraft, removeDraft } from '@/entities/draft';
import { write } from '@/shared/db';
import type { LogValues } from './log-values';

type Draft = Partial<LogValues> | null;

/** Stores the form as it changes. Changes that come faster than the disk become one write. */
export class DraftKeeper {
  private latest: Draft = null;
  private waiting = false;
  private paused = false;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly entryId: string | null,
    private stored: Draft,
  ) {}

  keep(draft: Draft): void {
    this.latest = draft;
    if (this.paused || this.waiting || JSON.stringify(draft) === JSON.stringify(this.stored))
      return;
    this.waiting = true;
    this.lastWrite = write(
      (tx) => {
        this.waiting = false;
        this.stored = this.latest;
        return this.latest
          ? putDraft(tx, this.entryId, this.latest)
          : removeDraft(tx, this.entryId);
      },
      { quiet: true },
    ).catch(() => {
      // The form still holds everything, and Save reports a disk that keeps failing.
      this.waiting = false;
      this.stored = {};
    });
  }

  /** Resolves once everything kept so far has been written. */
  settled(): Promise<unknown> {
    return this.lastWrite;
  }

  /** Holds writes back during a save, which drops the draft: one would bring the item back. */
  async around<T>(save: () => Promise<T>): Promise<T> {
    this.paused = true;
    try {
      const saved = await save();
      this.stored = this.latest = null;
      return saved;
    } finally {
      this.paused = false;
      this.keep(this.latest);
    }
  }

  async discard(): Promise<void> {
    await write((tx) => removeDraft(tx, this.entryId), { quiet: true });
    this.stored = this.latest = null;
  }
}
