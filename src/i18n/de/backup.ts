import type { backup as source } from '../en/backup';
import type { Translation } from '../types';

export const backup: Translation<typeof source> = {
  title: 'Export und Import',
  export: {
    last: 'Letzter Export: {{date}}',
    never: 'Noch kein Export',
    failedTitle: 'Export fehlgeschlagen',
    failedMessage:
      'Dein Tagebuch ist unverändert. Prüfe den freien Speicher und versuche es erneut.',
  },
};
