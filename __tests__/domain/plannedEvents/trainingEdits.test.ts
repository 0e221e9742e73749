import { randomUUID } from 'node:crypto';

import { EMPTY_JOURNAL, type Journal } from '@/domain/journal';
import {
  getChangesForRuleEdit,
  toEventInput,
  type EventInput,
} from '@/domain/plannedEvents/eventInput';
import { buildTrainingCreation, buildTrainingUpdate } from '@/domain/plannedEvents/trainingEdits';
import type { PlannedEvent, Practice } from '@/domain/records';

import {
  applyEdits,
  buildEventValues,
  buildSeries,
  listPlanValues,
} from '../../support/plannedEvents';
import { buildJournal, buildPlannedEvent, buildPractice } from '../../support/records';

const TUESDAY = 2;
const THURSDAY = 4;
const TUESDAYS = ['2027-02-02', '2027-02-09', '2027-02-16'];

/** Saves `changes` to "this and following" from the occurrence at `index`. */
function editFollowing(
  plans: PlannedEvent[],
  index: number,
  changes: Partial<EventInput>,
  practices: Practice[] = [],
): Journal {
  const journal = buildJournal({ PlannedEvent: plans, Practice: practices });
  const plan = plans[index]!;
  const values = buildEventValues({ ...toEventInput(journal, plan), ...changes });
  return applyEdits(
    journal,
    buildTrainingUpdate(journal, { plan, scope: 'following' }, values, randomUUID),
  );
}

test('creates one plan of one series for each chosen weekday up to the end date', () => {
  const values = buildEventValues({
    date: '2027-02-03',
    repeat: 'weekly',
    weekdays: [THURSDAY, TUESDAY],
    repeatEndDate: '2027-02-11',
  });

  const journal = applyEdits(EMPTY_JOURNAL, buildTrainingCreation(values, randomUUID));

  expect(listPlanValues(journal, 'date')).toEqual(['2027-02-04', '2027-02-09', '2027-02-11']);
  expect([...new Set(listPlanValues(journal, 'seriesId'))]).toEqual([expect.any(String)]);
});

test('leaves earlier occurrences unchanged', () => {
  const journal = editFollowing(buildSeries(TUESDAYS, { time: '19:00' }), 1, { time: '20:00' });

  expect(listPlanValues(journal, 'time')).toEqual(['19:00', '20:00', '20:00']);
});

test('keeps the own notes of a following occurrence when only the time changes', () => {
  const plans = buildSeries(TUESDAYS);
  plans[2]!.notes = 'Bring the robot';

  const journal = editFollowing(plans, 0, { time: '20:00' });

  expect(listPlanValues(journal, 'notes')).toEqual([undefined, undefined, 'Bring the robot']);
});

test('removes a cleared reminder from the following occurrences', () => {
  const plans = buildSeries(TUESDAYS, { reminderOffsetMin: 60 });

  const journal = editFollowing(plans, 1, { reminderOffsetMin: null });

  expect(listPlanValues(journal, 'reminderOffsetMin')).toEqual([60, undefined, undefined]);
});

test('keeps a field that a newer version of the app stored', () => {
  const plan = { ...buildPlannedEvent(), coach: 'Mika' };

  expect(editFollowing([plan], 0, { time: '20:00' }).plannedEvents).toMatchObject([
    { coach: 'Mika' },
  ]);
});

test('moves only the occurrences of the same weekday to a new date', () => {
  const plans = buildSeries(['2027-02-02', '2027-02-04', '2027-02-09', '2027-02-11']);

  const journal = editFollowing(plans, 0, { date: '2027-02-01' });

  expect(listPlanValues(journal, 'date')).toEqual([
    '2027-02-01',
    '2027-02-04',
    '2027-02-08',
    '2027-02-11',
  ]);
});

test('extends a series without restoring a deleted or a moved occurrence', () => {
  const plans = buildSeries(['2027-02-02', '2027-02-16', '2027-02-24', '2027-03-02']);

  const journal = editFollowing(plans, 0, { repeat: 'weekly', repeatEndDate: '2027-03-09' });

  expect(listPlanValues(journal, 'date')).toEqual([
    '2027-02-02',
    '2027-02-16',
    '2027-02-24',
    '2027-03-02',
    '2027-03-09',
  ]);
});

test('replaces a weekday from the edited occurrence on', () => {
  const journal = editFollowing(buildSeries(TUESDAYS), 1, {
    repeat: 'weekly',
    weekdays: [THURSDAY],
    repeatEndDate: '2027-02-18',
  });

  expect(listPlanValues(journal, 'date')).toEqual(['2027-02-02', '2027-02-11', '2027-02-18']);
});

test('replacing a weekday keeps the notes of each week, and a deleted week stays free', () => {
  const plans = buildSeries(['2027-02-02', '2027-02-16', '2027-02-23']);
  plans[1]!.notes = 'Bring the robot';

  const journal = editFollowing(plans, 0, {
    repeat: 'weekly',
    weekdays: [THURSDAY],
    repeatEndDate: '2027-02-28',
  });

  expect(listPlanValues(journal, 'date')).toEqual(['2027-02-04', '2027-02-18', '2027-02-25']);
  expect(listPlanValues(journal, 'notes')).toEqual([undefined, 'Bring the robot', undefined]);
});

test('a new date followed by a later end moves the whole series', () => {
  const plans = buildSeries(TUESDAYS);
  const input = {
    ...toEventInput(buildJournal({ PlannedEvent: plans }), plans[1]!),
    date: '2027-02-10',
  };

  const journal = editFollowing(plans, 1, {
    ...input,
    ...getChangesForRuleEdit(input, '2027-02-09'),
    repeatEndDate: '2027-02-28',
  });

  expect(listPlanValues(journal, 'date')).toEqual([
    '2027-02-02',
    '2027-02-10',
    '2027-02-17',
    '2027-02-24',
  ]);
});

test('extending a series does not plan a logged date again', () => {
  const plans = buildSeries(TUESDAYS);
  const practice = buildPractice({ plannedEventId: plans[2]!.id });

  const journal = editFollowing(plans, 1, { repeat: 'weekly', repeatEndDate: '2027-02-23' }, [
    practice,
  ]);

  expect(listPlanValues(journal, 'date')).toEqual([...TUESDAYS, '2027-02-23']);
});

test('turns a single training into a series that starts with it', () => {
  const plan = buildPlannedEvent({ date: '2027-02-02' });

  const journal = editFollowing([plan], 0, { repeat: 'weekly', repeatEndDate: '2027-02-09' });

  expect(listPlanValues(journal, 'id')).toEqual([plan.id, expect.any(String)]);
  expect([...new Set(listPlanValues(journal, 'seriesId'))]).toEqual([expect.any(String)]);
});

test('ending the repeat deletes the following occurrences except a logged one', () => {
  const plans = buildSeries(TUESDAYS);
  const practice = buildPractice({ plannedEventId: plans[1]!.id });

  const journal = editFollowing(plans, 0, { repeat: 'none' }, [practice]);

  expect(listPlanValues(journal, 'date')).toEqual(['2027-02-02', '2027-02-09']);
});
