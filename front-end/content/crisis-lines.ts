export interface CrisisRegion {
  /** The ISO 3166-1 alpha-2 code. */
  code: string;
  name: string;
  /** The name as it reads inside a sentence, where that differs. */
  nameInSentence?: string;
  lineName: string;
  callNumber: string;
  text?: { number: string; keyword?: string };
  emergencyNumber: string;
}

/** From public sources. The release checklist in docs/phone-builds.md has them rechecked. */
export const CRISIS_REGIONS: CrisisRegion[] = [
  {
    code: 'AU',
    name: 'Australia',
    lineName: 'Lifeline',
    callNumber: '13 11 14',
    text: { number: '0477 13 11 14' },
    emergencyNumber: '000',
  },
  {
    code: 'CA',
    name: 'Canada',
    lineName: '9-8-8 Suicide Crisis Helpline',
    callNumber: '988',
    text: { number: '988' },
    emergencyNumber: '911',
  },
  {
    code: 'FR',
    name: 'France',
    lineName: 'The national crisis line',
    callNumber: '3114',
    emergencyNumber: '112',
  },
  {
    code: 'DE',
    name: 'Germany',
    lineName: 'TelefonSeelsorge',
    callNumber: '0800 111 0 111',
    emergencyNumber: '112',
  },
  {
    code: 'IN',
    name: 'India',
    lineName: 'Tele-MANAS',
    callNumber: '14416',
    emergencyNumber: '112',
  },
  {
    code: 'IE',
    name: 'Ireland',
    lineName: 'Samaritans',
    callNumber: '116 123',
    emergencyNumber: '112',
  },
  {
    code: 'NL',
    name: 'Netherlands',
    nameInSentence: 'the Netherlands',
    lineName: '113 Zelfmoordpreventie',
    callNumber: '0800-0113',
    emergencyNumber: '112',
  },
  {
    code: 'NZ',
    name: 'New Zealand',
    lineName: 'Need to talk?',
    callNumber: '1737',
    text: { number: '1737' },
    emergencyNumber: '111',
  },
  {
    code: 'SG',
    name: 'Singapore',
    lineName: 'Samaritans of Singapore',
    callNumber: '1767',
    emergencyNumber: '995',
  },
  { code: 'ES', name: 'Spain', lineName: 'Línea 024', callNumber: '024', emergencyNumber: '112' },
  {
    code: 'GB',
    name: 'United Kingdom',
    nameInSentence: 'the United Kingdom',
    lineName: 'Samaritans',
    callNumber: '116 123',
    text: { number: '85258', keyword: 'SHOUT' },
    emergencyNumber: '999',
  },
  {
    code: 'US',
    name: 'United States',
    nameInSentence: 'the United States',
    lineName: 'Suicide & Crisis Lifeline',
    callNumber: '988',
    text: { number: '988' },
    emergencyNumber: '911',
  },
];
