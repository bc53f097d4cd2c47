/** Works through the items, so many at a time. */
export async function inLanes<Item>(
  lanes: number,
  items: Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const waiting = items.values();
  await Promise.all(
    Array.from({length: lanes}, async () => {
      for (const item of waiting) {
        await work(item);
      }
    }),
  );
}
