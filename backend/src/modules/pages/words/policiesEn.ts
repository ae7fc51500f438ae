import { passage } from './passage';

export const policiesEn = {
  terms: [
    passage(
      'Who may join',
      'These terms are between you and the operator named below. You accept them by creating a profile.',
      "You must be 13 or older. If you are under 18, you need a parent's or guardian's permission. Give your real birth date, and never share a sign-in code.",
    ),
    passage(
      'What is not allowed',
      'Anything that sexualises, exploits or endangers a child.',
      'Threats, bullying, stalking, hate, or encouraging violence or self-harm.',
      "Sexual content, or sharing someone's private details or pictures without their consent.",
      'Spam, scams, harmful software, knowingly false information, or posing as someone else.',
      "Anything that belongs to someone else and that you have no right to share, or that breaks India's laws.",
    ),
    passage(
      'What you share stays yours',
      'You let us store it and show it to the people you chose, only in order to run Tapri. You are responsible for it.',
    ),
    passage(
      'If the rules are broken',
      'We may hide content, and warn, suspend or ban an account. The app tells you why, and you can appeal there. While suspended, you can still download your data or delete your account.',
    ),
    passage(
      "What we don't promise",
      'Tapri is provided as it is, and may sometimes be unavailable. It cannot call emergency services.',
      'Fares, prices, forecasts and cycle predictions are estimates. Nothing in Tapri is medical or financial advice. Tapri holds no money, and the other apps that it opens have their own terms.',
    ),
    passage(
      'Changes, leaving and the law',
      "We announce important changes in the app. You can delete your account at any time. India's laws govern these terms.",
    ),
  ],

  privacy: [
    passage(
      'Why we keep it',
      'To sign you in, deliver what you send and keep members safe. We show no ads, use no trackers and sell no data.',
    ),
    passage(
      'Who else gets it',
      'Our SMS or email provider gets your number or address, to deliver your code. Our hosting providers store data for us. Our weather source gets a rough position, without your name. People on a call with you can learn your network address.',
      'We give data to authorities when the law requires it.',
    ),
    passage(
      'Your choices',
      'In Settings you can correct your profile, download your data and delete your account. Health data can be deleted by itself, in Vitals. What you delete may stay in our backups until they are replaced.',
      'To correct your birth date or to complain, write to the grievance officer.',
    ),
  ],

  safety: [
    passage(
      'Report and block',
      'You can report a message, post, comment, member or group from its menu, and block in the same step. They are not told who reported them, and the app tells you what was decided.',
      'Only your friends can start a chat with you or see your posts.',
    ),
    passage(
      'Child-safety standards',
      'Tapri forbids child sexual abuse and exploitation (CSAE) in every form, including abuse material (CSAM), grooming, sextortion and trafficking.',
      'Choose “Child safety” when you report it, or write to the contact below. These reports go to the top of the queue. We remove the content, ban the account, keep the evidence and report it to the authorities, as the POCSO Act requires. You can also report it at cybercrime.gov.in.',
    ),
    passage(
      'Members under 18',
      'Nobody under 13 may join. An adult who is not a friend finds a member under 18 only by their exact handle, their number, an invite or a shared group. Members under 18 are shown no crypto apps.',
    ),
  ],

  help: [
    passage(
      "My code hasn't come",
      'Wait a minute, then ask for a new one. Texts are limited each day and do not reach every country. If you are new, you can join by email instead.',
    ),
    passage(
      'I lost my phone',
      'Sign in on another phone, open Settings, then Signed-in devices, and sign the lost one out.',
    ),
    passage('My birth date is wrong', 'Write to support with your handle and the right date.'),
    passage(
      'I disagree with a decision',
      'Open Settings, then Reports and decisions, and choose Appeal. If you are suspended, the app opens there.',
    ),
    passage(
      'Making a complaint',
      'Write to the grievance officer with your handle and what happened. We acknowledge a complaint within 24 hours and settle it within 7 days, or sooner where the law requires. If you disagree with the answer, you can appeal to the Grievance Appellate Committee at gac.gov.in within 30 days.',
    ),
  ],
};
