import { customAlphabet } from 'nanoid/non-secure';

/** Lower-case letters and digits only, so that an id is safe as a file name and in a route. */
export const newId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
