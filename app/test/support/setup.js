// Each file of test/mocks replaces native libraries with stand-ins of the same shape.
const fs = require('node:fs');
const path = require('node:path');

const folder = path.join(__dirname, '../mocks');
for (const file of fs.readdirSync(folder)) require(path.join(folder, file));
