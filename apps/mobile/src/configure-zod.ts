import { z } from 'zod';

// Compiled parsers need `eval`, which is slow in Hermes and which the web build's policy forbids.
z.config({ jitless: true });
