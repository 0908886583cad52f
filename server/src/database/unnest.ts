import { sql, type SQL } from 'drizzle-orm';

/**
 * Builds `unnest($1::type[], ...)` with one array for each key of `columnTypes`, in key order.
 * Inserting from it is several times as fast as a VALUES list with one parameter for each cell.
 */
export function unnestRows<Row>(rows: Row[], columnTypes: Record<keyof Row, string>): SQL {
  const arrays = (Object.keys(columnTypes) as (keyof Row)[]).map(
    key => sql`${sql.param(rows.map(row => row[key]))}::${sql.raw(columnTypes[key])}[]`,
  );
  return sql`unnest(${sql.join(arrays, sql`, `)})`;
}
