import type { backup as source } from '../en/backup';
import type { Translation } from '../types';

export const backup: Translation<typeof source> = {
  title: 'Export et restauration',
  export: {
    last: 'Dernier export : {{date}}',
    never: 'Aucun export pour l’instant',
    failedTitle: 'Export impossible',
    failedMessage: 'Votre journal est intact. Vérifiez l’espace libre et réessayez.',
  },
};
