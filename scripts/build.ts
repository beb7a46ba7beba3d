import { rm } from "node:fs/promises";

import { buildWeb } from "./buildWeb";
import { bundleServer } from "./bundleServer";

await rm("dist", { recursive: true, force: true });
await Promise.all([bundleServer("apps/backend/server.ts", "dist"), buildWeb()]);
