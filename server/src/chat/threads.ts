import { type ChatMessage, type ChatThread, getChatImage, routePath } from '@outfit/contract';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { v5 as derivedId } from 'uuid';
import type { Db } from '../db';
import { ApiError } from '../http/api-error';
import { chatExchanges, chatImages, chatThreads } from './tables';
import type { Topic } from './topic';

export type Exchange = typeof chatExchanges.$inferSelect;

export interface ThreadKey {
  userId: string;
  threadId: string;
}

const isThread = ({ userId, threadId }: ThreadKey): SQL | undefined =>
  and(eq(chatThreads.userId, userId), eq(chatThreads.id, threadId));
const isInThread = ({ userId, threadId }: ThreadKey): SQL | undefined =>
  and(eq(chatExchanges.userId, userId), eq(chatExchanges.threadId, threadId));

/** The same for every attempt at one message. */
export const idFor = (
  what: 'reply' | 'stylebook',
  { threadId, id }: Pick<Exchange, 'threadId' | 'id'>,
): string => derivedId(`${what} ${threadId} ${id}`, derivedId.URL);

export function messagesOf(exchange: Exchange): [question: ChatMessage, reply: ChatMessage] {
  const { id, threadId, question, imageId, answer, stylebookId, finds } = exchange;
  const common = { threadId, status: 'sent', createdAt: exchange.createdAt.toISOString() } as const;
  const imageUri = imageId && routePath(getChatImage, { id: imageId });
  return [
    { ...common, id, role: 'user', text: question, imageUri, stylebookId: null, finds: [] },
    {
      ...common,
      id: idFor('reply', exchange),
      role: 'assistant',
      text: answer,
      imageUri: null,
      stylebookId,
      finds,
    },
  ];
}

export async function listThreads(
  db: Db,
  userId: string,
  limit: number,
): Promise<(ChatThread & { userId: string })[]> {
  const rows = await db
    .select({ id: chatThreads.id, title: chatThreads.title, updatedAt: chatThreads.updatedAt })
    .from(chatThreads)
    .where(eq(chatThreads.userId, userId))
    .orderBy(desc(chatThreads.updatedAt))
    .limit(limit);
  return rows.map((row) => ({ ...row, userId, updatedAt: row.updatedAt.toISOString() }));
}

/** The latest ones, oldest first, without the images that have expired. */
export async function listExchanges(db: Db, key: ThreadKey, limit: number): Promise<Exchange[]> {
  const rows = await db
    .select({ ...getTableColumns(chatExchanges), imageId: chatImages.id })
    .from(chatExchanges)
    .leftJoin(
      chatImages,
      and(eq(chatImages.userId, chatExchanges.userId), eq(chatImages.id, chatExchanges.imageId)),
    )
    .where(isInThread(key))
    .orderBy(desc(chatExchanges.createdAt))
    .limit(limit);
  return rows.reverse();
}

export async function findExchange(db: Db, key: ThreadKey, id: string): Promise<Exchange | undefined> {
  const [row] = await db
    .select()
    .from(chatExchanges)
    .where(and(isInThread(key), eq(chatExchanges.id, id)));
  return row;
}

export async function readTopic(db: Db, key: ThreadKey): Promise<Topic | undefined> {
  const [row] = await db.select({ topic: chatThreads.topic }).from(chatThreads).where(isThread(key));
  return row?.topic ?? undefined;
}

/** Returns the exchange that stands: of two attempts at one message, the first to get here. */
export function addExchange(
  db: Db,
  exchange: Exchange,
  title: string,
  topic: Topic | undefined,
): Promise<Exchange> {
  const { userId, threadId, createdAt: updatedAt } = exchange;
  return db.transaction(async (tx) => {
    await tx.insert(chatThreads).values({ userId, id: threadId, title, updatedAt }).onConflictDoNothing();
    const [added] = await tx.insert(chatExchanges).values(exchange).onConflictDoNothing().returning();
    if (added) await tx.update(chatThreads).set({ topic, updatedAt }).where(isThread(exchange));
    return added ?? (await findExchange(tx, exchange, exchange.id))!;
  });
}

/** A thread always has a message, so one with none is not the caller's. */
export async function requireExchanges(db: Db, key: ThreadKey, limit: number): Promise<Exchange[]> {
  const exchanges = await listExchanges(db, key, limit);
  if (exchanges.length === 0) throw new ApiError('not_found');
  return exchanges;
}

export async function removeThread(db: Db, key: ThreadKey): Promise<void> {
  await db.delete(chatThreads).where(isThread(key));
}
