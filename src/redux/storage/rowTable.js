/**
 * The rows of `storage` whose keys start with `prefix`. It changes or removes only
 * rows that it has itself read or written, so one that could not be read stays as it is.
 */
export function createRowTable(storage, prefix) {
  const onDisk = new Map();
  let queue = Promise.resolve();
  const inTurn = work => (queue = queue.then(work, work));

  async function succeeds(work) {
    try {
      await work();
      return true;
    } catch {
      return false;
    }
  }
  const allSucceed = async (list, work) =>
    (await Promise.all(list.map(one => succeeds(() => work(one))))).every(
      Boolean,
    );

  return {
    /**
     * Calls `onRead(values, complete)` with the rows not read before, ahead of any
     * write that could take them for removed. `parse` throws to leave a row unread.
     */
    read: (parse, onRead) =>
      inTurn(async () => {
        const keys = await storage.getAllKeys().catch(() => null);
        const names = (keys ?? [])
          .filter(key => key.startsWith(prefix))
          .map(key => key.slice(prefix.length))
          .filter(name => !onDisk.has(name));
        const values = [];
        const readAll = await allSucceed(names, async name => {
          const text = await storage.getItem(prefix + name);
          values.push(parse(text));
          onDisk.set(name, text);
        });
        onRead(values, readAll && keys !== null);
      }),

    /** Makes the rows those of `currentRows()`, a Map of name → text. Gives whether all of them are on disk. */
    write: currentRows =>
      inTurn(async () => {
        const rows = currentRows();
        // Removals come first, since they make room.
        await allSucceed(
          [...onDisk.keys()].filter(name => !rows.has(name)),
          async name => {
            await storage.removeItem(prefix + name);
            onDisk.delete(name);
          },
        );
        return allSucceed(
          [...rows].filter(([name, text]) => onDisk.get(name) !== text),
          async ([name, text]) => {
            await storage.setItem(prefix + name, text);
            onDisk.set(name, text);
          },
        );
      }),
  };
}
