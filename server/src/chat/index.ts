import { randomUUID } from 'node:crypto';
import {
  addChatImage,
  CHAT_LIMITS,
  deleteChatThread,
  getChatImage,
  listChatMessages,
  listChatThreads,
  sendChatMessage,
} from '@outfit/contract';
import type { Feature } from '../feature';
import { defineJob } from '../jobs';
import type { Platform } from '../platform';
import { readSettings } from '../settings';
import { type Forecaster, loadCities } from '../weather';
import { connectLanguageModel, LanguageModelSettings } from './language-model';
import { addPhoto, readPhoto, removeExpiredPhotos, removePhotos } from './photos';
import { loadLexicons } from './reading/lexicon';
import { openSentenceModel } from './reading/sentences';
import { reply } from './stylist';
import { listExchanges, listThreads, messagesOf, removeThread, requireExchanges } from './threads';

export { readOccasion } from './reading';

// Hourly, since a missed run is not made up for and a home server may be off every night.
const expireChatImages = defineJob('expire-chat-images', { everyMinutes: 60 });
const ALL = Number.MAX_SAFE_INTEGER;

export function chatFeature(platform: Platform, { forecaster }: { forecaster: Forecaster }): Feature {
  const { db, env, log } = platform;
  const languageModel = connectLanguageModel(readSettings(LanguageModelSettings, env), (err) =>
    log.warn({ err }, 'LLM_URL gave no answer'),
  );
  const sentences = openSentenceModel({
    modelsDir: env.MODELS_DIR || undefined,
    onProgress: platform.print,
    onError: (err) => log.warn({ err }, 'The sentence model failed, so the stylist goes by cue words alone'),
  });
  const stylist = { platform, forecaster, sentences, languageModel };
  let serving = false;

  return {
    notSetUp: languageModel
      ? []
      : ['LLM_URL: free talk with the stylist, who now answers outfit and shopping questions'],
    jobs: [expireChatImages.handle(() => removeExpiredPhotos(platform, new Date()))],
    close: sentences.close,

    // Scanning does not wait for any of this, and a command that only scans never loads it.
    async prepare() {
      if (!serving) return;
      void Promise.all([loadCities(), loadLexicons(), sentences.load()]).catch((err: unknown) =>
        log.error({ err }, 'The stylist could not load its data'),
      );
    },

    routes(api) {
      serving = true;
      api.route(
        sendChatMessage,
        async ({ userId, params, body: { image, ...question } }) => {
          if (image) {
            question.imageId = question.id ?? randomUUID();
            const bytes = Buffer.from(image.replace(/^data:[^,]*,/, ''), 'base64');
            await addPhoto(platform, userId, question.imageId, bytes);
          }
          return reply(stylist, { userId, threadId: params.id }, question);
        },
        { perMinute: 600, maxBytes: CHAT_LIMITS.bytes },
      );
      api.route(listChatThreads, async ({ userId }) => ({ threads: await listThreads(db, userId, 500) }));
      api.route(listChatMessages, async ({ userId, params }) => ({
        messages: (await requireExchanges(db, { userId, threadId: params.id }, 50)).flatMap(messagesOf),
      }));
      api.route(deleteChatThread, async ({ userId, params }) => {
        const key = { userId, threadId: params.id };
        const exchanges = await requireExchanges(db, key, ALL);
        await removePhotos(
          platform,
          userId,
          exchanges.flatMap(({ imageId }) => imageId ?? []),
        );
        await removeThread(db, key);
      });
      api.route(
        addChatImage,
        async ({ userId, upload: { id = randomUUID() }, image }) => {
          await addPhoto(platform, userId, id, image);
          return { id };
        },
        { perMinute: 30 },
      );
      api.route(getChatImage, async ({ userId, params }) => ({
        bytes: await readPhoto(platform, userId, params.id),
        type: 'image/jpeg' as const,
      }));
    },

    async exportAccount(userId) {
      const chats = [];
      for (const thread of await listThreads(db, userId, ALL)) {
        const exchanges = await listExchanges(db, { userId, threadId: thread.id }, ALL);
        chats.push({ ...thread, messages: exchanges.flatMap(messagesOf) });
      }
      return { chats };
    },
  };
}
