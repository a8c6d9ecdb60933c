import type { TopicTerms } from './topic-terms';

export const ACTIVITY_TOPICS = {
  deadline: {
    subjects: {
      'the deadline': 'deadlines?',
      'the review': '(the|my|a|performance|annual) reviews?|review (today|tomorrow|at|is|on)',
      'the report': '(the|my|a|that) reports?|reports? (is |are )?(due|to)',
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
    subjectKind: 'pastime',
    feelings: ['hungry'],
    subjects: {
      cooking: 'cook(ing)?|meal prep|make dinner',
      'a proper meal':
        '(havent|not) eaten|eat (properly|better)|skipp(ed|ing) (breakfast|lunch|meals)',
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
      money: '(no )?money|finances|overdra(ft|wn)|debts?|(im|so) broke|skint',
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
  saving: {
    subjectKind: 'pastime',
    subjects: { saving: 'savings|sav(e|ing) (up|for)' },
  },
  family: {
    subjectKind: 'person',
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
    subjectKind: 'dependent',
    subjects: {
      'the kids': 'kids|children|school run',
      'your son': 'my sons?',
      'your daughter': 'my daughters?',
    },
  },
  partner: {
    subjectKind: 'person',
    subjects: { 'your partner': 'my (partner|wife|husband|girlfriend|boyfriend)s?' },
  },
  friends: {
    subjectKind: 'person',
    subjects: { friends: 'friends', 'a friend': 'friend' },
  },
  conflict: {
    subjects: {
      'an argument':
        'argu(ment|ments|ed|ing)|(a|the|our) (fight|row) with|had a (fight|row)|fell out with',
      'a hard talk': '(difficult|hard|awkward) (conversation|talk)',
    },
  },
  exercise: {
    subjectKind: 'pastime',
    subjects: {
      exercise: 'exercis(e|ing)|workouts?|yoga|swim(ming)?',
      'the gym': 'gym',
      'a run': '(a|my) (run|jog)(?! of)',
    },
  },
  outdoors: {
    subjectKind: 'pastime',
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
    subjectKind: 'pastime',
    subjects: {
      'making things': '(make|making|create) something|knitting|sewing|crochet|pottery|crafts?',
      'your project': '(my|side) project',
    },
  },
  writing: {
    subjectKind: 'pastime',
    subjects: { writing: '(my|some) writing|my (novel|story|blog)|poems?|poetry' },
  },
  drawing: {
    subjectKind: 'pastime',
    subjects: {
      drawing: 'drawing(?! up)|sketch(ing|book)?',
      painting: 'watercolou?rs?|(my|some) painting',
    },
  },
  music: {
    subjectKind: 'pastime',
    subjects: { music: 'music|singing|choir', 'the guitar': 'guitar', 'the piano': 'piano' },
  },
  freeTime: {
    subjectKind: 'pastime',
    isPositive: true,
    subjects: {
      'a break': '(day|time|week) off|on holiday|on vacation',
      'a slower pace': 'free (day|time|afternoon|evening)|no plans|nothing planned',
    },
  },
} satisfies Record<string, TopicTerms>;
