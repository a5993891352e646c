import compression from 'compression';
import { type Express, json, type RequestHandler } from 'express';
import type { Backend } from '../context';
import type { Call } from '../controllers/call';
import type { Guard } from '../middlewares/guards';
import { repeatable } from '../middlewares/repeats';
import { notFound } from '../refusal';
import { goFirst, inTurn } from '../rightOfWay';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface Route {
  method: Method;
  path: string;
  answer(call: Call): Promise<unknown>;
}

/** A route cannot be declared without a guard. What its controller returns is sent as JSON. */
type Declare = <Passed extends Call>(
  method: Method,
  path: string,
  guard: Guard<Passed>,
  controller: (call: Passed) => Promise<unknown>,
) => Route;

/** For a call that answers a verdict. It goes first, and whether an earlier verdict stands is the gate's to judge. */
export const scanRoute: Declare = (method, path, guard, controller) => ({
  method,
  path,
  answer: (call) => goFirst(async () => controller(await guard(call))),
});

/** A GET waits its turn behind scans, and a POST is safe to repeat with an `attemptId`. */
export const route: Declare = (method, path, guard, controller) => {
  const control = method === 'post' ? repeatable(controller) : controller;
  const answer: Route['answer'] = async (call) => control(await guard(call));
  return { method, path, answer: method === 'get' ? (call) => inTurn(() => answer(call)) : answer };
};

export function mountRoutes(app: Express, routes: Route[], backend: Backend): void {
  const readJson = json({ limit: '256kb' });
  const compress = compression();

  for (const { method, path, answer } of routes) {
    const handler: RequestHandler<Record<string, string>> = async (request, response) => {
      const id = request.params.id ?? '';
      // PostgreSQL throws on a NUL byte.
      if (id.includes('\0')) throw notFound();
      response.setHeader('Cache-Control', 'no-store');
      response.setHeader('X-Content-Type-Options', 'nosniff');
      const body = await answer({ backend, request, response, id });
      if (response.headersSent) return;
      // `response.json` would parse the type again and weigh cache headers, which costs a scan a twentieth.
      response.setHeader('Content-Type', 'application/json; charset=utf-8');
      response.end(JSON.stringify(method === 'delete' ? {} : (body ?? {})));
    };
    app[method](path, method === 'get' ? compress : readJson, handler);
  }
}
