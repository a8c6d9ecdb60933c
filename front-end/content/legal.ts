import { NOT_MEDICAL_NOTICE } from './labels';

export interface LegalSection {
  title: string;
  paragraphs: string[];
}

export interface LegalDocument {
  name: string;
  title: string;
  summary: string;
  sections: LegalSection[];
}

const TERMS: LegalDocument = {
  name: 'Terms',
  title: 'The plain terms',
  summary:
    'Morrow is a daily check-in with three small tasks. Using it means that you accept these terms.',
  sections: [
    {
      title: 'Not medical',
      paragraphs: [
        NOT_MEDICAL_NOTICE,
        "Nobody watches what you write, and Morrow can't call for help. It shows a support message when it notices certain words, but it won't notice everything. If you are in danger, contact your local emergency services or a crisis line.",
      ],
    },
    {
      title: 'Only suggestions',
      paragraphs: [
        'Tasks, reflections and recaps come from a built-in library or, if you choose, an AI model. They can be wrong or not right for you, and they are not medical, financial or legal advice. Leave out anything that feels unsafe.',
      ],
    },
    {
      title: 'Your words are yours',
      paragraphs: [
        'You own what you write. Morrow stores and handles it only to give you the features that you use. You can export or delete it at any time, with or without Premium.',
        'Without an account, a lost phone or a removed app can take your journal with it. Sign in or export now and then to keep a copy.',
      ],
    },
    {
      title: 'Your account',
      paragraphs: [
        "An account is optional. Anyone who can read your email can sign in to it, and it can't be recovered if you lose that address.",
        "Don't use anyone else's account, and don't overload or misuse the service. Sign-in codes and AI requests are limited for that reason.",
      ],
    },
    {
      title: 'Premium',
      paragraphs: [
        'Premium adds weekly and monthly recaps. Everything else is free. Where Premium is available, your app store shows the price, takes the payment and handles refunds.',
        "A subscription renews, and a free trial becomes paid, unless you cancel in the store at least a day before it ends. Deleting the app, your data or your account doesn't cancel it.",
      ],
    },
    {
      title: 'What to expect',
      paragraphs: [
        'Morrow is provided as it is. Backup and AI plans need a connection and may sometimes be unavailable. The journal on your phone works without them.',
        'These terms can change with an update, and the current ones are always here. Nothing in them takes away the rights that the law gives you where you live.',
      ],
    },
  ],
};

const PRIVACY: LegalDocument = {
  name: 'Privacy',
  title: 'Where your words go',
  summary:
    'Without an account, Morrow sends nothing anywhere. It has no adverts, analytics or tracking, and your data is never sold.',
  sections: [
    {
      title: 'On this phone',
      paragraphs: [
        "Your days, recaps, drafts and settings are kept in Morrow's private storage. On an iPhone, they are part of the phone's own backup, to iCloud or a computer. On Android, they are left out of the phone's backup.",
        'Reminders are set on the phone and never show what you wrote. App lock asks the phone to check your face, fingerprint or passcode, and Morrow never sees them.',
      ],
    },
    {
      title: 'If you sign in',
      paragraphs: [
        "Your days, recaps, areas, reminder times, time zone and your choices about AI plans and health data are backed up to Morrow's server under a random account number. They are encrypted on the way, but not end to end, so whoever runs the server could read them.",
        'Your email address goes to the server and its mail service to send your code. The server then keeps only a scrambled fingerprint of it. It also keeps a fingerprint of your internet address for about an hour, to limit sign-in attempts.',
      ],
    },
    {
      title: 'If you use AI plans',
      paragraphs: [
        'Your mood, areas, tasks and answers, with any names that you type, go through the server to an AI model, along with your account number. The model never gets your email address.',
        "Morrow asks the model's provider not to store them, and the provider's own terms also apply. Turn off AI plans in Settings, and everything is made on this phone again.",
      ],
    },
    {
      title: 'Health data',
      paragraphs: [
        'If you allow it, Morrow reads sleep, steps, mindful minutes and daylight to show beside your days. It never changes, saves, exports or sends them.',
      ],
    },
    {
      title: 'Payments',
      paragraphs: [
        'Your app store handles any payment. Morrow learns only your plan and when it ends, and keeps that on this phone.',
      ],
    },
    {
      title: 'Taking it with you',
      paragraphs: [
        "Export JSON in Settings gives you your whole journal in one file. The file isn't encrypted, so keep it somewhere private.",
      ],
    },
    {
      title: 'Deleting',
      paragraphs: [
        'Your journal is kept until you delete it. Deleting a day leaves only a note of its date, so that your other phones remove it too.',
        'Delete all data removes the journal from this phone and, while you are signed in, from the server. Delete account also removes your sign-in, and leaves only the random account number. Other signed-in phones follow when they next connect.',
        "Copies in the server's backups remain until those expire, and so do copies in an iPhone's earlier backups. Files that you exported stay where you put them.",
      ],
    },
  ],
};

export const LEGAL_DOCUMENTS = { terms: TERMS, privacy: PRIVACY };
