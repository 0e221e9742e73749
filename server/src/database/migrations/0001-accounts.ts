import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null default now(),
      last_changed_at timestamptz(3) not null default now()
    );

    create table sign_in_codes (
      email_hash text primary key,
      code_hash text not null,
      attempt_count integer not null,
      consumed boolean not null,
      expires_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      last_used_token_hash text
    );
    create index on sessions (account_id);

    create table refresh_tokens (
      token_hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      parent_token_hash text,
      expires_at timestamptz not null
    );
    create index on refresh_tokens (session_id);
    create index on refresh_tokens (expires_at);

    -- rate-limiter-flexible defines these columns. The table is unlogged so that counting a
    -- request needs no disk flush; a PostgreSQL crash resets the counters.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
