import { config } from 'zod';

// Zod compiles parsers with eval, which the content security policy forbids and Hermes runs slowly.
config({ jitless: true });
