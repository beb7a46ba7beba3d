import { Refusal } from "@quarterbeat/backend/error";
import type { User } from "@quarterbeat/contract/account";
import { type SignedIn, type SignUp, signInSchema } from "@quarterbeat/contract/auth";
import { ERROR_STATUS, type ErrorBody } from "@quarterbeat/contract/error";
import { API_ROOT, IDEMPOTENCY_HEADER, SERVER_TIME_HEADER } from "@quarterbeat/contract/http";
import { newId, userIdSchema, uuidSchema } from "@quarterbeat/domain/ids";
import { dateAt } from "@quarterbeat/domain/time/calendar";
import { type Instant, toInstant } from "@quarterbeat/domain/time/instant";
import { weekAt, weekOf } from "@quarterbeat/domain/time/week";
import { Hono, type MiddlewareHandler } from "hono";

import { COMPANY, describeAccount } from "./company";
import { makeFakeGoals } from "./fakeGoals";
import { makeFakeItems } from "./fakeItems";
import { type FakePerson, makeFakeWeeks } from "./fakeWeeks";
import { type FakeEnv, valid } from "./request";

type Switches = {
  /** Milliseconds that each reply takes. The request itself has already been carried out. */
  slow: number;
  unreachable: boolean;
  /** Answers every write in the company with 403. */
  forbidden: boolean;
};

const IN_COMPANY = `/companies/${COMPANY.id}`;

function guardWrites(switches: Switches): MiddlewareHandler<FakeEnv> {
  const answered = new Map<string, string>();
  return async (c, next) => {
    if (c.req.method === "GET") return next();
    const key = `${c.var.caller.user.id} ${c.req.header(IDEMPOTENCY_HEADER) ?? newId(uuidSchema)}`;
    const first = answered.get(key);
    if (first !== undefined) return first ? c.json(JSON.parse(first)) : c.body(null, 204);
    if (switches.forbidden) throw new Refusal("forbidden");
    await next();
    if (!c.error) answered.set(key, await c.res.clone().text());
  };
}

/** A member's week in memory: signing in, items, the pulse, Submit, check-ins and KPI values. It runs on a phone too. */
export function makeFakeApi(clock = { now: (): Instant => toInstant(Date.now()) }) {
  const switches: Switches = { slow: 0, unreachable: false, forbidden: false };
  const people: FakePerson[] = [];
  const sessions = new Map<string, User>();
  const items = makeFakeItems();
  const { routes: goalRoutes, ...goals } = makeFakeGoals();

  const app = new Hono<FakeEnv>()
    .basePath(API_ROOT)
    .onError((error, c) => {
      const { code, message } = error instanceof Refusal ? error : new Refusal("internal", error.message);
      return c.json({ error: { code, message } } satisfies ErrorBody, ERROR_STATUS[code]);
    })
    .use((c, next) => {
      c.header(SERVER_TIME_HEADER, clock.now());
      return next();
    })
    .post("/auth/sign-in", async (c) => {
      const { email, password } = valid(signInSchema, await c.req.json());
      const person = people.find((each) => each.user.email === email && each.password === password);
      if (!person) throw new Refusal("wrong_password");
      const token = newId(uuidSchema);
      sessions.set(token, person.user);
      return c.json({ ...describeAccount(person.user), token } satisfies SignedIn);
    })
    .use((c, next) => {
      const token = c.req.header("Authorization")?.replace("Bearer ", "") ?? "";
      const user = sessions.get(token);
      if (!user) throw new Refusal("unauthenticated");
      const today = dateAt(clock.now(), user.timezone);
      c.set("token", token);
      c.set("caller", { user, now: clock.now(), today, currentWeek: weekOf(today) });
      return next();
    })
    .get("/me", (c) => c.json(describeAccount(c.var.caller.user)))
    .post("/auth/sign-out", (c) => {
      sessions.delete(c.var.token);
      return c.body(null, 204);
    })
    .post(`${IN_COMPANY}/live-tickets`, (c) => c.json({ ticket: newId(uuidSchema) }))
    .use(guardWrites(switches))
    .route(IN_COMPANY, items.routes)
    .route(IN_COMPANY, makeFakeWeeks(people, items.asOf))
    .route(IN_COMPANY, goalRoutes)
    .all("*", () => {
      throw new Refusal("not_found");
    });

  return {
    ...goals,
    switches,
    /** Who each token stands for. */
    sessions,

    addPerson({ password, ...profile }: SignUp): User {
      const user = { ...profile, id: newId(userIdSchema) };
      const joinedIn = weekAt(clock.now(), user.timezone);
      people.push({ user, password, joinedIn, submissions: new Map(), answers: new Map() });
      return user;
    },

    async fetch(url: string, init: RequestInit): Promise<Response> {
      if (switches.unreachable) throw new TypeError("Network request failed");
      const response = await app.request(url, init);
      if (switches.slow > 0) await new Promise((wake) => setTimeout(wake, switches.slow));
      return response;
    },
  };
}

export type FakeApi = ReturnType<typeof makeFakeApi>;
