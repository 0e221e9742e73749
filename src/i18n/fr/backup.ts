import type { backup as source } from '../en/backup';
import type { Translation } from '../types';

export const backup: Translation<typeof source> = {
  title: 'Export et restauration',
  systemBackupNote:
    'La sauvegarde du téléphone (iCloud ou Google) n’inclut pas votre journal. Pour le sauvegarder, synchronisez-le ou exportez-le.',
  export: {
    title: 'Exporter',
    last: 'Dernier export : {{date}}',
    never: 'Aucun export pour l’instant',
    description:
      'Enregistrez tout votre journal dans un fichier, pour le garder à l’abri ou changer de téléphone.',
    action: 'Exporter le journal',
    progress: 'Préparation du fichier',
    failedTitle: 'Export impossible',
    failedMessage: 'Votre journal est intact. Vérifiez l’espace libre et réessayez.',
    oversizedTitle: 'Trop gros pour être restauré',
    oversizedMessage:
      'Le fichier contiendra tout votre journal, mais Rallybook ne pourra pas le restaurer : la limite est de {{MAX_BACKUP_MEGABYTES}} Mo et {{MAX_BACKUP_RECORD_COUNT, number}} entrées.',
    oversizedAction: 'Exporter quand même',
  },
  restore: {
    title: 'Restaurer',
    subtitle: 'Rien n’est supprimé',
    description: 'Ajoutez un fichier exporté à ce journal. Vous verrez d’abord ce qui va changer.',
    emptyTitle: 'Retrouvez votre journal',
    emptyMessage:
      'Choisissez le fichier exporté depuis Rallybook. Son nom commence par « rallybook ».',
    chooseFile: 'Choisir un fichier',
    checking: 'Vérification du fichier',
    action_one: 'Restaurer {{count, number}} entrée',
    action_other: 'Restaurer {{count, number}} entrées',
    progress: 'Restauration',
    done_one: '{{count, number}} entrée restaurée',
    done_other: '{{count, number}} entrées restaurées',
    failed: 'Restauration impossible. Rien n’a été modifié. Vérifiez l’espace libre et réessayez.',
    nothingChanged: 'Votre journal n’a pas été modifié.',
  },
  preview: {
    title: 'Restaurer ce fichier ?',
    upToDateTitle: 'Rien à restaurer',
    exportedOn: 'Exporté le {{date}}',
    added_one: '{{count, number}} nouvelle entrée',
    added_other: '{{count, number}} nouvelles entrées',
    updated_one: '{{count, number}} mise à jour',
    updated_other: '{{count, number}} mises à jour',
    deleted_one: 'Récupérer {{count, number}} entrée supprimée',
    deleted_other: 'Récupérer {{count, number}} entrées supprimées',
    unchanged_one: '{{count, number}} entrée inchangée',
    unchanged_other: '{{count, number}} entrées inchangées',
    unchangedReason: 'Ce téléphone a la même version ou une plus récente.',
  },
  counts: {
    Match_one: '{{count, number}} match',
    Match_other: '{{count, number}} matchs',
    Practice_one: '{{count, number}} séance',
    Practice_other: '{{count, number}} séances',
    Player_one: '{{count, number}} joueur',
    Player_other: '{{count, number}} joueurs',
    Tournament_one: '{{count, number}} tournoi',
    Tournament_other: '{{count, number}} tournois',
    PlannedEvent_one: '{{count, number}} événement prévu',
    PlannedEvent_other: '{{count, number}} événements prévus',
    Goal_one: '{{count, number}} objectif',
    Goal_other: '{{count, number}} objectifs',
    Category_one: '{{count, number}} exercice',
    Category_other: '{{count, number}} exercices',
    OwnProfile: 'votre profil',
  },
  recordTypes: {
    Match: 'Match',
    TeamMatch: 'Rencontre',
    Practice: 'Séance',
    Player: 'Joueur',
    Tournament: 'Tournoi',
    PlannedEvent: 'Événement prévu',
    Goal: 'Objectif',
    Category: 'Exercice',
  },
  entryNumber: 'Entrée {{number}}',
  failures: {
    unreadable: {
      title: 'Fichier illisible',
      message:
        'Vérifiez qu’il s’agit d’un export Rallybook. S’il est dans le cloud, téléchargez-le d’abord sur ce téléphone.',
    },
    tooLarge: {
      title: 'Fichier trop volumineux',
      message: 'Rallybook restaure des fichiers de {{MAX_BACKUP_MEGABYTES}} Mo au maximum.',
    },
    tooManyRecords: {
      title: 'Trop d’entrées',
      message:
        'Rallybook restaure des fichiers de {{MAX_BACKUP_RECORD_COUNT, number}} entrées au maximum.',
    },
    empty: {
      title: 'Le fichier est vide',
      message: 'Il ne contient aucune entrée. Choisissez un autre export.',
    },
    foreign: {
      title: 'Ce n’est pas un export Rallybook',
      message:
        'Choisissez le fichier tel que Rallybook l’a enregistré (JSON en UTF-8). Son nom commence par « rallybook ».',
    },
    damaged: {
      title: 'Le fichier est endommagé',
      message:
        'Il est tronqué ou a été modifié. Copiez-le à nouveau sur ce téléphone, ou refaites un export.',
    },
    newer: {
      title: 'Mettez Rallybook à jour',
      message:
        'Ce fichier vient d’une version plus récente de l’app. Mettez-la à jour, puis réessayez.',
    },
    invalidEntry: {
      title: 'Une entrée du fichier est incorrecte',
    },
  },
  entryErrors: {
    missingField: 'Le champ « {{field}} » est absent.',
    invalidField: 'Le champ « {{field}} » a une valeur non valide.',
    textTooLong: 'Le champ « {{field}} » dépasse {{limit, number}} caractères.',
    aboveLimit: 'Le champ « {{field}} » dépasse sa limite de {{limit, number}}.',
    recordTooLarge:
      'Elle dépasse {{MAX_RECORD_KILOBYTES}} Ko ou {{MAX_RECORD_DEPTH}} niveaux d’imbrication.',
  },
};
