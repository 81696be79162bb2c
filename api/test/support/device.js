/** The options of a request that a phone made at some time, and sent later. */
export const madeAt = (time) => ({ headers: { 'Sims-Device': encodeURIComponent(JSON.stringify({ id: 'phone', madeAt: time })) } });
