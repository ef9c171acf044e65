import OpenAI, { toFile } from 'openai';
import { zodTextFormat } from 'openai/helpers/zod';
import { z } from 'zod';
import type { DescriptionReader } from '../features/ai/descriptionReader.js';
import { spokenElementSchema } from '../features/ai/spokenElements.js';
import { EXTRACTION_PROMPT } from './extractionPrompt.js';

/** Bounds the cost of one read. An element takes about 200 tokens, and reasoning counts too. */
const MAX_OUTPUT_TOKENS = 8_000;

const transcriptionSchema = z.object({ text: z.string().trim() });
const extractionFormat = zodTextFormat(
  z.object({ elements: z.array(spokenElementSchema) }),
  'job_description',
);

export interface OpenAiConfig {
  openAiApiKey: string;
  openAiUrl: string;
  openAiTranscriptionModel: string;
  openAiExtractionModel: string;
}

export function createOpenAiReader(config: OpenAiConfig): DescriptionReader {
  const client = new OpenAI({
    apiKey: config.openAiApiKey,
    baseURL: config.openAiUrl,
    // The SDK's retry delay ignores the abort signal.
    maxRetries: 0,
    // A redirect would forward the description to another host. With 'error', Node 20 loses the
    // abort signal of a response body after garbage collection.
    fetchOptions: { redirect: 'manual' },
  });

  return {
    async transcribeAudio(audio, signal) {
      // OpenAI detects the audio format from the file extension.
      const file = await toFile(audio, 'description.m4a', { type: 'audio/mp4' });
      const transcription = await client.audio.transcriptions.create(
        { model: config.openAiTranscriptionModel, file },
        { signal },
      );
      return transcriptionSchema.parse(transcription).text;
    },

    async extractElements(text, signal) {
      const response = await client.responses.parse(
        {
          model: config.openAiExtractionModel,
          instructions: EXTRACTION_PROMPT,
          input: text,
          text: { format: extractionFormat },
          max_output_tokens: MAX_OUTPUT_TOKENS,
          store: false,
        },
        { signal },
      );
      if (response.output_parsed !== null) {
        return response.output_parsed.elements;
      }
      if (hasRefusal(response.output)) {
        return [];
      }
      const reason = response.incomplete_details?.reason ?? response.error?.code ?? 'unknown';
      throw new Error(
        `OpenAI returned no parsed output: status ${response.status}, reason ${reason}`,
      );
    },
  };
}

function hasRefusal(output: OpenAI.Responses.ResponseOutputItem[]): boolean {
  return output.some(
    (item) => item.type === 'message' && item.content.some((part) => part.type === 'refusal'),
  );
}
