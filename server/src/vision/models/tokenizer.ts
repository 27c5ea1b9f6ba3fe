import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { modelFile } from './download';
import type { TextModelPin } from './pins';
import type { ModelStore } from './store';

export async function loadTokenizer(store: ModelStore, pin: TextModelPin): Promise<Tokenizer> {
  const read = async (name: keyof TextModelPin['files']): Promise<object> =>
    JSON.parse(await readFile(await modelFile(store, pin, name), 'utf8')) as object;
  return new Tokenizer(await read('tokenizer.json'), await read('tokenizer_config.json'));
}
