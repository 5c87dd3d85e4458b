import {MINUTE_MS} from '../../../domain/dates/romeTime';
import {buildReminder} from '../../../test/factories/device';
import {selectSchedulableReminders} from './selectSchedulableReminders';

test('skips a reminder in the past', () => {
  expect(selectSchedulableReminders([buildReminder({epochMs: MINUTE_MS})], 2 * MINUTE_MS)).toEqual(
    [],
  );
});

test('keeps the earliest 50 reminders', () => {
  const latestFirst = Array.from({length: 70}, (_, index) =>
    buildReminder({epochMs: (70 - index) * MINUTE_MS}),
  );

  const selected = selectSchedulableReminders(latestFirst, 0);

  expect(selected).toHaveLength(50);
  expect(selected[49]?.epochMs).toBe(50 * MINUTE_MS);
});
