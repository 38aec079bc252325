import { seedAppData, type Seed } from '@/dev/scenarios/seed';
import { createActions } from '@/stores/actions';
import { loadAppData } from '@/stores/appData';
import { createTasks } from '@/stores/tasks/tasks';

import { createDataServices } from './dataServices';

type DataServices = ReturnType<typeof createDataServices>;

/**
 * Starts the app's stores without screens or a scheduler, so a test runs each task itself.
 * Starting again with the same `services` is a restart.
 */
export async function startHeadlessApp(services: DataServices = createDataServices(), seed?: Seed) {
  if (seed) await seedAppData(services, seed);
  services.network.set(true);
  const appData = await loadAppData(services);
  return {
    services,
    appData,
    tasks: createTasks(appData),
    get profile() {
      return appData.activeProfile.getState();
    },
    get actions() {
      return createActions(this.profile);
    },
    get history() {
      return this.profile.history.getState();
    },
  };
}

export type HeadlessApp = Awaited<ReturnType<typeof startHeadlessApp>>;

type Interceptor = (
  request: Request,
  forward: () => Promise<Response>,
) => Response | Promise<Response>;

/**
 * Passes requests whose "METHOD /path" matches `pattern` to `interceptor`, or to the fake API
 * without one. Returns the list of those requests and a function that ends the interception.
 */
export function interceptRequests(
  { server }: DataServices,
  pattern: RegExp,
  interceptor?: Interceptor,
) {
  const { handleRequest } = server;
  const requests: Request[] = [];
  server.handleRequest = async (request) => {
    const forward = () => handleRequest(request);
    if (!pattern.test(`${request.method} ${new URL(request.url).pathname}`)) return forward();
    requests.push(request.clone());
    return interceptor ? interceptor(request, forward) : forward();
  };
  return { requests, restore: () => (server.handleRequest = handleRequest) };
}

export function respondWithError(status: number, errorCode: string): Interceptor {
  return () => new Response(JSON.stringify({ errorCode, message: errorCode }), { status });
}

export const dropConnection: Interceptor = () => Promise.reject(new TypeError('Connection lost.'));

/** Answers 400 to a request whose body contains `text`, as the server does to an invalid record. */
export function rejectBodyContaining(text: string): Interceptor {
  return async (request, forward) =>
    (await request.clone().text()).includes(text)
      ? respondWithError(400, 'invalid_request')(request, forward)
      : forward();
}
