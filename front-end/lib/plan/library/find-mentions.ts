import { BEREAVEMENT_TERMS, TOPIC_TERMS, type Topic } from '@/content/topics';
import { normalizeSearchText } from '@/db/search-text';

export interface Mention {
  topic: Topic;
  kind: 'feeling' | 'subject';
  /** The words with which a reason refers to the mention. */
  label: string;
}

/** Phrases that start with a feeling and do not describe one. */
const FEELING_IDIOMS = 'tired of|happy to|happy birthday|calm down|settled (?:in|on)|wired up';

function compileWholeWords(source: string): RegExp {
  return new RegExp(`\\b(?:${source})\\b`);
}

function compileMatchers(topic: Topic): { mention: Mention; pattern: RegExp }[] {
  const { feelings = [], subjects = {} } = TOPIC_TERMS[topic];
  return [
    ...feelings.map((label) => ({
      mention: { topic, kind: 'feeling' as const, label },
      pattern: compileWholeWords(`(?!${FEELING_IDIOMS})${label}`),
    })),
    ...Object.entries(subjects).map(([label, source]) => ({
      mention: { topic, kind: 'subject' as const, label },
      pattern: compileWholeWords(source),
    })),
  ];
}

const MATCHERS = (Object.keys(TOPIC_TERMS) as Topic[]).flatMap(compileMatchers);
const RELATIONSHIP_TOPICS: Topic[] = ['family', 'friends', 'partner', 'children'];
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
  return MATCHERS.filter(({ mention, pattern }) => {
    const matchIndex = clause.search(pattern);
    if (matchIndex === -1) return false;
    const prefix = clause.slice(0, matchIndex);
    return mention.kind === 'feeling'
      ? isCurrentFeeling(prefix, clause)
      : !NEGATED_SUBJECT_PREFIX.test(prefix);
  }).map(({ mention }) => mention);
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
