import type { TopicTerms } from './topic-terms';

export const STATE_TOPICS = {
  tiredness: {
    feelings: [
      'tired',
      'exhausted',
      'drained',
      'sleepy',
      'groggy',
      'knackered',
      'worn out',
      'weary',
      'shattered',
      'burnt out',
      'burned out',
      'sluggish',
      'wiped out',
    ],
    states: { 'short on energy': '(no|low|zero|little) energy|running on (empty|fumes)|fatigued?' },
  },
  sleep: {
    subjectKind: 'poorNight',
    subjects: {
      'poor sleep':
        'slept (so |really |very |pretty )?(badly|poorly|terribly|awfully)|(couldnt|cant|cannot|didnt|could not|did not) (really |get to |fall )?a?sleep(?! in)|(barely|hardly|havent|not) (really )?slept|not sleeping|(bad|poor|broken|no|little|not enough|not much) sleep|insomnia',
      'a rough night':
        '(rough|bad|restless|sleepless) night|(up|awake) (all|half the) night|kept waking|nightmares?',
      'a short night': 'short night|stayed up (too |so )?late',
    },
  },
  worry: {
    feelings: [
      'anxious',
      'worried',
      'nervous',
      'stressed',
      'tense',
      'uneasy',
      'on edge',
      'scared',
      'wired',
      'panicky',
      'jittery',
    ],
    states: {
      worried: 'worry(ing)?|worries|anxiety|overthinking|dread(ing)?',
      stressed: 'stress(ful|ing)?',
    },
  },
  distraction: {
    feelings: ['scattered', 'distracted', 'foggy', 'unfocused', 'frazzled', 'restless'],
    states: {
      unfocused: '(cant|cannot|hard to|need to) (focus|concentrate)|all over the place|brain fog',
    },
  },
  overload: {
    feelings: ['busy', 'overwhelmed', 'swamped', 'rushed', 'overloaded', 'stretched thin'],
    states: {
      busy: '(too much|so much|lots|loads|a lot) (to do|going on|on my plate|on today)|(packed|full|hectic) (day|schedule|week)',
    },
  },
  loneliness: {
    feelings: ['lonely', 'isolated', 'left out', 'homesick'],
    states: {
      lonely: 'loneliness|feel(ing)? (so |very )?alone|(no one|nobody) to talk to|no friends',
    },
  },
  sadness: {
    feelings: ['sad', 'tearful', 'upset', 'miserable', 'gloomy', 'numb', 'fragile', 'unhappy'],
    states: {
      'a bit flat': '(feel|feeling|bit|pretty) flat',
      'a bit down': '(feel|feeling|bit) down',
    },
  },
  irritation: {
    feelings: ['angry', 'annoyed', 'irritable', 'irritated', 'frustrated', 'grumpy', 'fed up'],
  },
  procrastination: {
    feelings: ['unmotivated'],
    states: {
      'putting things off': 'procrastinat(e|ed|ing|ion)|putting (it |this |that |things )?off',
      stuck: '(im|feel|feeling) stuck(?! in| at| with)|stuck on|cant (get started|start)',
    },
  },
  boredom: { feelings: ['bored', 'uninspired', 'in a rut'] },
  soreness: {
    feelings: ['sore', 'stiff', 'achy'],
    subjectKind: 'ailment',
    subjects: {
      'aches and pains': 'aches|aching|(back|neck|shoulder|knee)s? (pain|hurts?|ache)|backache',
    },
  },
  illness: {
    feelings: ['unwell', 'run down', 'under the weather', 'hungover'],
    states: { unwell: '(feel|feeling|im|off) (ill|sick)(?! of| and tired)' },
    subjectKind: 'ailment',
    subjects: {
      flu: 'flu',
      'a fever': 'fever',
      'a cold': '(have|got|with|caught) a cold(?! shower| drink)',
      'a headache': 'headaches?|migraines?',
    },
  },
  energy: {
    isPositive: true,
    feelings: ['rested', 'refreshed', 'energised', 'energized', 'energetic', 'motivated'],
    states: { 'full of energy': '(full|lots|plenty) of energy' },
    subjectKind: 'goodNight',
    subjects: { 'sleeping well': 'slept (so |really |very )?(well|great)' },
  },
  hope: {
    isPositive: true,
    feelings: ['hopeful', 'excited', 'optimistic', 'happy', 'grateful', 'cheerful'],
  },
  calm: { isPositive: true, feelings: ['steady', 'calm', 'relaxed', 'peaceful', 'settled'] },
} satisfies Record<string, TopicTerms>;
