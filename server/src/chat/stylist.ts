import { randomUUID } from 'node:crypto';
import {
  type ChatQuestion,
  profileOf,
  type ChatReply,
  garmentLabel,
  localDate,
  Stylebook,
  wordReason,
} from '@outfit/contract';
import { ApiError } from '../http/api-error';
import { translatorFor } from '../i18n';
import { openCloset } from '../outfits/closet';
import type { Platform } from '../platform';
import { readRecordsById, saveRecords } from '../sync';
import type { Forecaster } from '../weather';
import { answerWithFinds } from './finds-answer';
import type { LanguageModel } from './language-model';
import { answerWithLooks } from './looks-answer';
import { itemsInPhoto } from './photos';
import { readMessage } from './reading';
import type { SentenceModel } from './reading/sentences';
import {
  addExchange,
  type Exchange,
  findExchange,
  idFor,
  listExchanges,
  messagesOf,
  readTopic,
  type ThreadKey,
} from './threads';
import { nextTopic } from './topic';
import type { Answer, Turn } from './turn';

export interface Stylist {
  platform: Platform;
  forecaster: Forecaster;
  sentences: SentenceModel;
  languageModel?: LanguageModel;
}

const TITLE_LENGTH = 60;

function titleOf(text: string): string {
  const letters = [...text.trim().replace(/\s+/g, ' ')];
  const start = letters.slice(0, TITLE_LENGTH).join('');
  return letters.length > TITLE_LENGTH ? `${start.replace(/ \S{0,15}$/, '')}…` : start;
}
const EXCHANGES_REMEMBERED = 4;

async function answer(
  stylist: Stylist,
  key: ThreadKey,
  question: ChatQuestion,
): Promise<Answer & { title: string }> {
  const { platform, forecaster, sentences, languageModel } = stylist;
  const { db } = platform;
  const [closet, oldTopic] = await Promise.all([
    openCloset(db, key.userId, profileOf(question)),
    readTopic(db, key),
  ]);
  const { wearer } = closet;
  const today = question.date ?? localDate();
  const reading = await readMessage(question.text, today, wearer, sentences);
  const language = wearer.language ?? reading.language;
  const t = await translatorFor(language);
  const say: Turn['say'] = (name, values) =>
    wordReason({ key: name, values }, { t, language, units: wearer.units });
  const title = titleOf(question.text) || say('chat.photo');

  const topic = nextTopic(oldTopic, reading, question.imageId ?? undefined);
  if (!topic) {
    const history = languageModel ? await listExchanges(db, key, EXCHANGES_REMEMBERED) : [];
    const talk = await languageModel?.talk({ question: question.text, history, language });
    return { title, text: talk ?? say(reading.greets ? 'chat.greeting' : 'chat.unclear') };
  }

  const photo = topic.imageId ? await itemsInPhoto(db, key.userId, topic.imageId) : undefined;
  if (question.imageId && !photo) throw new ApiError('not_found', 'There is no image with this "imageId".');
  if (question.imageId && photo?.length === 0) return { title, text: say('chat.noClothes') };
  const pointsAtNothing =
    !photo && !topic.wishes.wantTypes?.length && !topic.occasion && !topic.date && !oldTopic;
  if (pointsAtNothing && (reading.intent === 'buy' || reading.intent === 'goesWith') && !topic.budget)
    return { title, text: say('chat.whichPiece') };

  // The last price is no yardstick for another occasion or day.
  const cheaper =
    reading.changes.includes('cheaper') &&
    topic.occasion === oldTopic?.occasion &&
    topic.date === oldTopic?.date;
  const turn: Turn = {
    db,
    forecaster,
    closet,
    question,
    today,
    language,
    say,
    topic,
    cheaper,
    photo: photo ?? [],
  };
  const built = await (topic.goal === 'buy' ? answerWithFinds(turn) : answerWithLooks(turn));
  const pieces = built.stylebook?.looks[0]!.pieces.flatMap((piece) => closet.garmentOf(piece) ?? []);
  const opening =
    pieces &&
    (await languageModel?.introduce({
      question: question.text,
      answer: built.text,
      pieces: pieces.map((garment) => `${garment.piece.note} (${garmentLabel(garment, t)})`),
      language,
    }));
  return { ...built, title, text: opening ? `${opening}\n\n${built.text}` : built.text };
}

const replyOf = (exchange: Exchange, stylebook?: Stylebook): ChatReply => ({
  ...messagesOf(exchange)[1],
  stylebook: stylebook && { ...stylebook, userId: exchange.userId },
});

/** Answers a message once: a repeated id gets the reply that was stored. */
export async function reply(stylist: Stylist, key: ThreadKey, question: ChatQuestion): Promise<ChatReply> {
  const { platform } = stylist;
  const { db } = platform;
  const id = question.id ?? randomUUID();
  const earlier = question.id && (await findExchange(db, key, id));
  if (earlier) {
    const { stylebookId } = earlier;
    const [stylebook] = stylebookId ? await readRecordsById(db, key.userId, 'stylebooks', [stylebookId]) : [];
    return replyOf(earlier, stylebook);
  }

  const answered = await answer(stylist, key, question);
  const createdAt = new Date();
  const made = Stylebook.safeParse({
    ...answered.stylebook,
    id: idFor('stylebook', { ...key, id }),
    updatedAt: createdAt.toISOString(),
  });
  const [stylebook] = made.success ? await saveRecords(platform, key.userId, 'stylebooks', [made.data]) : [];
  const exchange = {
    ...key,
    id,
    question: question.text,
    imageId: question.imageId ?? null,
    answer: answered.text,
    stylebookId: stylebook?.id ?? null,
    finds: answered.finds ?? [],
    createdAt,
  };
  return replyOf(await addExchange(db, exchange, answered.title, answered.topic), stylebook);
}
