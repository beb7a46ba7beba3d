import { errorBodySchema } from "@quarterbeat/contract/error";
import type { Context, MiddlewareHandler, TypedResponse } from "hono";
import type { JSONParsed } from "hono/utils/types";
import { describeRoute, type ResponsesWithResolver, resolver, validator } from "hono-openapi";
import type { z } from "zod";

import { Refusal } from "../error";
import type { Creation } from "./createOnce";

function describeResponse(description: string, schema: z.ZodType | null) {
  return schema
    ? { description, content: { "application/json": { schema: resolver(schema) } } }
    : { description };
}

export function describeRefusal(): ResponsesWithResolver[string] {
  return describeResponse("A refusal", errorBodySchema);
}

/** A route's entry in the OpenAPI document. */
export function describe(
  summary: string,
  status: 200 | 201 | 202 | 204,
  schema: z.ZodType | null = null,
): MiddlewareHandler {
  return describeRoute({
    summary,
    responses: {
      ...(status === 201 && { 200: describeResponse("A replay: the record was made before", schema) }),
      [status]: describeResponse("Success", schema),
      default: describeRefusal(),
    },
  });
}

/** Validates one part of the request, and adds it to the OpenAPI document. */
export function takes<Target extends "json" | "param" | "query", Schema extends z.ZodType>(
  target: Target,
  schema: Schema,
): MiddlewareHandler<
  object,
  string,
  { in: Record<Target, z.input<Schema>>; out: Record<Target, z.output<Schema>> }
>;
export function takes(target: "json" | "param" | "query", schema: z.ZodType): MiddlewareHandler {
  return validator(target, schema, (result) => {
    if (result.success) return;
    const fields: Record<string, string> = {};
    for (const { path = [], message } of result.error) {
      const name = path.map((part) => String(typeof part === "object" ? part.key : part)).join(".");
      fields[name || "body"] ??= message;
    }
    const summary = Object.entries(fields).map(([name, message]) => `${name}: ${message}`);
    throw new Refusal("invalid_input", summary.join(" "), fields);
  });
}

export function created<Made extends object>(
  c: Context,
  { record, isNew }: Creation<Made>,
): Response & TypedResponse<JSONParsed<Made>, 200 | 201, "json"> {
  // Reading the body back from the response would cost a web stream.
  c.set("replayBody", c.var.replayBody ?? JSON.stringify(record));
  return c.json(record, isNew ? 201 : 200);
}
