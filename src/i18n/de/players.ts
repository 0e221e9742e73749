import type { players as source } from '../en/players';
import type { Translation } from '../types';

export const players: Translation<typeof source> = {
  title: 'Spieler',
  description: 'Gegner und Doppelpartner',
  count_one: '{{count}} Spieler',
  count_other: '{{count, number}} Spieler',
  style: {
    attacker: 'Angriffsspieler',
    'all-round': 'Allrounder',
    defender: 'Abwehrspieler',
    'pips-hitter': 'Noppen-Angreifer',
    unknown: 'Unbekannt',
  },
  hand: { right: 'Rechtshänder', left: 'Linkshänder' },
  grip: { shakehand: 'Shakehand', penhold: 'Penholder' },
  side: { fh: 'Vorhand', bh: 'Rückhand' },
  rubberType: {
    inverted: 'Noppen innen',
    shortPips: 'Kurze Noppen',
    longPips: 'Lange Noppen',
    antiSpin: 'Anti',
  },
  add: 'Neuer Spieler',
  search: 'Name oder Verein',
  record: '{{wins}} gewonnen, {{losses}} verloren',
  empty: {
    title: 'Noch keine Spieler',
    message: 'Notiere, wie deine Gegner spielen, und lies es vor dem nächsten Spiel nach.',
  },
  form: {
    newTitle: 'Neuer Spieler',
    own: {
      title: 'Mein Profil',
      saved: 'Profil gespeichert',
      notesPlaceholder: 'Dein Holz, Schwammstärke, letzter Belagwechsel',
    },
    other: {
      title: 'Spieler ändern',
      saved: 'Spieler gespeichert',
      notesPlaceholder: 'Aufschläge, Schwächen, was funktioniert hat',
    },
    duplicateName:
      '{{name}} steht schon in deiner Liste. Speichere nur, wenn es eine andere Person ist.',
    club: 'Verein',
    style: 'Spielertyp',
    hand: 'Spielhand',
    grip: 'Schlägerhaltung',
    rubber: { fh: 'Vorhandbelag', bh: 'Rückhandbelag' },
    rubberName: 'Marke und Modell',
  },
  detail: {
    title: 'Spieler',
    headToHead: 'Direkter Vergleich',
    asPartner: 'Gemeinsam im Doppel',
    noResults: 'Noch kein Ergebnis',
    recentMatches: 'Letzte Spiele',
    showRecent: 'Nur die letzten',
    addDetails: 'Spielweise notieren',
    addDetailsHint: 'Spielertyp, Beläge und deine Notizen',
  },
  deletion: {
    title: '{{name}} löschen?',
    withMatches_one:
      'Dieser Spieler kommt in {{count}} Spiel vor. Es bleibt erhalten und zeigt dann „Gelöschter Spieler“. Das lässt sich nicht rückgängig machen.',
    withMatches_other:
      'Dieser Spieler kommt in {{count, number}} Spielen vor. Sie bleiben erhalten und zeigen dann „Gelöschter Spieler“. Das lässt sich nicht rückgängig machen.',
    noMatches: 'Dieser Spieler kommt in keinem Spiel vor. Das lässt sich nicht rückgängig machen.',
    done: 'Spieler gelöscht',
  },
};
