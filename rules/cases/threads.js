/** Notes in the order written, as threads with the newest first: each note with all that amend it, directly or not, as `amendments`. */
export const threadsOf = (notes) => {
  const threadOf = new Map();
  const threads = [];
  for (const note of notes) {
    const amended = threadOf.get(note.amendsId);
    if (amended) amended.amendments.push(note);
    else threads.push({ ...note, amendments: [] });
    threadOf.set(note.id, amended ?? threads[threads.length - 1]);
  }
  return threads.reverse();
};
