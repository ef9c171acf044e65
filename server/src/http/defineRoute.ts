import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Authentication } from '../features/sessions/createAuthenticator.js';

/**
 * `optionalUser` identifies the caller if the session token is valid, and rejects nobody.
 * `user` requires a session token. `paid` also requires a trial or subscription in effect.
 */
export type Access = 'public' | 'optionalUser' | 'user' | 'paid';

export interface RequestSchemas {
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The multipart/form-data alternative to the JSON `body`. Its one file is a Buffer. */
  multipartBody?: z.ZodObject;
}

/** A multipart body is passed as `body`, like its JSON alternative. */
type ParsedPartName<Part> = Part extends 'multipartBody' ? 'body' : Part;

/** The parsed value of each request part that `Schemas` declares. */
type ParsedRequest<Schemas> = {
  [Part in keyof Schemas as ParsedPartName<Part>]: z.output<Schemas[Part]>;
};

/** What the handler knows about the sender at each access level. */
type Caller<RouteAccess extends Access> = { ipAddress: string } & (RouteAccess extends 'public'
  ? unknown
  : RouteAccess extends 'optionalUser'
    ? Partial<Authentication>
    : Authentication);

export interface Route<
  RouteAccess extends Access = Access,
  Schemas extends RequestSchemas = RequestSchemas,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  /** Names the operation's generated types in the app. */
  operationId: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI syntax: `/jobs/{id}`. */
  path: string;
  access: RouteAccess;
  request: Schemas;
  /** Status 204 takes `z.void()` as its schema. */
  response: { status: number; description: string; schema: ResponseSchema };
  /** The description of each status that the handler throws as an ApiError. */
  errors: Record<number, string>;
  handleRequest(
    request: ParsedRequest<Schemas> & Caller<RouteAccess>,
    dependencies: Dependencies,
  ): Promise<z.input<ResponseSchema>>;
}

/** Infers the parameter and return types of `route.handleRequest` from the access and schemas. */
export function defineRoute<
  RouteAccess extends Access,
  Schemas extends RequestSchemas,
  ResponseSchema extends z.ZodType,
>(route: Route<RouteAccess, Schemas, ResponseSchema>): Route<RouteAccess, Schemas, ResponseSchema> {
  return route;
}
