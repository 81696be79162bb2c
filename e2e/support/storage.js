/** All that the app has stored in this browser, as text. Wait on it before a reload, which drops a write that is under way. */
export const storedOn = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const values = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name));
      for (const store of database.objectStoreNames) values.push(await resultOf(database.transaction(store).objectStore(store).getAll()));
    }
    return JSON.stringify(values);
  });
