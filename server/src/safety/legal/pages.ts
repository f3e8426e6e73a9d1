import { ADULT_AGE, DAY_MS, SAFETY, TERMS_VERSION } from '@lvm/core';

/** A paragraph, or a list. All of it is plain text. */
export type Passage = string | string[];

export interface LegalPage {
  title: string;
  sections: Record<string, Passage[]>;
}

export interface Operator {
  name: string;
  contact: string;
}

const REPORTABLE_DAYS = SAFETY.reportableMs / DAY_MS;
const PURGE_DAYS = SAFETY.purgeWithinMs / DAY_MS;

const terms = ({ name, contact }: Operator): LegalPage => ({
  title: 'Terms of use',
  sections: {
    'Who runs this service': [
      `Live Video Meeting on this server is run by ${name}, called "we" below. You can reach us at ${contact}. This is version ${TERMS_VERSION} of the terms. When they change, the app asks you to agree again before your next clip or Party Time.`,
    ],
    'Who may join': [
      `You must be ${ADULT_AGE} or older and give your true date of birth. Your account is for you alone.`,
    ],
    'What is not allowed': [
      'There is no tolerance for abusive members or objectionable content. In clips, names, messages and live rooms, you may not:',
      [
        'harass, threaten or demean anyone',
        'show nudity or sexual acts',
        `show or involve anyone under ${ADULT_AGE}`,
        'advertise, send spam, defraud, or pose as someone else',
        'record or pass on what others show you without their consent',
        'break the law',
      ],
    ],
    'Your clips and messages': [
      'They stay yours. You let us store and convert them, screen them, and show them to other members as the app describes, for as long as we keep them.',
    ],
    'Reports and suspension': [
      `You can block or report anyone you meet. Clips are screened before others see them, and ${SAFETY.reportsToHide} open reports hide your clips until a moderator has looked. A moderator may remove content, and suspend an account for a day, a week or for good. To contest a decision, contact ${contact}.`,
    ],
    Plus: [
      'Where Plus is on sale, your app store bills it and renews it each period until you cancel there. Cancelling keeps Plus to the end of the period. Deleting your account does not cancel it.',
    ],
    Leaving: [
      'You can delete your account in Settings. We do not check who members are, and cannot promise that the service is always available.',
    ],
  },
});

const privacy = ({ name, contact }: Operator): LegalPage => ({
  title: 'Privacy',
  sections: {
    'Who holds your data': [
      `This server is run by ${name}. For a copy of your data, a correction or a complaint, contact ${contact}.`,
    ],
    'What we store': [
      [
        'your email address or phone number, to sign you in',
        'your date of birth and time zone, for your age, daily limits and Party Time',
        'your name, and your gender and interest if you give them',
        'your clips, without their location or other metadata',
        'which clips you were shown, and your Likes, Sparks, messages, Knock Knocks and Teams',
        'which rooms you were in, and when',
        'your blocks and reports, and moderators’ decisions about you',
        'your Plus subscription, but no payment details',
        'your notification choices, and a push token if your device gives one',
      ],
      'Your network address is counted for a short time, to limit sign-in attempts.',
    ],
    'What other members see': [
      'Your name, age, gender, interest and Lounge clip, and your partner while you are in a Team. The list of Party Time rooms names you while you are in one. No member sees your date of birth, contact or time zone. The app keeps clips that it has fetched for up to 24 hours.',
      'Someone you Like learns of it only by Liking you back. Your partner sees the Likes, Sparks and Knock Knocks that you make as a Team.',
    ],
    'Live video and messages': [
      'Live video and sound pass through our server and are not recorded. Messages are stored on our server. Neither is end-to-end encrypted.',
    ],
    'Screening and reports': [
      'Software on our server scores each clip, and a doubtful one waits for a moderator. It also scores reports, only to put them in order.',
      'A report shows moderators what was reported: the clip, the last messages of the chat, or who was in the room and a still picture that the reporter supplied. That evidence is kept until the report is closed. The reported member is not told who reported them.',
    ],
    'Who else receives data': [
      'The providers that host this server and deliver sign-in codes and notifications handle data for us. We sell no data and show no advertising.',
      'If the phone app was built with crash reports on, a crash sends Bugsnag the kind of error, the place in the code, and the app’s and phone’s model and version. It carries no name, contact, message or clip.',
    ],
    'Deleting your account': [
      'Settings has Delete account. At once, your Sparks, Team, rooms and sessions end, your clips stop being shown, and your contact is erased.',
      `Everything else is erased after ${REPORTABLE_DAYS} days, during which people you met can still report you. An open report that involves you delays this until it is closed, but never beyond ${PURGE_DAYS} days. The server then holds nothing of yours; backups of it last as long as we keep them.`,
      `While your account is suspended, ask for deletion at ${contact}.`,
    ],
  },
});

const childSafety = ({ name, contact }: Operator): LegalPage => ({
  title: 'Child safety',
  sections: {
    'Adults only': [
      `Live Video Meeting is for people aged ${ADULT_AGE} and over. Sign-up asks for a date of birth and turns away anyone younger, storing nothing about them. We do not check identity documents.`,
    ],
    'What we forbid': [
      'Child sexual abuse and exploitation in any form: showing, seeking or describing it, sexualising a minor, grooming, and sextortion. No one under age may appear in a clip or a room.',
    ],
    'How to tell us': [
      `Tap Report in the Lounge, a chat or a room, and choose the reason about a minor. Anyone you met in the last ${REPORTABLE_DAYS} days can also be reported from Settings. With or without an account, you can contact ${name} at ${contact}.`,
      'If a child is in danger now, call your local emergency number first.',
    ],
    'What happens then': [
      [
        'The member is blocked for you at once, and the evidence is kept for a moderator.',
        'Reports about minors come before all others in the moderators’ queue.',
        'A moderator can remove the content and suspend the account for good.',
        'We pass cases to the authorities where the law requires it.',
      ],
    ],
  },
});

export const LEGAL_PAGES = { terms, privacy, 'child-safety': childSafety };
