import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';

export type Access = 'public';

export interface RequestSchemas {
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
}

/** The parsed value of each request part that `Schemas` declares. */
type ParsedRequest<Schemas> = { [Part in keyof Schemas]: z.output<Schemas[Part]> };

export interface Route<
  Schemas extends RequestSchemas = RequestSchemas,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  /** Names the operation's generated types in the app. */
  operationId: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI syntax: `/jobs/{id}`. */
  path: string;
  access: Access;
  request: Schemas;
  response: { status: number; description: string; schema: ResponseSchema };
  /** The description of each status that the handler throws as an ApiError. */
  errors: Record<number, string>;
  handleRequest(
    request: ParsedRequest<Schemas>,
    dependencies: Dependencies,
  ): Promise<z.input<ResponseSchema>>;
}

/** Infers the parameter and return types of `route.handleRequest` from the route's schemas. */
export function defineRoute<Schemas extends RequestSchemas, ResponseSchema extends z.ZodType>(
  route: Route<Schemas, ResponseSchema>,
): Route<Schemas, ResponseSchema> {
  return route;
}
