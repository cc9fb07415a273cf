import { noop } from 'es-toolkit';
import pg from 'pg';
import { getDatabaseUrl } from './environment.js';

export const CONNECTION_TIMEOUT_MS = 10_000;

// The timeouts ascend: PostgreSQL frees the locks of a frozen connection before their waiters fail, and cancels
// a slow statement before the client closes its connection as frozen.
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;
const LOCK_TIMEOUT_MS = 15_000;
const STATEMENT_TIMEOUT_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 22_000;

// PostgreSQL keeps each prepared plan in memory, and a request's filters can vary a statement without bound.
const MAX_PREPARED_STATEMENT_COUNT = 100;

/** Adds two options to a statement: `isPrepared` and `responseTimeoutMs`. `models/query.js` sets them. */
export class DatabaseClient extends pg.Client {
  #responseTimer;
  #statementNames = new Map();

  constructor() {
    super({
      connectionString: getDatabaseUrl(),
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    // A lost connection is reported by the statements that fail on it.
    this.on('error', noop);
    this.on('drain', () => clearTimeout(this.#responseTimer));
  }

  /**
   * Uses a statement, because a pooler refuses these settings as startup parameters.
   * JIT is off, because compiling a statement over thousands of rows takes longer than running it.
   */
  configureSession() {
    return this.query(`
      set jit = off;
      set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS};
      set lock_timeout = ${LOCK_TIMEOUT_MS};
      set statement_timeout = ${STATEMENT_TIMEOUT_MS}`);
  }

  query(statement, ...otherArguments) {
    const { text, values, isPrepared, responseTimeoutMs = RESPONSE_TIMEOUT_MS } = statement;
    // pg's own `query_timeout` would fail the statement, but leave the frozen connection in the pool.
    clearTimeout(this.#responseTimer);
    this.#responseTimer = setTimeout(() => this.end(), responseTimeoutMs).unref();

    // pg prepares a named statement on first use.
    return super.query(
      isPrepared ? { text, values, name: this.#getStatementName(text) } : statement,
      ...otherArguments,
    );
  }

  /** Returns undefined for a new statement once the connection has reached its limit. */
  #getStatementName(sql) {
    const names = this.#statementNames;
    if (!names.has(sql) && names.size < MAX_PREPARED_STATEMENT_COUNT)
      names.set(sql, `statement_${names.size}`);
    return names.get(sql);
  }
}
