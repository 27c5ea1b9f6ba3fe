import { type Language, text } from '@outfit/contract';
import { z } from 'zod';
import { comparable } from './reading/lexicon';
import { spot } from './reading/spotting';
import { readWishes } from './reading/wishes';
import type { Exchange } from './threads';

export const LanguageModelSettings = z.object({
  LLM_URL: z.url({ protocol: /^https?$/ }).optional(),
  /** Ollama needs a name; llama.cpp serves the one model that it was started with. */
  LLM_MODEL: z.string().default('default'),
  LLM_API_KEY: z.string().optional(),
});

/** Each gives nothing when the model fails or says what it may not, and the built-in answer then stands alone. */
export interface LanguageModel {
  /** A sentence or two to go before an answer. `pieces` names the clothes in it. */
  introduce(given: {
    question: string;
    answer: string;
    pieces: string[];
    language: Language;
  }): Promise<string | undefined>;
  talk(given: { question: string; history: Exchange[]; language: Language }): Promise<string | undefined>;
}

interface Message {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

const TIMEOUT_MS = 30_000;
const Completion = z.object({
  choices: z
    .array(z.object({ message: z.object({ content: text(8000) }), finish_reason: z.string().nullish() }))
    .min(1),
});

const languageNames = new Intl.DisplayNames('en', { type: 'language' });
const persona = (language: Language): string =>
  `You are a kind personal stylist in a clothes app. Write plain text in ${languageNames.of(language)}. Give no links or prices.`;

/** Whether `words` names a garment, a colour, a number or a link that `facts` does not. */
async function addsToFacts(words: string, facts: string, language: Language): Promise<boolean> {
  const claims = async (source: string): Promise<string[]> => [
    ...Object.values(readWishes(await spot(source, language), true)).flat(),
    ...(comparable(source, language).match(/\d+|https?:|www\.|[{}]/g) ?? []),
  ];
  const allowed = new Set(await claims(facts));
  return (await claims(words)).some((claim) => !allowed.has(claim));
}

/** An OpenAI-compatible server that the operator runs, such as llama.cpp or Ollama. */
export function connectLanguageModel(
  { LLM_URL, LLM_MODEL, LLM_API_KEY }: z.infer<typeof LanguageModelSettings>,
  onError: (error: unknown) => void,
): LanguageModel | undefined {
  if (!LLM_URL) return undefined;
  const url = LLM_URL.replace(/(\/v1(\/chat\/completions)?)?\/?$/, '/v1/chat/completions');

  async function complete(messages: Message[], maxTokens: number): Promise<string | undefined> {
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(LLM_API_KEY && { authorization: `Bearer ${LLM_API_KEY}` }),
        },
        body: JSON.stringify({ model: LLM_MODEL, messages, max_tokens: maxTokens, temperature: 0.4 }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`${response.status}: ${(await response.text()).slice(0, 200)}`);
      const { message, finish_reason } = Completion.parse(await response.json()).choices[0]!;
      // Some chat templates open the thought themselves, so that only its end is in the answer.
      const said = message.content.replace(/^.*<\/think>|<think>.*/s, '');
      return (finish_reason === 'length' ? said.replace(/[^.!?。！？؟।]*$/, '') : said).trim() || undefined;
    } catch (error) {
      onError(error);
      return undefined;
    }
  }

  return {
    async introduce({ question, answer, pieces, language }) {
      const facts = `${answer}\n${pieces.join('; ')}`;
      const task = `The app has chosen these clothes:\n${facts}\nIntroduce them in one or two short sentences. Add nothing.`;
      const words = await complete(
        [
          { role: 'system', content: `${persona(language)}\n${task}` },
          { role: 'user', content: question },
        ],
        90,
      );
      return words && !(await addsToFacts(words, facts, language)) ? words : undefined;
    },
    talk: ({ question, history, language }) =>
      complete(
        [
          { role: 'system', content: `${persona(language)} Be brief. You cannot see the user's wardrobe.` },
          ...history.flatMap(({ question, answer }): Message[] => [
            { role: 'user', content: question },
            { role: 'assistant', content: answer },
          ]),
          { role: 'user', content: question },
        ],
        300,
      ),
  };
}
