import { z } from 'zod';
import { Profile } from './accounts';
import { LanguageTag } from './languages';
import { Offer } from './offers';
import { Whereabouts } from './outfits';
import { CalendarDate, Id, IdParams, Instant, OWNER, text } from './primitives';
import { Stylebook, Weather } from './records';
import { route } from './route';
import { Category, Season } from './vocabulary';

export const CHAT_LIMITS = { textLength: 2000, bytes: 8 * 2 ** 20, imageDays: 30 } as const;

export const ChatThread = z.object({ id: Id, title: z.string(), updatedAt: Instant });
export type ChatThread = z.infer<typeof ChatThread>;

/** Something to buy that a reply points to. */
export const Find = z.object({ category: Category, offer: Offer });
export type Find = z.infer<typeof Find>;

export const ChatMessage = z.object({
  id: Id,
  threadId: Id,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** A path on our server; null once the image has expired. */
  imageUri: z.string().nullable(),
  stylebookId: Id.nullable(),
  finds: z.array(Find),
  status: z.enum(['sending', 'sent', 'failed']),
  createdAt: Instant,
});
export type ChatMessage = z.infer<typeof ChatMessage>;

const ProfileFields = z
  .object({
    ...Profile.omit({ updatedAt: true }).shape,
    styleTags: Profile.shape.styleTags.unwrap(),
    dislikedColors: Profile.shape.dislikedColors.unwrap(),
    language: LanguageTag.nullish(),
  })
  .partial();

export const ChatQuestion = Whereabouts.extend({
  ...ProfileFields.shape,
  /** Repeating an id gives the first reply again. */
  id: Id.optional(),
  text: text(CHAT_LIMITS.textLength).default(''),
  imageId: Id.nullish(),
  image: z
    .string()
    .nullish()
    .describe('A photo of up to 6 MB, in base64 or as a data URL, in place of `imageId`'),
  /** Today, where the user is. */
  date: CalendarDate.optional(),
  /** Both stand in only where the server knows no better. */
  season: Season.nullish(),
  weather: Weather.nullish(),
  profile: ProfileFields.nullish(),
}).refine(({ text, imageId, image }) => text.trim() || imageId || image, 'Send a text, an image or both');
export type ChatQuestion = z.infer<typeof ChatQuestion>;

/** What overrides the stored profile: its fields beside the text, or under `profile`. A `city` there is only the question's place. */
export const profileOf = (question: ChatQuestion): z.infer<typeof ProfileFields> => ({
  ...ProfileFields.omit({ city: true }).parse(question),
  ...question.profile,
});

export const ChatReply = ChatMessage.extend({ stylebook: Stylebook.extend(OWNER).optional() });
export type ChatReply = z.infer<typeof ChatReply>;

export const sendChatMessage = route({
  method: 'POST',
  path: '/chat/threads/:id/messages',
  summary: 'Ask the stylist; makes the thread if it is new',
  params: IdParams,
  body: ChatQuestion,
  response: ChatReply,
});

export const listChatMessages = route({
  method: 'GET',
  path: '/chat/threads/:id/messages',
  summary: "A thread's latest 100 messages, oldest first",
  params: IdParams,
  response: z.object({ messages: z.array(ChatMessage) }),
});

export const listChatThreads = route({
  method: 'GET',
  path: '/chat/threads',
  summary: 'The latest 500 threads, newest first',
  response: z.object({ threads: z.array(ChatThread.extend(OWNER)) }),
});

export const deleteChatThread = route({
  method: 'DELETE',
  path: '/chat/threads/:id',
  summary: 'Delete a thread and its images; its stylebooks stay',
  params: IdParams,
});

export const addChatImage = route({
  method: 'POST',
  path: '/chat/images',
  summary: "Upload and scan a photo, to be named as a message's `imageId`; kept for 30 days",
  upload: z.object({ id: Id.optional() }),
  response: z.object({ id: Id }),
});

export const getChatImage = route({
  method: 'GET',
  path: '/chat/images/:id',
  summary: 'A photo that was sent in a chat',
  params: IdParams,
  response: 'picture',
});
