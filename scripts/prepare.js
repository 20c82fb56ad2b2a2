import { existsSync } from 'node:fs';
import { build, install } from './steps.js';

// npm runs this before packing, and also at the end of its own install, which must not start over.
if (!existsSync('node_modules')) install();
build();
