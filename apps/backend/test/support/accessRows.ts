/**
 * Each feature lists its routes in test/accessRows.ts. `call(viewer, world)` makes what it needs and
 * calls the route. The `allowed` succeed, the rest of `forbidden` get 403, and to others it does not exist.
 */
export const rows = Object.values(
  import.meta.glob("../../feature/*/test/accessRows.ts", { eager: true }),
).flatMap((module) => module.default);
