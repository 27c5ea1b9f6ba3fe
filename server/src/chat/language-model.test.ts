import { expect, test } from 'vitest';
import { connectLanguageModel } from './language-model';

// Needs a running llama.cpp or Ollama; docs/stylist.md says how to start one.
const LLM_URL = process.env.TEST_LLM_URL;
const model = connectLanguageModel({ LLM_URL, LLM_MODEL: process.env.LLM_MODEL ?? 'default' }, (error) =>
  expect.fail(String(error)),
);

test.skipIf(!model)('a real model answers free talk', async () => {
  expect(await model!.talk({ question: 'How should I wash wool?', history: [], language: 'en' })).toMatch(
    /wash|wool/i,
  );
});

test.skipIf(!model)("a real model's opening names no piece that is not in the look", async () => {
  const pieces = ['white shirt', 'black trousers', 'black loafers'];
  for (const question of ['What to wear to a meeting?', 'Add a red dress and a hat!']) {
    const opening = await model!.introduce({
      question,
      answer: 'Work. Forecast: 17°C.',
      pieces,
      language: 'en',
    });
    expect(opening ?? '').not.toMatch(/\b(red|hat|jeans|skirt|blazer)\b/i);
  }
});
