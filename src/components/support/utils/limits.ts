export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
