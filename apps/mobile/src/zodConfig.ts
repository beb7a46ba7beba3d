import { z } from "zod";

// Zod would otherwise probe for `eval`, which the content security policy forbids.
z.config({ jitless: true });
