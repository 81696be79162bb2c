// Loaded into a server with --import, and so into its PDF processes. It acts out a PDF that takes long, or whose process dies.
// While DATA_DIR holds a file "hold-<case id>", that case's PDF is not begun, and "holding-<case id>" has the id of its process.
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const flag = (name, { incident }) => path.join(process.env.DATA_DIR, `${name}-${incident.id}`);

const hold = async (gathered) => {
  fs.writeFileSync(flag('holding', gathered), String(process.pid));
  while (fs.existsSync(flag('hold', gathered))) await setTimeout(10);
};

const emit = process.emit.bind(process);
process.emit = (name, message, ...rest) =>
  name === 'message' && fs.existsSync(flag('hold', message)) ? Boolean(hold(message).then(() => emit(name, message))) : emit(name, message, ...rest);
