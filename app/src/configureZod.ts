import { z } from 'zod';

// zod probes for `eval` when the first schema is created, which violates the Content Security Policy.
z.config({ jitless: true });
