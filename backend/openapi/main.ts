import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createDocument } from './document';

const FILE = path.join(__dirname, '../openapi.json');

writeFileSync(FILE, JSON.stringify(createDocument(), null, 2));
console.log(`Wrote ${FILE}`);
