import fc from 'fast-check';
import { compareNewestFirst, mergePages, type PageSource } from './mergePages';
import type { PostCursor } from './posts';

function createSources(startTimesBySource: number[][]) {
  const counter = { queryCount: 0, readCount: 0 };
  const itemsBySource = startTimesBySource.map((startTimes, sourceIndex) =>
    startTimes
      .map((startedAt, index) => ({ startedAt, id: `${sourceIndex}-${index}` }))
      .sort(compareNewestFirst),
  );
  const sources = itemsBySource.map((items): PageSource<PostCursor> => async (cursor, limit) => {
    const batch = items
      .filter((item) => !cursor || compareNewestFirst(cursor, item) < 0)
      .slice(0, limit);
    counter.queryCount += 1;
    counter.readCount += batch.length;
    return batch;
  });
  return { sources, counter, allItems: itemsBySource.flat().sort(compareNewestFirst) };
}

test('pages through all sources in order, without gaps or duplicates', async () => {
  const startTimesArbitrary = fc.array(fc.array(fc.nat(15), { maxLength: 20, size: 'max' }), {
    maxLength: 12,
  });

  await fc.assert(
    fc.asyncProperty(
      startTimesArbitrary,
      fc.integer({ min: 1, max: 16 }),
      async (startTimes, count) => {
        const { sources, allItems } = createSources(startTimes);
        const pagedItems: PostCursor[] = [];
        let page;
        do {
          page = await mergePages(sources, pagedItems.at(-1) ?? null, count);
          pagedItems.push(...page);
        } while (page.length === count);

        expect(pagedItems).toEqual(allItems);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('fills the page from one source that holds all the newest items', async () => {
  const { sources } = createSources([[9, 8, 7, 6, 5, 4, 3, 2], ...Array<number[]>(20).fill([1])]);

  const page = await mergePages(sources, null, 7);

  expect(page.map((item) => item.startedAt)).toEqual([9, 8, 7, 6, 5, 4, 3]);
});

test('reads each of 20 sources once when none has more than 4 items on a page of 20', async () => {
  const olderStartTimes = Array<number>(50).fill(1);
  const { sources, counter } = createSources(
    Array.from({ length: 20 }, (_, index) =>
      index < 5 ? [5, 4, 3, 2, ...olderStartTimes] : olderStartTimes,
    ),
  );

  await mergePages(sources, null, 20);

  expect(counter).toEqual({ queryCount: 20, readCount: 100 });
});
