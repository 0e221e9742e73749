import type { sync as source } from '../en/sync';
import type { Translation } from '../types';

export const sync: Translation<typeof source> = {
  title: 'Synchronisierung',
  account: 'Konto',
  syncNow: 'Jetzt synchronisieren',
  retry: 'Wiederholen',
  signInAgain: 'Neu anmelden',
  lastSync: 'Zuletzt',
  neverSynced: 'Noch nie',
  pendingChanges: 'Offene Änderungen',
  exportFirst: 'Zuerst exportieren',
  lastWriteWins:
    'Bearbeitest du denselben Eintrag auf zwei Handys, bevor sie synchronisiert sind, bleibt die spätere Änderung erhalten.',
  introduction: {
    title: 'Ein Tagebuch für alle Handys',
    message:
      'Melde dich an, um eine Kopie in der Cloud zu sichern und auf einem anderen Handy weiterzumachen.',
    note: 'Ganz wie du willst:\nAlles geht auch ohne Konto.',
  },
  state: {
    signedOut: 'Aus · dein Tagebuch bleibt auf diesem Handy',
    off: 'Ausgeschaltet',
    syncing: 'Wird synchronisiert',
    failed: 'Nicht synchron',
    pending: 'Änderungen offen',
    synced: 'Alles aktuell',
  },
  switch: {
    label: 'Dieses Handy synchronisieren',
    on: 'Änderungen werden automatisch übertragen.',
    off: 'Nichts verlässt dieses Handy.',
  },
  progress: {
    push: 'Hochladen: {{sentCount, number}} von {{totalCount, number}}',
    pull: 'Herunterladen: bisher {{receivedCount, number}}',
  },
  failure: {
    unreachable: 'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
    timeout: 'Der Server antwortet zu langsam. Versuche es erneut.',
    rateLimited: 'Zu viele Versuche. Versuche es in {{duration}} erneut.',
    server: 'Der Server hat ein Problem. Versuche es später erneut.',
    storage:
      'Speichern auf diesem Handy fehlgeschlagen. Prüfe den freien Speicher und versuche es erneut.',
    signInRequired: 'Deine Anmeldung ist abgelaufen. Dein Tagebuch ist weiterhin auf diesem Handy.',
    rejectedChanges: 'Der Server hat einige Einträge abgelehnt. Sie sind nur auf diesem Handy.',
    invalidEmail: 'An diese Adresse kann kein Code gesendet werden. Prüfe die Schreibweise.',
    invalidCode: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    mailUnavailable: 'Die E-Mail konnte nicht gesendet werden. Versuche es gleich noch einmal.',
  },
  signIn: {
    title: 'Anmelden',
    done: 'Angemeldet. Die Synchronisierung ist an.',
    email: {
      heading: 'Ganz ohne Passwort',
      message:
        'Du bekommst einen sechsstelligen Code per E-Mail. Die erste Anmeldung legt dein Konto an.',
      label: 'E-Mail-Adresse',
      privacy:
        'Der Server speichert deine Adresse und eine Kopie deines Tagebuchs, nur zum Synchronisieren. Du kannst beides jederzeit löschen.',
      submit: 'Code senden',
    },
    code: {
      heading: 'Schau in dein Postfach',
      message: 'Wir haben einen Code an {{email}} gesendet. Er gilt 10 Minuten.',
      label: 'Sechsstelliger Code',
      resendIn: 'Neuer Code in {{seconds}} s möglich',
      resend: 'Neuen Code senden',
      changeEmail: 'Andere Adresse verwenden',
    },
  },
  choice: {
    firstSignIn: {
      heading: 'Hier gibt es schon ein Tagebuch',
      message_one: 'Es hat {{count, number}} Eintrag. Was soll damit passieren?',
      message_other: 'Es hat {{count, number}} Einträge. Was soll damit passieren?',
    },
    otherAccount: {
      heading: 'Das ist ein anderes Konto',
      message_one:
        'Auf diesem Handy ist {{count, number}} Eintrag aus einem anderen Konto. Soll {{email}} ihn bekommen?',
      message_other:
        'Auf diesem Handy sind {{count, number}} Einträge aus einem anderen Konto. Soll {{email}} sie bekommen?',
    },
    merge: {
      title: 'Zusammenführen',
      description: 'Beides behalten. Die Einträge dieses Handys kommen zu denen in der Cloud.',
    },
    keepCloud: {
      title: 'Nur Cloud behalten',
      description:
        'Die Einträge dieses Handys durch die aus der Cloud ersetzen. Du kannst vorher vergleichen.',
    },
    submit: 'Weiter',
  },
  replace: {
    heading: 'Tagebuch auf diesem Handy ersetzen?',
    message:
      'Einträge, die es nur auf diesem Handy gibt, werden endgültig gelöscht. Ein Export sichert eine Kopie.',
    local: 'Dieses Handy',
    cloud: 'Cloud',
    emptyCloud: 'Die Cloud ist leer. Dein Tagebuch wäre danach auch leer.',
    confirm: 'Ersetzen',
  },
  signOut: {
    label: 'Abmelden',
    title: 'Abmelden?',
    message: 'Dein Tagebuch bleibt auf diesem Handy, die Kopie bleibt in der Cloud.',
    pending_one:
      '{{count, number}} Änderung ist noch nicht in der Cloud. Sie wird bei der nächsten Anmeldung übertragen.',
    pending_other:
      '{{count, number}} Änderungen sind noch nicht in der Cloud. Sie werden bei der nächsten Anmeldung übertragen.',
    done: 'Abgemeldet',
  },
  deleteAccount: {
    label: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message:
      'Dein Konto und die Kopie in der Cloud werden endgültig gelöscht, und keines deiner Handys wird mehr synchronisiert. Das Tagebuch auf diesem Handy bleibt.',
    done: 'Konto gelöscht',
    failed: 'Konto nicht gelöscht',
  },
  deleteAll: {
    label: 'Alle Daten löschen',
    title: 'Alle Daten löschen?',
    message:
      'Alle Einträge und Erinnerungen auf diesem Handy werden gelöscht. Das lässt sich nicht rückgängig machen.',
    signedInMessage:
      'Alle Einträge und Erinnerungen auf diesem Handy werden gelöscht, und du wirst abgemeldet. Die Kopie in der Cloud bleibt und kommt bei der Anmeldung zurück.',
    pending_one: '{{count, number}} Änderung ist noch nicht in der Cloud und ginge verloren.',
    pending_other: '{{count, number}} Änderungen sind noch nicht in der Cloud und gingen verloren.',
    syncFirst: 'Zuerst synchronisieren',
    confirm: 'Alles löschen',
    done: 'Alle Daten auf diesem Handy wurden gelöscht',
  },
};
