export interface TopicTerms {
  /** Adjectives that a reason repeats unchanged, as in "low and tired". */
  feelings?: string[];
  /**
   * Maps the noun phrase that a reason uses to a regular expression source. The expression is
   * matched as whole words against lower-case text without accents or apostrophes.
   */
  subjects?: Record<string, string>;
  isPositive?: true;
}

const TERMS = {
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
    subjects: { tiredness: '(no|low|zero|little) energy|running on (empty|fumes)|fatigued?' },
  },
  sleep: {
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
    subjects: {
      worry: 'worry(ing)?|worries|anxiety|overthinking|dread(ing)?',
      stress: 'stress(ful|ing)?',
    },
  },
  distraction: {
    feelings: ['scattered', 'distracted', 'foggy', 'unfocused', 'frazzled', 'restless'],
    subjects: {
      focus: '(cant|cannot|hard to|need to) (focus|concentrate)|all over the place|brain fog',
    },
  },
  overload: {
    feelings: ['busy', 'overwhelmed', 'swamped', 'rushed', 'overloaded', 'stretched thin'],
    subjects: {
      'a full plate':
        '(too much|so much|lots|loads|a lot) (to do|going on|on my plate|on today)|(packed|full|hectic) (day|schedule|week)',
    },
  },
  loneliness: {
    feelings: ['lonely', 'isolated', 'left out', 'homesick'],
    subjects: {
      loneliness: 'loneliness|feel(ing)? (so |very )?alone|(no one|nobody) to talk to|no friends',
    },
  },
  sadness: {
    feelings: ['sad', 'tearful', 'upset', 'miserable', 'gloomy', 'numb', 'fragile', 'unhappy'],
    subjects: {
      'feeling flat': '(feel|feeling|bit|pretty) flat',
      'feeling down': '(feel|feeling|bit) down',
    },
  },
  irritation: {
    feelings: ['angry', 'annoyed', 'irritable', 'irritated', 'frustrated', 'grumpy', 'fed up'],
  },
  procrastination: {
    feelings: ['unmotivated'],
    subjects: {
      'a stalled job':
        'procrastinat(e|ed|ing|ion)|putting (it |this |that |things )?off|(im|feel|feeling) stuck(?! in| at| with)|stuck on|cant (get started|start)',
    },
  },
  boredom: { feelings: ['bored', 'uninspired', 'in a rut'] },
  soreness: {
    feelings: ['sore', 'stiff', 'achy'],
    subjects: {
      'the aches': 'aches|aching|(back|neck|shoulder|knee)s? (pain|hurts?|ache)|backache',
    },
  },
  illness: {
    feelings: ['unwell', 'run down', 'under the weather', 'hungover'],
    subjects: {
      'feeling ill': '(feel|feeling|im|off) (ill|sick)(?! of| and tired)|flu|fever',
      'a cold': '(have|got|with|caught) a cold(?! shower| drink)',
      'a headache': 'headaches?|migraines?',
    },
  },
  energy: {
    isPositive: true,
    feelings: ['rested', 'refreshed', 'energised', 'energized', 'energetic', 'motivated'],
    subjects: {
      'sleeping well': 'slept (so |really |very )?(well|great)',
      'having energy': '(full|lots|plenty) of energy',
    },
  },
  hope: {
    isPositive: true,
    feelings: ['hopeful', 'excited', 'optimistic', 'happy', 'grateful', 'cheerful'],
  },
  calm: { isPositive: true, feelings: ['steady', 'calm', 'relaxed', 'peaceful', 'settled'] },
  deadline: {
    subjects: {
      'the deadline': 'deadlines?',
      'the review': '(the|my|a|performance|annual) reviews?',
      'the report': '(the|my|a|that) reports?',
      'the presentation': 'presentations?',
      'the proposal': 'proposals?',
      'the project': '(big|work|client) projects?',
    },
  },
  meetings: {
    subjects: {
      meetings: 'meetings|back to back calls',
      'the meeting': '(a|the|team|big|client|staff|one) meeting|meeting (with|at)',
    },
  },
  inbox: { subjects: { email: 'e ?mails?|inbox', messages: 'messages|unanswered texts' } },
  study: {
    subjects: {
      'the exam': 'exam',
      exams: 'exams',
      'the essay': 'essays?',
      'the thesis': 'thesis|dissertation',
      studying: 'study(ing)?|revis(e|ing|ion)|coursework|assignments?',
    },
  },
  jobSearch: {
    subjects: {
      'the interview': 'interviews?',
      'the job search': 'job (hunt|search|application)(s|ing)?|my cv|cover letters?',
    },
  },
  decision: { subjects: { 'a decision': 'decisions?|decid(e|ing)|make up my mind' } },
  clutter: {
    subjects: {
      'the mess':
        '(house|flat|place|room|kitchen|desk|apartment)( is|s) (such |still )?a (mess|tip)|the mess|messy (house|flat|room|kitchen|desk)|clutter(ed)?',
      tidying: 'tidy(ing)?|declutter(ing)?',
      housework: 'housework|chores|cleaning|clean the|hoover(ing)?|vacuum(ing)?',
    },
  },
  dishes: { subjects: { 'the dishes': 'dishes|washing up' } },
  laundry: { subjects: { laundry: 'laundry|ironing|the washing(?! up| machine)' } },
  repairs: {
    subjects: {
      'a repair': 'repairs?|plumber|leak(s|ing|y)?|fix the (tap|door|sink|shelf|light|boiler)',
    },
  },
  food: {
    feelings: ['hungry'],
    subjects: {
      cooking: 'cook(ing)?|meal prep|make dinner',
      eating: '(havent|not) eaten|eat (properly|better)|skipp(ed|ing) (breakfast|lunch|meals)',
    },
  },
  errands: {
    subjects: {
      errands: 'errands?',
      'the food shop': 'groceries|grocery|(food|big|weekly) shop(ping)?|supermarket',
    },
  },
  money: {
    subjects: {
      money: '(no )?money|finances|overdra(ft|wn)|debts?|(im|so) broke|skint|payday',
      'the budget': '(my|our) budget|budgeting',
    },
  },
  bills: {
    subjects: {
      bills: 'bills',
      'the bill': '(the|a|that|gas|phone|energy|water|electricity) bill',
      'the rent': '(?<!to )rent',
      'the mortgage': 'mortgage',
    },
  },
  paperwork: {
    subjects: {
      paperwork: 'paperwork|life admin|insurance',
      tax: 'tax(es)?',
      invoices: 'invoices?',
    },
  },
  spending: {
    subjects: {
      spending:
        'overspen(t|ding)|my spending|spen(t|ding) (too|so) much(?! time)|impulse buy(s|ing)?',
      subscriptions: 'subscriptions?',
    },
  },
  saving: { subjects: { saving: 'savings|sav(e|ing) (up|for)' } },
  family: {
    subjects: {
      'your mum': 'mums?',
      'your mom': 'moms?',
      'your dad': 'dads?',
      'your mother': 'my mothers?(?! in law)',
      'your father': 'my fathers?(?! in law)',
      'your sister': 'my sisters?(?! in law)',
      'your brother': 'my brothers?(?! in law)',
      'your parents': 'my parents',
      family: 'family|grand(ma|pa|ad|mother|father|parents)|in laws?',
    },
  },
  children: {
    subjects: {
      'the kids': 'kids|children|school run',
      'your son': 'my sons?',
      'your daughter': 'my daughters?',
    },
  },
  partner: { subjects: { 'your partner': 'my (partner|wife|husband|girlfriend|boyfriend)s?' } },
  friends: { subjects: { friends: 'friends', 'a friend': 'friend' } },
  conflict: {
    subjects: {
      'an argument':
        'argu(ment|ments|ed|ing)|(a|the|our) (fight|row) with|had a (fight|row)|fell out with',
      'a hard talk': '(difficult|hard|awkward) (conversation|talk)',
    },
  },
  exercise: {
    subjects: {
      exercise: 'exercis(e|ing)|workouts?|yoga|swim(ming)?',
      'the gym': 'gym',
      'a run': '(a|my) (run|jog)(?! of)',
    },
  },
  outdoors: {
    subjects: {
      'a walk': '(a|long|my) walk',
      'getting out': '(get|go|getting|going) (outside|outdoors)|fresh air|cooped up',
    },
  },
  screens: {
    subjects: {
      scrolling: '(doom ?)?scroll(ed|ing)?|social media',
      screens: 'screen time|screens|(on|off) my phone',
    },
  },
  making: {
    subjects: {
      'making things': '(make|making|create) something|knitting|sewing|crochet|pottery|crafts?',
      'your project': '(my|side) project',
    },
  },
  writing: { subjects: { writing: '(my|some) writing|my (novel|story|blog)|poems?|poetry' } },
  drawing: {
    subjects: {
      drawing: 'drawing(?! up)|sketch(ing|book)?',
      painting: 'watercolou?rs?|(my|some) painting',
    },
  },
  music: {
    subjects: { music: 'music|singing|choir', 'the guitar': 'guitar', 'the piano': 'piano' },
  },
  freeTime: {
    isPositive: true,
    subjects: {
      'time off': '(day|time|week) off|on holiday|on vacation',
      'free time': 'free (day|time|afternoon|evening)|no plans|nothing planned',
    },
  },
} satisfies Record<string, TopicTerms>;

export type Topic = keyof typeof TERMS;
export const TOPIC_TERMS: Record<Topic, TopicTerms> = TERMS;

/** A regular expression source. A match suppresses all topics: "call your mum" could wound. */
export const BEREAVEMENT_TERMS =
  'funeral|grief|grieving|bereave(d|ment)|miscarriage|passed away|(?<!(phone|laptop|battery|car|computer|plant|nearly|almost) (just |has )?)died';
