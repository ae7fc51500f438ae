import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { failureSchema } from '@tapri/contract';

import { version } from '../package.json';
import type { Route } from './route';
import { ROUTES_BY_TAG } from './routes';

type Document = ReturnType<OpenApiGeneratorV31['generateDocument']>;

const REFUSAL = {
  description: 'A refusal',
  content: { 'application/json': { schema: failureSchema.meta({ id: 'Failure' }) } },
};

export function createDocument(): Document {
  const registry = new OpenAPIRegistry();

  registry.registerComponent('securitySchemes', 'token', { type: 'http', scheme: 'bearer' });
  for (const [tag, routes] of Object.entries(ROUTES_BY_TAG)) {
    for (const route of routes) registry.registerPath({ ...operationOf(route), tags: [tag] });
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tapri', version },
  });
}

function operationOf(route: Route): RouteConfig {
  const { method, path, summary, isOpen, params, query } = route;

  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: isOpen ? [] : [{ token: [] }],
    request: { params, query, body: bodyOf(route) },
    responses: { ...successOf(route), default: REFUSAL },
  };
}

function bodyOf({ body, form }: Route): ZodRequestBody | undefined {
  if (form) return { required: true, content: { 'multipart/form-data': { schema: form } } };

  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function successOf({ answer }: Route): RouteConfig['responses'] {
  if (!answer) return { 204: { description: 'Done' } };
  if (typeof answer === 'string') return { 200: { description: 'OK', content: { [answer]: {} } } };

  return { 200: { description: 'OK', content: { 'application/json': { schema: answer } } } };
}
