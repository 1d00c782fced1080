/**
 * Words that shape a sentence, shared by both kinds of note.
 *
 * In every vocabulary file, entries are separated by commas and written in lower case without
 * apostrophes or hyphens. `a|b` is either word, `leak(s/y)` adds optional endings, and `word?`
 * may be left out. The longest entry that fits wins.
 */
export const GRAMMAR = {
  /** Skipped while reading. */
  FILLER: `the, a, an, my, our, his, her, their, your, i, ive, im, id, we, weve, he, she, they, you,
    is, are, be, been, being, has, have, both, all, also, just, only, some, any, every, each, very,
    really, quite, pretty, fully, completely, properly, totally, already, actually, even, ever,
    yet, of, that, thats, this, these, those, there, theres, here, w, w /, with, um, uh, about,
    bother(ed), manage, able, get around|round to, got around|round to, chance to, time to,
    definitely, honestly, first, carefully, right, deliberately, again, too, so far, as well,
    kind|sort of, kinda, little, old, big, own, same, entire, whole, as|per usual, approx .?,
    v, since last year|time|visit|spring|fall|autumn|winter|summer|week|month|flush,
    as|like|unlike|than|from last year|time|visit|spring|fall|autumn|winter|summer|flush,
    last night, as always, like always, just in case, to be safe, no wait, n / a, ", ', #, @,
    could|can see|hear|feel|read|tell`,
  WAS: `was, were, had, had been, was|were then`,
  STOP: '., !, ;, period, full stop',
  QUESTION: '?',
  COMMA: 'comma, /, -, —, –, •, *, (, ), :',
  AND: 'and, &, +, plus, n',
  THEN: 'then, afterwards, afterward, after that, eventually, finally',
  OR: 'or, nor',
  BUT: 'but, though, tho, although, however, except, whereas, apart from, other than, otherwise',
  SO: `so, because, bc, cos, cuz, since, as, while, whilst, when, after, before, once, where,
    which, due to`,
  NO: `no, zero, 0, nil, without, w / o, neither, none, nothing, n /, free of|from, not a|one,
    no sign(s)|trace|evidence|hint of?, no more, no longer, hardly any, barely any`,
  NOT: `not, never, didnt, did not, havent, hasnt, hadnt, isnt, arent, wasnt, werent, aint, dont,
    forgot(ten) to?, forget to, skipped, skipping, neglected to, omitted, no need to, no time to,
    didnt need|have|want|get to, did not need|have|want|get to, chose|decided|opted not to,
    nobody, no one, far from, anything but, instead of, rather than, nowhere near`,
  CANT: `cant, cannot, can not, couldnt, could not, unable to?, wasnt|werent|not able to,
    no way to, impossible to`,
  WONT: `wont, will not, wouldnt, would not, doesnt, does not, failed|fails|failing to,
    refuses|refused to`,
  TO_DO: `need(s) to, needs, need, wants, gotta, got to, have|has to, yet to, still to, left to,
    must, will, ill, shall, going to, gonna, about to, plan(s/ning) to|on, remember to,
    dont forget to?, do not forget to?, to be, intend to, waiting to, ready to, hope to, due to be`,
  TO_DO_LIST: `todo, to do, still to do, left to do, next step(s), next :, plan for|is, plan :,
    reminder, remaining, outstanding :, note to self, checklist for, pending :,
    for monday|tuesday|wednesday|thursday|friday|saturday|sunday|tomorrow|later :, tomorrow :,
    later :`,
  STILL_TO_DO: `outstanding, pending, tbd, tomorrow, tmrw, tmr, tmw, tomoz, next week|wk|weekend,
    is next, comes next, still needed|required, postponed, deferred, can wait, will have to wait`,
  IF: 'if, unless, whether, in case, incase',
  UNSURE: `not sure, unsure, dunno, no idea, dont know, do not know, cant|dont remember|recall,
    maybe, perhaps, possibly, possible, might, may, could, probably, prob, think, thinks, thought,
    suspect(ed), assume(d), worried, worry, afraid, scared, feared, fear, nervous, expect(ed/ing),
    braced, hoping, hoped, hope, hopefully, ask, asked, told to, supposed to, meant to, should,
    shouldve, would, usually, normally, always, tends to, prone to, risk, wonder(ed/ing),
    was so? sure, unclear, next time|year|visit|spring|fall|autumn|flush, in future, warned,
    watch|watching|look out? for, keep an eye, make sure, be sure, can, apparently, claims,
    claimed, swore, swears, video|manual|label|sticker|instructions says|said|say, prevent, avoid,
    never know, doubt, dreading, in two minds, told the? tenant|resident|owner|him|her|them to,
    not clear on|whether|if|to|about`,
  PAST: `last time|year|years|yr|visit|spring|fall|autumn|winter|summer|flush|season|month|service,
    last jan|january|feb|february|march|april|may|june|july|august|september|october|november|december,
    previous(ly), prior visit|flush|owner, ago, used to, back in|then, in the past, originally,
    in the? spring|fall|autumn|winter|summer, springs, history, old log|notes|record(s),
    in jan|january|feb|february|march|apr|april|may|june|july|aug|august|sept|september,
    in oct|october|nov|november|dec|december`,
  NOW: `now, today, todays, this time|year|years|morning|visit|round|afternoon|evening, tonight,
    currently, ever since, since then`,
  STILL: 'still, stil, keeps, continues to?, remains, remained',
  IT: 'it, its, them, itself',
  /** Common words of other languages that are not also English. */
  FOREIGN: `el, la, los, las, del, una, y, que, con, sin, por, muy, pero, esta, agua, llave, salio,
    le, les, des, du, et, une, est, pas, sans, avec, eau, leau, jai, dans, au, sur, tres, beaucoup,
    peu, de, der, das, und, ist, nicht, mit, ohne, kein(e), wasser, ein(e), aus, viel, im eimer,
    schlauch, ventil, klar, trub, het, een, niet, geen, veel, uit, dicht, kraan, helder, il, di,
    che, molto, senza, acqua, lacqua, della, nao, sem, muito, muita, foi, bem, nie, jest, woda, bez,
    zawor, och, inte, ikke, og, vatten, vand, vann, valvula, valvola, manguera, mangueira, tuyau,
    robinet, vanne, fuit, fuite, ferme(e), cerrado, cerrada, apagado, ang, ng, khong, nuoc`,
} as const;

/** Verbs in the form that a to-do uses ("attach hose"), where a record would say "attached". */
export const BARE_VERBS = `attach, connect, hook, route, check, inspect, test, examine, verify, look,
  close, turn, switch, flip, kill, isolate, unplug, lay, cover, protect, place, screw, thread, fit,
  replace, fix, repair, swap, change, tighten, renew, unclog, drop, take, feed, throw, exercise`;

/** Verbs that read the same either way. */
export const TIMELESS_VERBS = 'shut, cut, put, run, set, spread, get';
