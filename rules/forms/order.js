// Depth first, with its own stack: a chain may be 1,000 fields long, and a phone's call stack is short.
const finishingOrder = (start, neighboursOf, seen) => {
  const finished = [];
  const stack = [];
  const enter = (node) => {
    if (seen.has(node)) return;
    seen.add(node);
    stack.push({ node, ahead: [...neighboursOf(node)] });
  };
  enter(start);
  while (stack.length) {
    const { ahead } = stack[stack.length - 1];
    if (ahead.length) enter(ahead.pop());
    else finished.push(stack.pop().node);
  }
  return finished;
};

/** Orders compiled fields so that each comes after all that it `dependsOn`. Fields in a cycle come in no particular order. */
export const orderByDependency = (nodes) => {
  const seen = new Set();
  return nodes.flatMap((node) => finishingOrder(node, ({ dependsOn }) => dependsOn, seen));
};

/** The groups of fields in a form that depend on each other, each in form order. This is Kosaraju's second pass. */
export const cyclesIn = ({ nodes, order }) => {
  const dependents = nodes.map(() => []);
  for (const node of nodes) for (const needed of node.dependsOn) dependents[needed.index].push(node);
  const seen = new Set();
  return [...order]
    .reverse()
    .map((node) => finishingOrder(node, ({ index }) => dependents[index], seen).sort((a, b) => a.index - b.index))
    .filter((group) => group.length > 1 || group[0]?.dependsOn.has(group[0]));
};
