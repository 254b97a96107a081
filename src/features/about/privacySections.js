import { Platform } from 'react-native';

const WATCH_TEXT =
  'The watch app gets names, usual doses, last dose times and badges over the local link, and never notes.';

const IOS_TOPICS = [
  {
    icon: 'microphone',
    title: 'Siri and dictation',
    text: 'They handle what you say and the app’s answers, and may send them to Apple. Unless app lock is on, Siri is also given your medication names, and your phone’s search can show them.',
  },
  { icon: 'clock', title: 'Apple Watch', text: WATCH_TEXT },
  {
    icon: 'heart',
    title: 'Tips',
    text: 'The App Store supplies the prices and takes the payment. It gets none of your records.',
  },
];

const ANDROID_TOPICS = [
  {
    icon: 'microphone',
    title: 'Voice',
    text: 'Your assistant or your keyboard’s dictation handles what you say, and may send it to its maker.',
  },
  { icon: 'clock', title: 'Wear OS', text: `${WATCH_TEXT} Google may relay a message, encrypted, if that link drops.` },
];

/** The privacy page. docs/privacy.md states the same facts in more detail, so change both together. */
export const PRIVACY_SECTIONS = [
  {
    title: 'On this phone',
    topics: [
      {
        icon: 'mobile-alt',
        title: 'Your records',
        text: 'Medications, doses, notes and automatic backups are kept on this phone, and left out of its cloud backup. If you lose the phone or delete the app, only an export brings them back.',
      },
      {
        icon: 'bell',
        title: 'Notifications',
        text: 'Your phone creates them, with no push service. They hide medication names unless you choose to show them.',
      },
      {
        icon: 'trash',
        title: 'Erasing',
        text: 'Erase all data, in Settings, removes your records, backups and notifications. It can’t remove copies that you’ve shared.',
      },
    ],
  },
  {
    title: 'What can leave it',
    topics: [
      {
        icon: 'search',
        title: 'Drug search',
        text: 'This is the only request that the app itself makes. The U.S. National Library of Medicine receives the name you search for and your internet address. To avoid that, choose “Enter manually” before you type.',
      },
      {
        icon: 'share-square',
        title: 'Files you share',
        text: 'Exports, backups, reports and logs go only where you send them. They aren’t encrypted, so anyone with the file can read it. Logs hold no medication names or notes.',
      },
      ...(Platform.OS === 'android' ? ANDROID_TOPICS : IOS_TOPICS),
    ],
  },
];
