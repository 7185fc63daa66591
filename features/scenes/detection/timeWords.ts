import { closest, distance } from 'fastest-levenshtein';

import { wordSet } from './wording';

/** Words that say what the light is: English, then Spanish, French, German, Italian, Portuguese, Dutch. */
const DAYLIGHT = wordSet(`
  DAY NIGHT NITE MORNING MORN AFTERNOON EVENING DAWN DUSK NOON MIDDAY MIDNIGHT SUNRISE SUNSET SUNUP
  SUNDOWN TWILIGHT DAYBREAK NIGHTFALL DAYTIME NIGHTTIME DAYLIGHT PREDAWN OVERNIGHT MIDMORNING
  MIDAFTERNOON GLOAMING TONIGHT
  DIA NOCHE TARDE MANANA MADRUGADA AMANECER ATARDECER ANOCHECER OCASO ALBA MEDIODIA MEDIANOCHE
  JOUR JOURNEE NUIT MATIN MATINEE SOIR SOIREE AUBE CREPUSCULE MIDI MINUIT
  TAG NACHT MORGEN ABEND MITTAG NACHMITTAG VORMITTAG DAMMERUNG
  GIORNO NOTTE MATTINA MATTINO SERA POMERIGGIO TRAMONTO
  NOITE MANHA AMANHECER ENTARDECER ANOITECER DAG AVOND OCHTEND MIDDAG`);

/** Words that place a scene against the one before it. */
const RELATIVE = wordSet(`
  CONTINUOUS CONTINUOUSLY CONTINOUS CONTINUING CONTINUED CONTINUATION CONT CONT'D CONTD LATER
  EARLIER SAME SIMULTANEOUS SIMULTANEOUSLY MEANWHILE CONCURRENT AFTERWARD AFTERWARDS THEREAFTER
  CONTINUO CONTINUACION DESPUES LUEGO TARD SPATER DOPO DEPOIS`);

/** Words that end a time ("MAGIC HOUR") but are too common to be one without a separator. */
const PERIODS = wordSet(`
  HOUR HOURS TIME MOMENT MOMENTS EVE AGO AFTER BEFORE FOLLOWING NOW LATE EARLY AM PM O'CLOCK
  BEDTIME LUNCHTIME DINNERTIME TEATIME TODAY YESTERDAY TOMORROW NEXT SOON`);

const TIME_PHRASES = /^(DARK|DARKNESS|(ALMOST|NEAR|NEARLY|AFTER|STILL) DARK|(FIRST|LAST) LIGHT)$/;

/** Words that may stand before a time with no separator: LATE night, A FEW MINUTES later. */
export const TIME_LEADS = wordSet(`
  EARLY LATE MID PRE NEXT THAT SAME FOLLOWING ANOTHER PRESENT A AN FEW SEVERAL COUPLE LITTLE BIT
  WHILE SHORT SHORTLY MUCH SOME SOMETIME TIME MOMENT MOMENTS SECOND SECONDS MINUTE MINUTES HOUR
  HOURS DAYS WEEK WEEKS MONTH MONTHS YEAR YEARS LATER EARLIER VERY`);

const TIME_FILLERS = wordSet(`
  THE OF TO INTO IN AT AND OR THEN STILL AGAIN JUST ABOUT ALMOST NEAR NEARLY ON ACTION BREAK
  MONDAY TUESDAY WEDNESDAY THURSDAY FRIDAY SATURDAY SUNDAY ONE TWO THREE FOUR FIVE SIX SEVEN EIGHT
  NINE TEN ELEVEN TWELVE AS`);

const CLOCK = /^(\d{1,2}[:H]\d\d(:\d\d)?([AP]M)?|\d{1,4}([AP]M|HRS))$/;
export const YEAR = /^(1[5-9]|2[0-2])\d\d('?S)?$/;

export function isDaylightWord(word: string): boolean {
  return DAYLIGHT.has(word);
}

/** A word that is a time wherever it ends a heading. */
export function isTimeWord(word: string): boolean {
  return DAYLIGHT.has(word) || RELATIVE.has(word) || CLOCK.test(word);
}

function belongsInTime(word: string): boolean {
  const isStoryDay = /^[DN]?\d+[A-Z]?$/.test(word) && !YEAR.test(word);
  return (
    isTimeWord(word) ||
    isStoryDay ||
    [PERIODS, TIME_LEADS, TIME_FILLERS].some((set) => set.has(word))
  );
}

export function isOnlyTime(words: readonly string[]): boolean {
  return words.some(isTimeWord) && words.every(belongsInTime);
}

/** Whether the words, as a whole, say when: NIGHT, DAY 3, A BIT LATER, but not NIGHT CLUB. */
export function isTime(words: readonly string[]): boolean {
  const last = words[words.length - 1] ?? '';
  if (isTimeWord(last) || PERIODS.has(last) || TIME_PHRASES.test(words.join(' '))) return true;
  return isOnlyTime(words) || (/^[DN]\d{1,2}$/.test(words[0]) && words.length === 1);
}

/** Words that name a stretch of the day, and that a script's action may use in another sense. */
export const SPELLS = wordSet(`
  WATCH SHIFT BELL BELLS TIDE PERIOD RECESS BREAKFAST BRUNCH LUNCH DINNER SUPPER MOONLIGHT MOONRISE`);

const USUAL_TIMES = [
  'DAY',
  'NIGHT',
  'MORNING',
  'AFTERNOON',
  'EVENING',
  'DAWN',
  'DUSK',
  'LATER',
  'CONTINUOUS',
  'MOMENTS LATER',
  'SAME TIME',
];

/** The usual time that this text is probably a slip or a misreading of. */
export function likelyTime(text: string): string | undefined {
  const time = closest(text, USUAL_TIMES);
  return distance(text, time) <= 0.4 * time.length ? time : undefined;
}
