import type { sync as source } from '../en/sync';
import type { Translation } from '../types';

export const sync: Translation<typeof source> = {
  title: 'Synchronisation',
  account: 'Compte',
  syncNow: 'Synchroniser',
  retry: 'Réessayer',
  signInAgain: 'Se reconnecter',
  lastSync: 'Dernière synchro',
  neverSynced: 'Pas encore',
  pendingChanges: 'Modifications en attente',
  exportFirst: 'Exporter d’abord',
  lastWriteWins:
    'Si vous modifiez la même entrée sur deux téléphones avant leur synchronisation, la modification la plus récente est conservée.',
  introduction: {
    title: 'Un journal, tous vos téléphones',
    message:
      'Connectez-vous pour garder une copie dans le cloud et la retrouver sur un autre téléphone.',
    note: 'La synchro est facultative.\nTout fonctionne sans elle.',
  },
  state: {
    signedOut: 'Désactivée · votre journal reste sur ce téléphone',
    off: 'Synchro désactivée',
    syncing: 'Synchro en cours',
    failed: 'Non synchronisé',
    pending: 'Synchro en attente',
    synced: 'Tout est à jour',
  },
  switch: {
    label: 'Synchroniser ce téléphone',
    on: 'La synchro est automatique.',
    off: 'Rien ne quitte ce téléphone.',
  },
  progress: {
    push: 'Envoi : {{sentCount, number}} sur {{totalCount, number}}',
    pull: 'Téléchargement : déjà {{receivedCount, number}}',
  },
  failure: {
    unreachable: 'Serveur injoignable. Vérifiez votre connexion et réessayez.',
    timeout: 'Le serveur met trop de temps à répondre. Réessayez.',
    rateLimited: 'Trop de tentatives. Réessayez dans {{duration}}.',
    server: 'Le serveur rencontre un problème. Réessayez plus tard.',
    storage: 'Enregistrement impossible sur ce téléphone. Vérifiez l’espace libre et réessayez.',
    signInRequired: 'Votre session a expiré. Votre journal est toujours sur ce téléphone.',
    rejectedChanges: 'Le serveur a refusé certaines entrées. Elles ne sont que sur ce téléphone.',
    invalidEmail: 'Impossible d’envoyer un code à cette adresse. Vérifiez son orthographe.',
    invalidCode: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
    mailUnavailable: 'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
  },
  signIn: {
    title: 'Se connecter',
    done: 'Connexion réussie. La synchro est activée.',
    email: {
      heading: 'Sans mot de passe',
      message:
        'Vous recevrez un code à six chiffres par e-mail. La première connexion crée votre compte.',
      label: 'Adresse e-mail',
      privacy:
        'Le serveur conserve votre adresse et une copie de votre journal, uniquement pour la synchro. Vous pouvez les supprimer à tout moment.',
      submit: 'Envoyer le code',
    },
    code: {
      heading: 'Consultez vos e-mails',
      message: 'Un code a été envoyé à {{email}}. Il est valable 10 minutes.',
      label: 'Code à six chiffres',
      resendIn: 'Nouveau code possible dans {{seconds}} s',
      resend: 'Envoyer un nouveau code',
      changeEmail: 'Utiliser une autre adresse',
    },
  },
  choice: {
    firstSignIn: {
      heading: 'Ce téléphone a déjà un journal',
      message_one: 'Il contient {{count, number}} entrée. Que voulez-vous en faire ?',
      message_other: 'Il contient {{count, number}} entrées. Que voulez-vous en faire ?',
    },
    otherAccount: {
      heading: 'C’est un autre compte',
      message_one:
        'Ce téléphone contient {{count, number}} entrée d’un autre compte. Faut-il l’ajouter à {{email}} ?',
      message_other:
        'Ce téléphone contient {{count, number}} entrées d’un autre compte. Faut-il les ajouter à {{email}} ?',
    },
    merge: {
      title: 'Fusionner',
      description: 'Tout garder. Les entrées de ce téléphone rejoignent celles du cloud.',
    },
    keepCloud: {
      title: 'Garder seulement le cloud',
      description:
        'Remplacer les entrées de ce téléphone par celles du cloud. Vous pourrez d’abord comparer.',
    },
    submit: 'Continuer',
  },
  replace: {
    heading: 'Remplacer le journal de ce téléphone ?',
    message:
      'Les entrées qui ne sont que sur ce téléphone seront supprimées définitivement. Un export en garde une copie.',
    local: 'Ce téléphone',
    cloud: 'Cloud',
    emptyCloud: 'Le cloud est vide : votre journal le serait aussi.',
    confirm: 'Remplacer',
  },
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message: 'Votre journal reste sur ce téléphone, et sa copie dans le cloud.',
    pending_one:
      '{{count, number}} modification n’est pas encore dans le cloud. Elle sera envoyée à votre prochaine connexion.',
    pending_other:
      '{{count, number}} modifications ne sont pas encore dans le cloud. Elles seront envoyées à votre prochaine connexion.',
    done: 'Déconnexion effectuée',
  },
  deleteAccount: {
    label: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    message:
      'Votre compte et la copie dans le cloud seront supprimés définitivement, et la synchro s’arrêtera sur tous vos téléphones. Le journal de ce téléphone est conservé.',
    done: 'Compte supprimé',
    failed: 'Suppression du compte impossible',
  },
  deleteAll: {
    label: 'Supprimer toutes les données',
    title: 'Supprimer toutes les données ?',
    message:
      'Toutes les entrées et tous les rappels de ce téléphone seront supprimés. Cette action est définitive.',
    signedInMessage:
      'Toutes les entrées et tous les rappels de ce téléphone seront supprimés, et votre session sera fermée. La copie dans le cloud reste, et revient à la prochaine connexion.',
    pending_one: '{{count, number}} modification n’est pas encore dans le cloud et serait perdue.',
    pending_other:
      '{{count, number}} modifications ne sont pas encore dans le cloud et seraient perdues.',
    syncFirst: 'Synchroniser d’abord',
    confirm: 'Tout supprimer',
    done: 'Les données de ce téléphone ont été supprimées',
  },
};
