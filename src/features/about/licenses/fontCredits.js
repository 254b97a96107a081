/** The copyright notice of each bundled font. All are under the SIL Open Font License 1.1. */
export const FONT_CREDITS = [
  { name: 'Inter', copyright: 'Copyright 2020 The Inter Project Authors (https://github.com/rsms/inter)' },
  {
    name: 'Atkinson Hyperlegible Next',
    copyright:
      'Copyright 2020-2024 The Atkinson Hyperlegible Next Project Authors (https://github.com/googlefonts/atkinson-hyperlegible-next)',
  },
  {
    name: 'Lexend',
    copyright:
      'Copyright 2018 The Lexend Project Authors (https://github.com/googlefonts/lexend), with Reserved Font Name “RevReading Lexend”.',
  },
  { name: 'OpenDyslexic', copyright: '2012 by Abelardo Gonzalez. Copying is an act of love. Please copy.' },
  { name: 'Font Awesome 5 Free icons', copyright: 'Copyright (c) Font Awesome (https://fontawesome.com)' },
];
