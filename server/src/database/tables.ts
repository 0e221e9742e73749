import type { Generated, Kysely } from 'kysely';
import type { RecordType } from '../schemas/records.js';

export const TABLE_BY_RECORD_TYPE: Record<RecordType, string> = {
  Practice: 'practices',
  Match: 'matches',
  TeamMatch: 'team_matches',
  Player: 'players',
  Tournament: 'tournaments',
  PlannedEvent: 'planned_events',
  Goal: 'goals',
  Category: 'categories',
};

interface Tables {
  accounts: {
    id: Generated<string>;
    email: string;
    created_at: Generated<Date>;
    last_changed_at: Generated<Date>;
  };
  sign_in_codes: {
    email_hash: string;
    code_hash: string;
    attempt_count: number;
    consumed: boolean;
    expires_at: Date;
  };
  sessions: { id: Generated<string>; account_id: string; last_used_token_hash: string | null };
  refresh_tokens: {
    token_hash: string;
    session_id: string;
    parent_token_hash: string | null;
    expires_at: Date;
  };
  rate_limits: { key: string; points: number; expire: string | null };
}

export type Database = Kysely<Tables>;
