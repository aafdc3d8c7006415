export interface CallOptions {
  token?: string;
  /** Sent as JSON, unless it is FormData, URLSearchParams, a string or bytes. */
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface Answer {
  status: number;
  /** Parsed JSON, text, or a Buffer, by the content type. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  headers: Headers;
}

export type Call = (method: string, path: string, options?: CallOptions) => Promise<Answer>;

/** What the account, listing and order helpers need, so that they work on a server in this process or in another. */
export interface Reachable {
  url: string;
  call: Call;
}

const isRaw = (body: unknown) =>
  typeof body === 'string' || body instanceof FormData || body instanceof URLSearchParams || ArrayBuffer.isView(body);

/** One request over real HTTP. Redirects are not followed. */
export async function callApi(
  url: string,
  method: string,
  path: string,
  { token, body, headers, signal }: CallOptions = {}
): Promise<Answer> {
  const asJson = body !== undefined && !isRaw(body);
  const response = await fetch(url + path, {
    method,
    signal,
    redirect: 'manual',
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...(asJson && { 'content-type': 'application/json' }), ...headers },
    body: asJson ? JSON.stringify(body) : (body as string | undefined),
  });
  const type = response.headers.get('content-type') ?? 'text/plain';
  const bytes = Buffer.from(await response.arrayBuffer());
  const parsed =
    bytes.length === 0 ? undefined : type.includes('json') ? JSON.parse(String(bytes)) : type.startsWith('text/') ? String(bytes) : bytes;
  return { status: response.status, body: parsed, headers: response.headers };
}

/** The body of an answer that a test's set-up depends on. */
export function bodyOf(answer: Answer, status: number) {
  if (answer.status !== status) throw new Error(`Expected ${status}, got ${answer.status}: ${JSON.stringify(answer.body)}`);
  return answer.body;
}
