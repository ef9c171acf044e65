import express, { type Request } from 'express';
import multer from 'multer';
import { listenOnLoopback } from './listenOnLoopback.js';
import type { Responder } from './startProviderServer.js';

/** Answers both OpenAI endpoints on loopback with `respond`, and records the parsed requests. */
export async function startOpenAiServer(
  respond: Responder,
): Promise<{ url: string; requests: Request[] }> {
  const requests: Request[] = [];
  const app = express()
    .use(express.json(), multer().single('file'))
    .post(['/v1/audio/transcriptions', '/v1/responses'], (request, response) => {
      requests.push(request);
      respond(response);
    });
  return { url: `${await listenOnLoopback(app)}/v1`, requests };
}

function createResponseBody(content: object): object {
  return {
    id: 'resp_1',
    object: 'response',
    status: 'completed',
    error: null,
    incomplete_details: null,
    output: [
      { id: 'rs_1', type: 'reasoning', summary: [] },
      { id: 'msg_1', type: 'message', role: 'assistant', status: 'completed', content: [content] },
    ],
  };
}

export function createOutputBody(text: string): object {
  return createResponseBody({ type: 'output_text', text, annotations: [] });
}

export const REFUSAL_BODY = createResponseBody({
  type: 'refusal',
  refusal: 'I cannot help with that.',
});

export const TRUNCATED_BODY = {
  ...createOutputBody('{"elements":[{"type":"slab","name":"Gar'),
  status: 'incomplete',
  incomplete_details: { reason: 'max_output_tokens' },
};

export const RATE_LIMIT_BODY = {
  error: {
    message: 'Rate limit reached',
    type: 'requests',
    param: null,
    code: 'rate_limit_exceeded',
  },
};
