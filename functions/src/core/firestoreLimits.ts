/** A Firestore document holds at most 1 MiB. Changing this makes stored media unreadable. */
export const CHUNK_BYTE_COUNT = 900_000;
