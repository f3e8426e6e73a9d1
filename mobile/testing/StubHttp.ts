import { ERROR_STATUS, isErrorBody } from '@lvm/core';

/**
 * Answers `fetch` from routes such as `'POST /v1/sparks/:id/read'`. A route is an
 * answer or a function of the call; an answer with a `code` is a refusal.
 */
export class StubHttp {
  readonly calls: {
    route: string;
    path: string;
    query: any;
    body: any;
    headers: Headers;
  }[] = [];
  offline = false;

  constructor(readonly routes: Record<string, any>) {}

  callsTo(route) {
    return this.calls.filter(call => call.route === route);
  }

  fetch = async (input, init?) => {
    if (this.offline) throw new TypeError('Network request failed');
    const request = new Request(input, init);
    const { pathname: path, searchParams } = new URL(request.url);
    const asked = `${request.method} ${path}`;
    const route =
      Object.keys(this.routes).find(pattern =>
        new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(asked)
      ) ?? asked;
    const text = await request.text();
    const call = {
      route,
      path,
      query: Object.fromEntries(searchParams),
      body: text ? JSON.parse(text) : undefined,
      headers: request.headers,
    };
    this.calls.push(call);
    const reply = this.routes[route] ?? { code: 'NOT_FOUND', message: asked };
    const answer = typeof reply === 'function' ? await reply(call) : reply;
    const status = isErrorBody(answer) ? ERROR_STATUS[answer.code] : 200;
    return new Response(JSON.stringify(answer), { status });
  };
}
