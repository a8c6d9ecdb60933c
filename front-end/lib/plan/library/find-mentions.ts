import { BEREAVEMENT_TERMS, TOPIC_TERMS, type Topic } from '@/content/topics';
import type { MentionKind } from '@/content/topics/topic-terms';
import { normalizeSearchText } from '@/db/search-text';

export interface Mention {
  topic: Topic;
  kind: MentionKind;
  /** The words with which a reason refers to the mention. */
  label: string;
  /** The normalized clause that contains the mention. */
  clause: string;
}

interface Matcher {
  term: Omit<Mention, 'clause'>;
  pattern: RegExp;
  isAdjective: boolean;
}

/** Phrases that start with a feeling and do not describe one. */
const FEELING_IDIOMS = 'tired of|happy to|happy birthday|calm down|settled (?:in|on)|wired up';

function compileWholeWords(source: string): RegExp {
  return new RegExp(`\\b(?:${source})\\b`);
}

function compileMatchers(topic: Topic): Matcher[] {
  const { feelings = [], states = {}, subjects = {} } = TOPIC_TERMS[topic];
  const { subjectKind = 'concern', isPositive } = TOPIC_TERMS[topic];
  const feelingKind: MentionKind = isPositive ? 'positiveFeeling' : 'feeling';

  function compilePhrases(sources: Record<string, string>, kind: MentionKind): Matcher[] {
    return Object.entries(sources).map(([label, source]) => ({
      term: { topic, kind, label },
      pattern: compileWholeWords(source),
      isAdjective: false,
    }));
  }

  return [
    ...feelings.map((label) => ({
      term: { topic, kind: feelingKind, label },
      pattern: compileWholeWords(`(?!${FEELING_IDIOMS})${label}`),
      isAdjective: true,
    })),
    ...compilePhrases(states, feelingKind),
    ...compilePhrases(subjects, subjectKind),
  ];
}

const MATCHERS = (Object.keys(TOPIC_TERMS) as Topic[]).flatMap(compileMatchers);
const RELATIONSHIP_TOPICS: Topic[] = ['family', 'friends', 'partner', 'children'];
const PERSONAL_TOPICS: Topic[] = ['illness', 'soreness', 'sleep'];
const BEREAVEMENT = compileWholeWords(BEREAVEMENT_TERMS);
const CLAUSE_BOUNDARY =
  /[.,;:!?\n()–—]| - |\b(?:but|though|although|because|yet)\b|\b(?:and|so) (?=i\b|im\b)/;

const NEGATOR =
  '(?:no|not|never|nor|without|zero|less|hardly|barely|(?:do|does|did|is|was|are|have|has|ca|wo|ai)nt)';
// The window is short because "haven't paid the rent" still mentions the rent.
const NEGATED_SUBJECT_PREFIX = new RegExp(`\\b${NEGATOR} (?:(?:more|any|big|really|have any) )?$`);
const NEGATED_FEELING_PREFIX = new RegExp(`\\b${NEGATOR} (?:(?!and )\\w+ ){0,3}$`);
const DESIRED_OR_PAST_PREFIX =
  /\b(?:wish|want|wanna|like to|hope to|hoping to|try|trying|need to|to (?:be|feel|stay|get|keep)|stay|if|was|were|felt|used to|will be|ill be)\b/;
const THIRD_PERSON_PREFIX =
  /\b(?:hes?|shes?|they|theyre|everyones?|(?<!today |day |week |morning )(?:is|are|seems?|looks?|has been))\b/;
const OTHER_PERSON_PREFIX =
  /\b(?:has|he|she|they|kid|baby|son|daughter|mum|mom|dad|partner|wife|husband)s? (?:(?:is|was|have|got|a|the|off) )*$/;
const COMPLETED_CLAUSE =
  /\b(?:went (?:really )?(?:well|fine|ok|okay)|(?:is|are) (?:finally |all )?(?:done|over|finished|paid|sorted)$)|^(?:i )?(?:finally )?(?:finished|paid|submitted|handed in)\b/;
const PAST_TIME = /\b(?:yesterday|last (?:night|week|month|year))\b/;

function splitClauses(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/'/g, '')
    .split(CLAUSE_BOUNDARY)
    .map((clause) => clause.replace(/[^a-z0-9]+/g, ' ').trim())
    .filter((clause) => clause !== '');
}

/** Whether a feeling that follows `prefix` in `clause` is the user's own, and felt today. */
function isCurrentFeeling(prefix: string, clause: string): boolean {
  const isPast = PAST_TIME.test(clause) && !/\b(?:from|after|since|about)\b/.test(clause);
  const excludingPrefixes = [NEGATED_FEELING_PREFIX, DESIRED_OR_PAST_PREFIX, THIRD_PERSON_PREFIX];
  return !isPast && !excludingPrefixes.some((pattern) => pattern.test(prefix));
}

function findClauseMentions(clause: string): Mention[] {
  return MATCHERS.filter(({ term, pattern, isAdjective }) => {
    const matchIndex = clause.search(pattern);
    if (matchIndex === -1) return false;
    const prefix = clause.slice(0, matchIndex);
    if (isAdjective) return isCurrentFeeling(prefix, clause);
    if (term.kind === 'concern' && COMPLETED_CLAUSE.test(clause)) return false;
    if (PERSONAL_TOPICS.includes(term.topic) && OTHER_PERSON_PREFIX.test(prefix)) return false;
    return !NEGATED_SUBJECT_PREFIX.test(prefix);
  }).map(({ term }) => ({ ...term, clause }));
}

/** Returns the first mention of each topic in `text`, in clause order. */
export function findMentions(text: string): Mention[] {
  const mentions = splitClauses(text).flatMap(findClauseMentions);
  const topics = mentions.map(({ topic }) => topic);
  // After "a fight with my sister", a cheerful message to her is the wrong suggestion.
  const excludedTopics = topics.includes('conflict') ? RELATIONSHIP_TOPICS : [];
  return mentions.filter(
    ({ topic }, index) => topics.indexOf(topic) === index && !excludedTopics.includes(topic),
  );
}

export function mentionsBereavement(text: string): boolean {
  return splitClauses(text).some((clause) => BEREAVEMENT.test(clause));
}
