import { createRequiredContext } from '@/services/createRequiredContext';
import type { Unsubscribe } from '@/services/types';

import type { ButtonVariant } from '../controls/Button';

export interface DialogOptions<Value> {
  title: string;
  message?: string;
  actions: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

export interface Overlays {
  showSnackbar: (message: string) => void;
  /** Resolves to the value of the chosen action, or to undefined when the dialog is dismissed. */
  showDialog: <const Value>(options: DialogOptions<Value>) => Promise<Value | undefined>;
  /** Hides the screens from screen readers until the result is called. */
  registerOverlay: (dismiss: () => void) => Unsubscribe;
  /** For navigation that starts outside the app: an open overlay would cover the new screen. */
  dismissOverlays: () => void;
}

export const [OverlayContext, useOverlays] = createRequiredContext<Overlays>('OverlayContext');
