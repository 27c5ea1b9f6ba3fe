export interface PinnedFile {
  bytes: number;
  sha256: string;
}

export interface ModelPin<Name extends string = string> {
  repo: string;
  revision: string;
  files: Record<Name, PinnedFile>;
}

export type TextModelPin = ModelPin<'model.safetensors' | 'tokenizer.json' | 'tokenizer_config.json'>;

// All three models are published under Apache-2.0.

export const DINOV2: ModelPin<'model.safetensors'> = {
  repo: 'facebook/dinov2-small',
  revision: 'ed25f3a31f01632728cabb09d1542f84ab7b0056',
  files: {
    'model.safetensors': {
      bytes: 88_249_960,
      sha256: 'ae1e99fcefd534ed978cdeb8326f08030c96e28b7a81ffcbc98a857c84d14be1',
    },
  },
};

export const SIGLIP: TextModelPin = {
  repo: 'google/siglip-base-patch16-224',
  revision: '7fd15f0689c79d79e38b1c2e2e2370a7bf2761ed',
  files: {
    'model.safetensors': {
      bytes: 812_672_320,
      sha256: '2c63cb7d1f2e95ba501893cbb8faeb4ea9a3af295498d35097126228659c2af8',
    },
    'tokenizer.json': {
      bytes: 2_399_357,
      sha256: 'c6e405cb7c670d56636a9402c81023a55bc6c3c53d89cf02b92f5c5005bfe920',
    },
    'tokenizer_config.json': {
      bytes: 711,
      sha256: 'd6423dae508cc3a129d22ea443841c111832a1a73125b8f25ea8736951698bcb',
    },
  },
};

export const MINILM: TextModelPin = {
  repo: 'sentence-transformers/paraphrase-multilingual-MiniLM-L12-v2',
  revision: 'e8f8c211226b894fcb81acc59f3b34ba3efd5f42',
  files: {
    'model.safetensors': {
      bytes: 470_641_600,
      sha256: 'eaa086f0ffee582aeb45b36e34cdd1fe2d6de2bef61f8a559a1bbc9bd955917b',
    },
    'tokenizer.json': {
      bytes: 9_081_518,
      sha256: '2c3387be76557bd40970cec13153b3bbf80407865484b209e655e5e4729076b8',
    },
    'tokenizer_config.json': {
      bytes: 526,
      sha256: '5036ea374ffedd706e3bef33e2e0d6953cb868ef8a490e76e32ba0faa37a6b9b',
    },
  },
};
