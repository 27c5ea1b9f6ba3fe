/** A fault in a feed or a command, worded for the operator. */
export class ShopError extends Error {}

export const cutOff = (detail: string): ShopError => new ShopError(`The feed is cut off: ${detail}.`);
