// Stands in for our server behind axios: jest.mock('axios', () => require('…/scanServer').axios).
import type { ScanResult } from '@outfit/contract';

type Fault = 'lostReply' | 'silence' | { status: number; code: string; retryAfter?: string };

export const server = {
  scans: new Map<string, ScanResult>(),
  /** The id of every upload, repeats included. */
  uploads: [] as string[],
  links: [] as string[],
  /** What the next uploads meet. */
  faults: [] as Fault[],
  reset() {
    this.scans.clear();
    this.uploads = [];
    this.links = [];
    this.faults = [];
  },
};

const real = jest.requireActual('axios');

function store(id: string, source: ScanResult['source']) {
  const box = { x: 0.1, y: 0.2, w: 0.5, h: 0.4 };
  const item = {
    id: `${id}-item`,
    scanId: id,
    label: '',
    pattern: null,
    box,
    confidence: 1,
    person: 0,
    offers: [],
  };
  if (!server.scans.has(id))
    server.scans.set(id, {
      ...{ id, source, userId: 'ada', imageUri: '', imageHash: '', width: 300, height: 400, revision: 2 },
      status: 'done',
      errorCode: null,
      createdAt: new Date().toISOString(),
      items: [{ ...item, category: 'bottom', type: 'skirt', color: 'navy' }],
    });
  return { id };
}

async function adapter(config: any) {
  const refuse = (status?: number, code?: string, retryAfter?: string) => {
    const response = status && {
      status,
      data: { code, message: '' },
      headers: { 'retry-after': retryAfter },
      config,
    };
    return Promise.reject(new real.AxiosError('Failed', undefined, config, undefined, response));
  };
  const answer = (data: unknown) => ({ status: 200, data, headers: {}, config });

  switch (`${config.method} ${config.url}`) {
    case 'post /scans': {
      const [id, source] = ['id', 'source'].map((name) => config.data.get(name));
      server.uploads.push(id);
      const fault = server.faults.shift();
      if (fault === 'silence') return new Promise((_, fail) => config.signal.addEventListener('abort', fail));
      if (typeof fault === 'object') return refuse(fault.status, fault.code, fault.retryAfter);
      store(id, source);
      return fault === 'lostReply' ? refuse() : answer({ id });
    }
    case 'post /scans/from-link': {
      const { id, url } = JSON.parse(config.data);
      server.links.push(url);
      return answer(store(id, 'share'));
    }
    case 'get /scans':
      return answer({
        scans: [...server.scans.values()].map((scan) => ({ ...scan, itemCount: 1 })),
        cursor: null,
      });
    case 'get /profile':
      return answer({ updatedAt: new Date(0).toISOString(), styleTags: [] });
    default: {
      const scan = config.method === 'get' && server.scans.get(config.url.replace('/scans/', ''));
      return scan ? answer(scan) : refuse(404, 'not_found');
    }
  }
}

export const axios = { ...real, create: (defaults: object) => real.create({ ...defaults, adapter }) };
