export const more = {
  profile: { title: 'My profile', create: 'Add your name and style', edit: 'Edit my profile' },
  language: { title: 'Language', system: 'System ({{language}})' },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  about: {
    title: 'About Rallybook',
    summary: 'Version, privacy and licences',
  },
};
