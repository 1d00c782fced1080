/**
 * The app's folder, kept in `disk`. Writes and moves take several steps, as they do on a device,
 * and `beforeStep` may throw to fail or kill one part-way.
 */
export function memoryFiles(disk, beforeStep = () => undefined) {
  const step = (change) => {
    beforeStep();
    return change();
  };
  return {
    list: async () => step(() => Object.keys(disk)),
    read: async (name) => step(() => disk[name]),
    async write(name, text) {
      for (const part of ['', text.slice(0, 40), text]) step(() => (disk[name] = part));
    },
    async move(from, to) {
      step(() => delete disk[to]);
      step(() => (disk[to] = disk[from]));
      step(() => delete disk[from]);
    },
    remove: async (name) => void step(() => delete disk[name]),
  };
}
