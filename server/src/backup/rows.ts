import type pg from 'pg';

// Rows travel as lists of text, which every PostgreSQL type reads back exactly,
// on the embedded database and on a server alike.

export interface TableShape {
  /** Quoted as SQL needs, as are the columns. */
  name: string;
  columns: string[];
}

export interface Sequence {
  name: string;
  value: string;
}

interface Table extends TableShape {
  types: string[];
  parents: string[];
}

const JOBS = 'pgboss.job';
const UNFINISHED_JOBS = `where state < 'completed'`;
const ROWS_AT_ONCE = 250;

/** Our tables and the job queue, each after the tables that it refers to. */
export async function listTables(client: pg.ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(`
    select c.oid::regclass::text as name,
      array_agg(quote_ident(attname) order by attnum) as columns,
      array_agg(format_type(atttypid, atttypmod) order by attnum) as types,
      array(select confrelid::regclass::text from pg_constraint where conrelid = c.oid and confrelid not in (0, c.oid)) as parents
    from pg_class c join pg_attribute on attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = ''
    where (relnamespace = 'public'::regnamespace and relkind = 'r') or c.oid = '${JOBS}'::regclass
    group by c.oid order by 1`);
  const ordered = new Set<Table>();
  const visit = (table: Table): void => {
    if (ordered.has(table)) return;
    rows.filter(({ name }) => table.parents.includes(name)).forEach(visit);
    ordered.add(table);
  };
  rows.forEach(visit);
  return [...ordered];
}

export async function listSequences(client: pg.ClientBase): Promise<Sequence[]> {
  const { rows } = await client.query<Sequence>(`
    select quote_ident(sequencename) as name, last_value::text as value
    from pg_sequences where schemaname = 'public' and last_value is not null`);
  return rows;
}

export async function countMigrations(client: pg.ClientBase): Promise<number> {
  return (await client.query('select from drizzle.__drizzle_migrations')).rows.length;
}

/** A table's rows as JSON, a batch at a time. Needs an open transaction. */
export async function* readRows(
  client: pg.ClientBase,
  { name, columns }: TableShape,
): AsyncGenerator<string> {
  const values = columns.map((column) => `${column}::text`).join();
  await client.query(
    `declare batches no scroll cursor for select ${values} from ${name} ${name === JOBS ? UNFINISHED_JOBS : ''}`,
  );
  for (;;) {
    const { rows } = await client.query({ text: `fetch ${ROWS_AT_ONCE} from batches`, rowMode: 'array' });
    if (rows.length === 0) break;
    yield JSON.stringify(rows);
  }
  await client.query('close batches');
}

/** Only names that the database itself gave reach the SQL, whatever the backup says. */
export async function writeRows(
  client: pg.ClientBase,
  table: Table,
  columns: string[],
  batch: string,
): Promise<void> {
  const kept = table.columns.flatMap((column, i) =>
    columns.includes(column)
      ? { column, value: `(entry->>${columns.indexOf(column)})::${table.types[i]}` }
      : [],
  );
  await client.query(
    `insert into ${table.name} (${kept.map(({ column }) => column).join()}) overriding system value
     select ${kept.map(({ value }) => value).join()} from jsonb_array_elements($1) entry`,
    [batch],
  );
}

export async function inTransaction<T>(
  pool: pg.Pool,
  mode: string,
  work: (client: pg.ClientBase) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  try {
    await client.query(`begin ${mode}`);
    const result = await work(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls the transaction back.
    client.release(true);
    throw error;
  }
}
