/** The keys of an English namespace with any text, so that a missing or extra key is a type error. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};
