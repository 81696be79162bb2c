/**
 * Orders compiled fields so that each comes after all that it `dependsOn`. A form that is still being edited may hold cycles:
 * they are returned, and their fields go last.
 */
export const orderByDependency = (nodes) => {
  const waiting = nodes.map((node) => node.dependsOn.size);
  const dependents = nodes.map(() => []);
  for (const node of nodes) for (const needed of node.dependsOn) dependents[needed.index].push(node);

  const order = nodes.filter((node) => waiting[node.index] === 0);
  for (let next = 0; next < order.length; next++) {
    for (const dependent of dependents[order[next].index]) if (--waiting[dependent.index] === 0) order.push(dependent);
  }

  // A field that is still waiting waits for another such field, so following them always ends in a loop.
  const stuck = nodes.filter((node) => waiting[node.index] > 0);
  const seen = new Set();
  const cycles = [];
  for (let node of stuck) {
    const trail = [];
    while (!seen.has(node)) {
      seen.add(node);
      trail.push(node);
      node = [...node.dependsOn].find((needed) => waiting[needed.index] > 0);
    }
    if (trail.includes(node)) cycles.push(trail.slice(trail.indexOf(node)));
  }
  return { order: [...order, ...stuck], cycles };
};
