/** The sentence before a matched task's reason. `{topic}` is an adjective or a noun phrase. */
export const MENTION_TEMPLATES = {
  feeling: ["You said you're {topic}.", 'You wrote “{topic}”.', '{topic}, you said.'],
  subject: ['You mentioned {topic}.', 'You wrote about {topic}.', 'You spoke of {topic}.'],
};

/** For a flagged morning. The mood is reported as the user's choice, since it may not be true. */
export const QUIET_REASONS = [
  'You marked today {mood}. This is one small thing for {area}, and it can wait.',
  'For {area}, only if you want it. Nothing is owed on a day marked {mood}.',
  'You chose {mood}, and you can go as slowly as you need. This one is for {area}.',
  'A day marked {mood} can be a quiet one. A moment for {area} is plenty.',
  'Something small for {area}, with no hurry. You said {mood}, and any pace is fine.',
  'You chose {mood} today. Try this for {area}, or leave it for now.',
  'Part of this is enough for {area}, on a day marked {mood} or any other.',
];
