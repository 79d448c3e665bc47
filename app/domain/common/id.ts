// Hermes has no crypto.getRandomValues, and record ids are not secrets.
import { customAlphabet } from 'nanoid/non-secure';
import { z } from 'zod';

const UUID_GROUP_LENGTHS = [8, 4, 4, 4, 12];
const createHexString = customAlphabet('0123456789abcdef');

export const idSchema = z.guid();

/** Returns a random UUID-shaped id. */
export function createId(): string {
  return UUID_GROUP_LENGTHS.map((length) => createHexString(length)).join('-');
}
