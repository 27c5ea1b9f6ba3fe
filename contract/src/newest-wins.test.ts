import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editTime, supersedes, withBelievableTime } from './newest-wins';

const NOON = Date.parse('2027-03-01T12:00:00Z');
const at = (ms: number) => new Date(NOON + ms).toISOString();

test('instants are compared as instants, whatever their offset', () => {
  expect(supersedes({ updatedAt: '2027-03-01T08:00:00-05:00' }, { updatedAt: '2027-03-01T12:30:00Z' })).toBe(
    true,
  );
});

test('at the same instant a deletion wins', () => {
  const [edit, deletion] = [
    { updatedAt: at(0), name: 'z' },
    { updatedAt: at(0), name: 'a', deletedAt: at(0) },
  ];
  expect([supersedes(deletion, edit), supersedes(edit, deletion)]).toEqual([true, false]);
});

test('the order of keys does not make another version', () => {
  const [a, b] = [
    { updatedAt: at(0), x: 1, y: 2 },
    { y: 2, x: 1, updatedAt: at(0) },
  ];
  expect([supersedes(a, b), supersedes(b, a)]).toEqual([false, false]);
});

test('the same version wins in any order of arrival', () => {
  const version = fc.record({
    updatedAt: fc.nat(2).map(at),
    deletedAt: fc.constantFrom(null, at(0)),
    name: fc.string({ maxLength: 2 }),
  });
  const winner = <T extends { updatedAt: string }>(versions: T[]) =>
    versions.reduce((standing, next) => (supersedes(next, standing) ? next : standing));
  const orders = fc
    .array(version, { minLength: 1 })
    .chain((versions) =>
      fc.tuple(fc.constant(versions), fc.shuffledSubarray(versions, { minLength: versions.length })),
    );
  fc.assert(
    fc.property(orders, ([one, other]) => void expect(winner(one)).toEqual(winner(other))),
    { seed: 1 },
  );
});

test('a clock a minute fast is believed, and one a year fast is not', () => {
  expect(withBelievableTime({ updatedAt: at(60_000) }, NOON).updatedAt).toBe(at(60_000));
  expect(withBelievableTime({ updatedAt: '2028-03-01T12:00:00Z' }, NOON).updatedAt).toBe(at(0));
});

test('an edit on a slow clock still follows the version it was made from', () => {
  expect(editTime({ updatedAt: at(0) }, NOON - 86_400_000)).toBe(at(1));
});
