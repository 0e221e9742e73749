import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

import type { Unsubscribe } from '@/services/types';

export type ViewRef = RefObject<View | null>;

export interface FormScroll {
  /** Scrolls just enough to show the view. Its identity changes with the viewport's height. */
  revealView: (view: ViewRef) => void;
  /** Makes an error message a scroll target for a failed save. */
  registerError: (view: ViewRef) => Unsubscribe;
}

/** Undefined outside a form's scrolling content, such as in a sheet. */
export const FormScrollContext = createContext<FormScroll | undefined>(undefined);
