/** Everyday English verbs, each followed by its forms that no ending explains. */
const VERBS = `
  become became, begin began begun, bend bent, bite bit bitten, blow blew blown,
  break broke broken, bring brought, build built, buy bought, catch caught, choose chose chosen,
  come came, dig dug, do did done does, draw drew drawn, drink drank drunk, drive drove driven,
  eat ate eaten, fall fell fallen, feed fed, feel felt, fight fought, find found, fly flew flown,
  forget forgot forgotten, forgive forgave forgiven, freeze froze frozen, get got gotten,
  give gave given, go went gone goes, grow grew grown, hang hung, have had has, hear heard,
  hide hid hidden, hold held, keep kept, know knew known, lead led, learn learnt, leave left,
  lend lent, lose lost, make made, mean meant, meet met, pay paid, ride rode ridden,
  ring rang rung, rise rose risen, run ran, say said, see saw seen, sell sold, send sent,
  shake shook shaken, shine shone, shoot shot, show shown, sing sang sung, sink sank sunk, sit sat,
  sleep slept, speak spoke spoken, spend spent, stand stood, steal stole stolen, sweep swept,
  swim swam swum, take took taken, teach taught, tear tore torn, tell told, think thought,
  throw threw thrown, understand understood, wake woke woken, wear wore worn, win won,
  write wrote written`;

/** From "went" to "go". */
export const VERB_BY_IRREGULAR_FORM = new Map(
  VERBS.split(',').flatMap((line) => {
    const [verb, ...forms] = line.trim().split(' ');
    return forms.map((form) => /** @type {[string, string]} */ ([form, verb]));
  }),
);
