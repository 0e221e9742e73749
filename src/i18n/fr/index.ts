import { backup } from './backup';
import { calendar } from './calendar';
import { categories } from './categories';
import { common } from './common';
import { format } from './format';
import { goals } from './goals';
import { home } from './home';
import { log } from './log';
import { matches } from './matches';
import { matchForm } from './matchForm';
import { more } from './more';
import { players } from './players';
import { practice } from './practice';
import { reminders } from './reminders';
import { stats } from './stats';
import { sync } from './sync';
import { tournaments } from './tournaments';
import { validation } from './validation';

export const fr = {
  backup,
  calendar,
  categories,
  common,
  format,
  goals,
  home,
  log,
  matchForm,
  matches,
  more,
  players,
  practice,
  reminders,
  stats,
  sync,
  tournaments,
  validation,
};
