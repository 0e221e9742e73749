export const more = {
  profile: {
    title: 'My profile',
    create: 'Add your name and style',
    edit: 'Edit my profile',
  },
  language: {
    title: 'Language',
    system: 'System ({{language}})',
  },
  theme: {
    title: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  about: {
    title: 'About Rallybook',
    summary: 'Version, privacy and licences',
    tagline: 'Your table tennis journal',
    version: 'Version {{version}}',
  },
  privacy: {
    title: 'Your privacy',
    storage: {
      title: 'Stored on this phone',
      text: 'Rallybook works offline and without an account. Your journal is left out of iCloud and Google backups.',
    },
    tracking: {
      title: 'No tracking',
      text: 'The app has no ads, analytics or crash reporting.',
    },
    sync: {
      title: 'Sync is your choice',
      text: 'If you sign in to sync, the server stores your email address and a copy of your journal, including your notes on other players. That copy is not end-to-end encrypted. Deleting your account erases both.',
    },
    sharing: {
      title: 'You decide what to share',
      text: 'Exports and match images go only where you send them. Anyone who has an export can read it.',
    },
  },
  licenses: {
    title: 'Licences',
    summary: 'Open-source fonts and libraries',
    introduction: 'Rallybook is built on this open-source work. Thank you to its authors.',
    fonts: 'Fonts',
    libraries: 'Libraries',
  },
};
