/** The privacy page. docs/privacy.md states the same facts in more detail, so change both together. */
export const PRIVACY_SECTIONS = [
  {
    title: 'On this phone',
    topics: [
      {
        icon: 'mobile-alt',
        title: 'Your records',
        text: 'Medications, doses, notes and automatic backups are kept on this phone, and left out of iCloud and Google backups. If you lose the phone or delete the app, only an export brings them back.',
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
        text: 'This is the only request that the app itself makes. The U.S. National Library of Medicine receives the name you search for and your internet address. Choose “Enter manually” to send nothing.',
      },
      {
        icon: 'share-square',
        title: 'Files you share',
        text: 'Exports, backups, reports and logs go only where you send them. They aren’t encrypted, so anyone with the file can read it. Logs hold no medication names or notes.',
      },
      {
        icon: 'microphone',
        title: 'Voice',
        text: 'Siri, your Android assistant or your keyboard’s dictation handles what you say, and may send it to its maker. On iPhone, Siri gets the app’s answers, and also your medication names unless app lock is on.',
      },
      {
        icon: 'clock',
        title: 'Your watch',
        text: 'The watch app gets names, usual doses, last dose times and badges over the local link, and never notes. On Wear OS, Google may relay a message, encrypted, if that link drops.',
      },
      {
        icon: 'heart',
        title: 'Tips',
        text: 'On iPhone, the App Store supplies the prices and takes the payment. It gets none of your records.',
      },
    ],
  },
];
