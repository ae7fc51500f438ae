import { sql } from 'drizzle-orm';

import { queryAsOwner } from './builders';

/** Every column of every schema, the job queue's included, with a value that holds the text. */
export async function columnsHolding(text: string): Promise<string[]> {
  const columns = await queryAsOwner(sql`
    with ours as materialized (
      select * from information_schema.columns
      where table_schema not in ('pg_catalog', 'information_schema'))
    select table_name || '.' || column_name as name from ours
    where query_to_xml(
      format('select 1 from %I.%I where strpos(%I::text, %L) > 0',
             table_schema, table_name, column_name, ${text}::text),
      false, true, '')::text <> ''`);

  return columns.map(column => column.name).sort();
}

/** Every column that names a member or an account, by a foreign key or by its name. */
export async function columnsNamingMembers(): Promise<string[]> {
  const columns = await queryAsOwner(sql`
    select relname || '.' || attname as name
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and (
      attname ~ '(profile|account|member|owner|author)_id$' or exists (
        select from pg_constraint
        where conrelid = attrelid and attnum = any (conkey)
          and confrelid in ('profiles'::regclass, 'accounts'::regclass)))`);

  return columns.map(column => column.name);
}
