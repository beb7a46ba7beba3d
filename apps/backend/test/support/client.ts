/** Calls the API under `prefix`. Each call gives `{ status, body, headers }` and never throws on a refusal. */
export function clientFor(server, token = undefined, prefix = "") {
  async function call(method, path, body = undefined, headers = {}) {
    const isRaw = typeof body === "string" || body instanceof Uint8Array;
    const response = await fetch(`${server.url}/api/v1${prefix}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "Content-Type": "application/json" }),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get("Content-Type")?.startsWith("application/json");
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  return {
    call,
    get: (path, headers = {}) => call("GET", path, undefined, headers),
    post: (...request) => call("POST", ...request),
    put: (...request) => call("PUT", ...request),
    patch: (...request) => call("PATCH", ...request),
    delete: (...request) => call("DELETE", ...request),
  };
}

/** The body of a call that a test depends on. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A call's status and error code, such as "403 forbidden". */
export async function outcome(call) {
  const { status, body } = await call;
  return body?.error ? `${status} ${body.error.code}` : String(status);
}
