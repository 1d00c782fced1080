/** Whole notes that stand in for a detail without giving it. Punctuation and spaces are ignored. */
export const PLACEHOLDERS = `tbd, tba, tbc, todo, na, nk, unknown, unk, idk, dunno, dont know, not sure,
  unsure, no idea, later, pending, fill in, fill in later, add later, to be determined, to be confirmed,
  to be decided, placeholder, blank, empty, x, xx, xxx, xxxx, asdf, test, not known, not applicable`;
