import type { Member, Organization, paths, Shift } from '@/services/api/schema';
import { buildMember, buildOrganization } from './builders';
import { buildErrorResponse } from './responses';
import { addRecordRoutes } from './routes';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonContent<Message> = Message extends {
  content: { 'application/json': infer Body };
}
  ? Body
  : undefined;
type RequestBody<Operation> = Operation extends { requestBody?: infer Message }
  ? JsonContent<NonNullable<Message>>
  : undefined;
type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

interface FakeRequest<Body = unknown> {
  /** The path's first parameter. */
  id: string | undefined;
  query: Record<string, string>;
  body: Body;
  token: string | undefined;
}

type Handler<Operation> = (
  request: FakeRequest<RequestBody<Operation>>,
) =>
  | ResponseBody<Operation>
  | Response
  | Promise<ResponseBody<Operation> | Response>;

interface Route {
  method: Method;
  path: string;
  handler: (request: FakeRequest<never>) => unknown;
  requests: FakeRequest[];
}

/** An in-memory server, typed from the OpenAPI schema. It stores records and holds no business rules. */
export class FakeServer {
  organization: Organization = buildOrganization();
  /** The signed-in member. */
  member: Member = buildMember();
  colleagues: Member[] = [];
  shifts: Shift[] = [];
  private readonly routes: Route[] = [];

  constructor() {
    addRecordRoutes(this);
  }

  /** Sets what an operation returns, in place of any earlier handler. */
  setHandler<Path extends keyof paths, PathMethod extends Method>(
    method: PathMethod,
    path: Path,
    handler: Handler<paths[Path][PathMethod]>,
  ): void {
    this.routes.unshift({
      method,
      path,
      handler,
      requests: [...this.listRequests(method, path)],
    });
  }

  setError(
    method: Method,
    path: keyof paths,
    status: number,
    code: string,
    params?: Record<string, unknown>,
  ): void {
    this.setHandler(method, path, () =>
      buildErrorResponse(status, code, params),
    );
  }

  listRequests(method: Method, path: keyof paths): FakeRequest[] {
    return (
      this.routes.find(
        (route) => route.method === method && route.path === path,
      )?.requests ?? []
    );
  }

  async handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    const matchPath = (route: Route) =>
      new RegExp(`^${route.path.replace(/{\w+}/g, '([^/]+)')}$`).exec(pathname);
    const candidates = this.routes.filter(
      (route) => route.method === request.method.toLowerCase(),
    );
    const route =
      candidates.find(({ path }) => path === pathname) ??
      candidates.find(matchPath);
    if (!route) return buildErrorResponse(404, 'not_found');

    const fakeRequest: FakeRequest = {
      id: matchPath(route)?.[1],
      query: Object.fromEntries(searchParams),
      body:
        request.headers.get('Content-Type') === 'application/json'
          ? JSON.parse(await request.text())
          : undefined,
      token: request.headers.get('Authorization')?.replace('Bearer ', ''),
    };
    route.requests.push(fakeRequest);
    const result = await route.handler(fakeRequest as FakeRequest<never>);
    if (result instanceof Response) return result;
    return result === undefined
      ? new Response(null, { status: 204 })
      : Response.json(result);
  }
}
