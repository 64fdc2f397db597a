// The first parameter of every core/ operation.
import { type Database, openDatabase, type SqlSession } from './db/database';
import { createEventBus, type EventBus } from './events';
import type { CoreServices } from './services';

export interface CoreContext {
  services: CoreServices;
  database: Database;
  events: EventBus;
  /** Differs at each start, so that cleanup can tell interrupted work from work in flight. */
  processId: string;
}

/** Call once per process. It starts no job and no cleanup, so that a cold share can commit at once. */
export async function openCore(services: CoreServices): Promise<CoreContext> {
  const database = await openDatabase(services.sqlite);
  return { services, database, events: createEventBus(), processId: services.createUuid() };
}

/** Runs one transaction, then emits "changed". */
export async function commitChange<Result>(
  context: CoreContext,
  callback: (sql: SqlSession) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.runWrite(callback);
  context.events.emitEvent({ type: 'changed' });
  return result;
}
