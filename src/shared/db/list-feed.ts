import { mergeChange, noChange, type Change } from './commits';
import { read, type Sql } from './connection';
import { catchUp, PAGE_SIZE, readOn, type ListSource, type Loaded } from './paging';

/** The lists that a query shows, by name. */
export type ListPlan<Query, Row> = (
  sql: Sql,
  query: Query,
) => Promise<Record<string, ListSource<Row>>>;

export interface Shown<Query, Row> {
  /** The query that these rows answer, which may be behind the one asked. */
  query: Query;
  lists: Record<string, Loaded<Row>>;
}

/** Keeps paged lists current. Requests that pile up are answered by one pass through the queue. */
export class ListFeed<Query, Row> {
  private asked: { query: Query } | null = null;
  private answered: Query | undefined;
  private sources: Record<string, ListSource<Row>> = {};
  private change = noChange();
  private wanted = new Map<string, number>();
  private bySource = new Map<string, Loaded<Row>>();
  private waiting: Promise<void> | null = null;

  constructor(
    private readonly plan: ListPlan<Query, Row>,
    private readonly publish: (shown: Shown<Query, Row>) => void,
  ) {}

  show(query: Query): Promise<void> {
    this.asked = { query };
    return this.refresh();
  }

  absorb(change: Change): Promise<void> {
    mergeChange(this.change, change);
    return change.everything || change.ids.size > 0 ? this.refresh() : Promise.resolve();
  }

  /** Asks for more than `length` rows, so asking twice for the same reads one page. */
  extend(name: string, length: number, by = PAGE_SIZE): Promise<void> {
    this.wanted.set(name, length + by);
    return this.refresh();
  }

  private refresh(): Promise<void> {
    return (this.waiting ??= read((sql) => this.pass(sql)));
  }

  private async pass(sql: Sql): Promise<void> {
    const { asked, change, wanted } = this;
    this.waiting = null;
    this.change = noChange();
    this.wanted = new Map();
    if (!asked) return;

    const lists: Record<string, Loaded<Row>> = {};
    const bySource = new Map<string, Loaded<Row>>();
    let changed = asked.query !== this.answered;
    if (changed) this.sources = await this.plan(sql, asked.query);
    for (const [name, source] of Object.entries(this.sources)) {
      const known = this.bySource.get(source.key);
      let list = known ? await catchUp(sql, source, known, change) : await readOn(sql, source);
      const lacking = (wanted.get(name) ?? 0) - list.rows.length;
      if (known && !list.complete && lacking > 0)
        list = await readOn(sql, source, list.rows, lacking);
      changed ||= list !== known;
      lists[name] = list;
      bySource.set(source.key, list);
    }
    this.bySource = bySource;
    this.answered = asked.query;
    if (changed) this.publish({ query: asked.query, lists });
  }
}
