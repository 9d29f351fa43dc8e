/** The keys of an English area with any string values; a missing or extra key is a type error. */
export type Translation<Area> = {
  [Key in keyof Area]: Area[Key] extends string ? string : Translation<Area[Key]>;
};
