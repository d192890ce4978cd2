import { zodResolver } from '@hookform/resolvers/zod';
import { createFormControl } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand';
import type { Entry } from '@/entities/entry';
import { releasePhotos, saveEntry } from '@/features/entry-actions';
import { serialQueue } from '@/shared/lib/serial-queue';
import { DraftKeeper } from './draft-keeper';
import type { LogOpening } from './log-opening';
import {
  differingFields,
  ENTRY_FIELDS,
  ITEM_FIELDS,
  logSchema,
  toEntryInput,
  valuesAfterSave,
  type LogValues,
} from './log-values';

interface SessionState {
  /** Leaving now would lose something. */
  unsaved: boolean;
  /** The form shows a draft from an earlier launch. */
  restored: boolean;
  /** Items saved with "Save & next". */
  logged: number;
}

export type SaveResult =
  | { kind: 'saved'; entry: Entry }
  | { kind: 'invalid'; fields: (keyof LogValues)[] }
  /** Nothing was typed since "Save & next". */
  | { kind: 'nothing new' }
  /** The second tap of a double tap. */
  | { kind: 'repeat' };

const DOUBLE_TAP_MS = 600;

/** One opening of the Log form: its values, its draft, and the saves made from it. */
export class LogSession {
  readonly form: ReturnType<typeof createFormControl<LogValues>>;
  readonly state: StoreApi<SessionState>;
  private readonly drafts: DraftKeeper;
  private readonly editedId: string | null;
  private readonly underWay = new Set<Promise<unknown>>();
  private readonly inTurn = serialQueue();
  private baseline: LogValues;
  private savedAt: number | null = null;
  private ended = false;

  constructor(
    readonly opening: LogOpening,
    private readonly currencySymbol: string,
  ) {
    const { baseline, draft, edited } = opening;
    const rules = logSchema({ currencySymbol, savedTime: edited?.loggedAt, now: () => new Date() });
    this.baseline = baseline;
    this.editedId = edited?.id ?? null;
    this.form = createFormControl<LogValues>({
      defaultValues: { ...baseline, ...draft },
      resolver: zodResolver(rules),
      shouldFocusError: false,
    });
    this.drafts = new DraftKeeper(this.editedId, draft);
    const unsaved = this.changedFields().length > 0;
    this.state = createStore(() => ({ unsaved, restored: unsaved, logged: 0 }));
  }

  get values(): LogValues {
    return this.form.getValues();
  }

  /** Every change comes through here, so that the draft follows it and its error goes. */
  set(patch: Partial<LogValues>): void {
    const { photoPath: oldPhoto } = this.values;
    if (this.ended) return void releasePhotos([patch.photoPath]);

    for (const [field, value] of Object.entries(patch) as [keyof LogValues, never][]) {
      if (value === this.values[field]) continue;
      this.form.setValue(field, value);
      if (this.form.getFieldState(field).error) this.form.clearErrors(field);
    }
    this.keepDraft();
    if (oldPhoto !== this.values.photoPath)
      void this.stored().then(() => releasePhotos([oldPhoto]));
  }

  /** Resolves once the draft holds every change so far. */
  stored(): Promise<unknown> {
    return this.drafts.settled();
  }

  /** Makes Save wait for work that will still change the form, such as a photo being prepared. */
  waitFor(work: Promise<unknown>): void {
    const tracked: Promise<unknown> = work.finally(() => this.underWay.delete(tracked));
    this.underWay.add(tracked);
  }

  /** Rejects if the write fails, and the form is then as it was. */
  save({ another }: { another: boolean }): Promise<SaveResult> {
    return this.inTurn(() => this.saveNow(another));
  }

  countUndo(): void {
    this.state.setState(({ logged }) => ({ logged: logged - 1 }));
  }

  /** Throws a restored draft away, and stays open. */
  startOver(): void {
    this.set(this.baseline);
    this.state.setState({ restored: false });
  }

  async discard(): Promise<void> {
    await this.inTurn(() => this.drafts.discard());
    this.ended = true;
    await releasePhotos([this.values.photoPath]);
  }

  private async saveNow(another: boolean): Promise<SaveResult> {
    await Promise.all(this.underWay);
    if (this.ended) return { kind: 'repeat' };
    if (this.savedAt !== null && this.changedFields().length === 0) {
      if (!another) return { kind: 'nothing new' };
      if (performance.now() - this.savedAt < DOUBLE_TAP_MS) return { kind: 'repeat' };
    }

    const values = { ...this.values };
    if (!(await this.form.trigger())) {
      const fields = ENTRY_FIELDS.filter((field) => this.form.getFieldState(field).error);
      return { kind: 'invalid', fields };
    }

    const now = new Date();
    const input = toEntryInput(values, this.currencySymbol, now);
    const entry = await this.drafts.around(() => saveEntry(input, this.editedId, now));
    if (another) this.moveToNextItem(values, entry);
    else this.ended = true;
    return { kind: 'saved', entry };
  }

  private moveToNextItem(saved: LogValues, { spaceId }: Entry): void {
    this.savedAt = performance.now();
    this.baseline = valuesAfterSave(saved, saved);
    // The save itself may have added the space that was typed.
    const space = this.values.spaceId === saved.spaceId ? { spaceId } : {};
    this.set({ ...valuesAfterSave(this.values, saved), ...space });
    this.state.setState(({ logged }) => ({ logged: logged + 1, restored: false }));
  }

  private changedFields(): (keyof LogValues)[] {
    const among = this.savedAt === null ? ENTRY_FIELDS : ITEM_FIELDS;
    return differingFields(this.values, this.baseline, among);
  }

  private keepDraft(): void {
    const { values } = this;
    const changed = this.changedFields();
    // An edit keeps only what was changed, since the entry may change before it is resumed.
    const fields = this.editedId === null ? Object.keys(values) : [...changed, 'awaitingPhoto'];
    const draft = Object.fromEntries(
      Object.entries(values).filter(([key]) => fields.includes(key)),
    );
    this.drafts.keep(changed.length > 0 || values.awaitingPhoto ? draft : null);
    this.state.setState({ unsaved: changed.length > 0 });
  }
}
