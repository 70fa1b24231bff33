import fc from 'fast-check';

import { carryTodos } from '@/application/checklists';
import { backUp, restore, undoLastRestore } from '@/test-utils/backups';

import { findLastRestore } from '../lastRestore';
import { newPhone, seenOn, storedRecords, type Phone } from './devices';
import { histories, live } from './histories';

const RUNS = { seed: 6, numRuns: 40 };
const modes = fc.constantFrom('replace' as const, 'merge' as const);

/** A restore may leave carried copies on days that had none. */
async function seenWithoutCopies(phone: Phone) {
  const { prompts, answers } = await seenOn(phone);
  const { checklistItems } = await storedRecords(phone);
  const copies = checklistItems.filter(({ untouched }) => untouched);
  const isCopy = (answer: (typeof answers)[number]) =>
    answer.carriedFrom &&
    copies.some(({ date, text }) => date === answer.date && text === answer.text);
  return { prompts, answers: answers.filter((answer) => !isCopy(answer)) };
}

test('any journal, backed up and restored on a new install, is the same journal', () =>
  fc.assert(
    fc.asyncProperty(histories, modes, async (history, mode) => {
      const old = await live(await newPhone(), history);
      const fresh = await newPhone('2026-06-11T08:00');
      await restore(fresh, await backUp(old), mode);
      expect(await seenOn(fresh)).toEqual(await seenOn(old));

      for (const { journal } of [old, fresh]) await carryTodos(journal, '2026-06-11');
      expect(await seenOn(fresh)).toEqual(await seenOn(old));
    }),
    RUNS
  ));

test('merging twice changes nothing, whatever the journal held', () =>
  fc.assert(
    fc.asyncProperty(histories, histories, async (theirs, ours) => {
      const backup = await backUp(await live(await newPhone(), theirs));
      const phone = await live(await newPhone(), ours);
      await restore(phone, backup, 'merge');
      const once = await storedRecords(phone);
      phone.clock.advance(1000);
      await restore(phone, backup, 'merge');
      expect(await storedRecords(phone)).toEqual(once);
    }),
    RUNS
  ));

test('Replace goes back to the backup, whatever was done since', () =>
  fc.assert(
    fc.asyncProperty(histories, histories, async (before, since) => {
      const phone = await live(await newPhone(), before);
      const [backup, seen] = [await backUp(phone), await seenWithoutCopies(phone)];
      await restore(await live(phone, since), backup, 'replace');
      expect(await seenWithoutCopies(phone)).toEqual(seen);
    }),
    RUNS
  ));

test('an undo brings back the journal from before the restore', () =>
  fc.assert(
    fc.asyncProperty(histories, histories, modes, async (theirs, ours, mode) => {
      const backup = await backUp(await live(await newPhone(), theirs));
      const phone = await live(await newPhone(), ours);
      const seen = await seenOn(phone);
      await restore(phone, backup, mode);
      if (await findLastRestore(phone.journal, phone.clock.now())) await undoLastRestore(phone);
      expect(await seenOn(phone)).toEqual(seen);
    }),
    RUNS
  ));
